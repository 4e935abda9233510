import { defineSecret, defineString } from 'firebase-functions/params';
import { createTransport } from 'nodemailer';

import { createFunctions } from './src/createFunctions.js';

const smtpUrl = defineSecret('SMTP_URL');
const mailFrom = defineString('MAIL_FROM');
const portalUrl = defineString('PORTAL_URL');

export const api = createFunctions({
  secrets: [smtpUrl],
  createDependencies: () => ({
    mailTransport: createTransport(smtpUrl.value(), { from: mailFrom.value() }),
    settings: { portalUrl: portalUrl.value() },
  }),
});
