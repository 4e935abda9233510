import { defineSecret, defineString } from 'firebase-functions/params';
import { createTransport } from 'nodemailer';

import { createFunctions } from './src/createFunctions.js';
import { createS3MediaStore } from './src/media/s3MediaStore.js';

const smtpUrl = defineSecret('SMTP_URL');
const mailFrom = defineString('MAIL_FROM');
const portalUrl = defineString('PORTAL_URL');
const androidFingerprints = defineString('ANDROID_CERT_FINGERPRINTS');
const mediaBucketUrl = defineString('MEDIA_BUCKET_URL');
const mediaRegion = defineString('MEDIA_REGION');
const mediaAccessKeyId = defineSecret('MEDIA_ACCESS_KEY_ID');
const mediaSecretAccessKey = defineSecret('MEDIA_SECRET_ACCESS_KEY');

export const api = createFunctions({
  secrets: [smtpUrl, mediaAccessKeyId, mediaSecretAccessKey],
  createDependencies: () => ({
    mailTransport: createTransport(smtpUrl.value(), { from: mailFrom.value() }),
    mediaStore: createS3MediaStore({
      bucketUrl: mediaBucketUrl.value(),
      region: mediaRegion.value(),
      accessKeyId: mediaAccessKeyId.value(),
      secretAccessKey: mediaSecretAccessKey.value(),
    }),
    settings: {
      portalUrl: portalUrl.value(),
      androidFingerprints: androidFingerprints.value().split(','),
      photoLinkBaseUrl: new URL('/p', portalUrl.value()).href,
    },
  }),
});
