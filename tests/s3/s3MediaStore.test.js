import { AwsClient } from 'aws4fetch';
import pRetry from 'p-retry';

import { createS3MediaStore } from '../../functions/src/media/s3MediaStore';
import { defineMediaStoreContract } from '../support/mediaStoreContract';

const settings = {
  bucketUrl: process.env.MEDIA_BUCKET_URL,
  region: process.env.MEDIA_REGION ?? 'us-east-1',
  accessKeyId: process.env.MEDIA_ACCESS_KEY_ID,
  secretAccessKey: process.env.MEDIA_SECRET_ACCESS_KEY,
};
const BUCKET_EXISTS_STATUS = 409;

async function createBucket() {
  const { ok, status } = await new AwsClient({ ...settings, service: 's3' })
    .fetch(settings.bucketUrl, { method: 'PUT' })
    .catch((cause) => {
      throw new Error(`MEDIA_BUCKET_URL ${settings.bucketUrl} is unreachable`, { cause });
    });
  if (!ok && status !== BUCKET_EXISTS_STATUS) {
    throw new Error(`Creating the bucket failed with status ${status}`);
  }
}

describe('the S3 MediaStore', () => {
  // The server may still be starting.
  beforeAll(() => pRetry(createBucket, { retries: 40, factor: 1 }));

  defineMediaStoreContract(() => createS3MediaStore(settings));
});
