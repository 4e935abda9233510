import { AwsClient } from 'aws4fetch';

import { assertValidTtl } from './mediaStore.js';

/** A MediaStore on any server that speaks the S3 protocol. `bucketUrl` includes the bucket. */
export function createS3MediaStore({ bucketUrl, region, accessKeyId, secretAccessKey }) {
  const client = new AwsClient({ service: 's3', region, accessKeyId, secretAccessKey, retries: 2 });
  const getObjectUrl = (key) => `${bucketUrl.replace(/\/$/, '')}/${key}`;

  function assertSuccess(response, method, key) {
    if (!response.ok) {
      throw new Error(`S3 ${method} of ${key} failed with status ${response.status}`);
    }
  }

  return {
    async put(key, bytes, contentType) {
      const request = { method: 'PUT', body: bytes, headers: { 'Content-Type': contentType } };
      assertSuccess(await client.fetch(getObjectUrl(key), request), 'PUT', key);
    },

    async get(key) {
      const response = await client.fetch(getObjectUrl(key));
      if (response.status === 404) return null;
      assertSuccess(response, 'GET', key);
      return {
        bytes: Buffer.from(await response.arrayBuffer()),
        contentType: response.headers.get('Content-Type'),
      };
    },

    async delete(key) {
      const response = await client.fetch(getObjectUrl(key), { method: 'DELETE' });
      if (response.status !== 404) assertSuccess(response, 'DELETE', key);
    },

    async signedUrl(key, ttlSeconds) {
      assertValidTtl(ttlSeconds);
      const url = `${getObjectUrl(key)}?X-Amz-Expires=${ttlSeconds}`;
      return (await client.sign(url, { aws: { signQuery: true } })).url;
    },
  };
}
