import { error as logError } from 'firebase-functions/logger';

import { createRefusal } from './refusal.js';

/** Sends `message`, or refuses with reason "mail-failed". */
export async function sendMail(mailTransport, message) {
  try {
    await mailTransport.sendMail(message);
  } catch (error) {
    // An SMTP error's message can quote the recipient, so only its codes are logged.
    logError('SMTP delivery failed', { code: error.code, responseCode: error.responseCode });
    throw createRefusal('unavailable', 'mail-failed');
  }
}
