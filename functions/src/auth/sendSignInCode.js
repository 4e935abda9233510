import { randomBytes } from 'node:crypto';

import { Timestamp } from 'firebase-admin/firestore';

import { HOUR_MS, MINUTE_MS } from '../durations.js';
import { checkRateLimit, getClientAddress } from '../rateLimit.js';
import { sendMail } from '../sendMail.js';
import { generateCode, getSignInCodeReference, hashCode } from './signInCodes.js';

const CODE_LIFETIME_MINUTES = 10;
const SENDS_PER_ADDRESS = { name: 'sendsPerAddress', maxCount: 5, windowMs: 15 * MINUTE_MS };
// A whole hospital can share one client address.
const SENDS_PER_CLIENT = { name: 'sendsPerClient', maxCount: 100, windowMs: HOUR_MS };

function buildMessage(email, code) {
  return {
    to: email,
    subject: `${code} is your Scrubfolio code`,
    text: [
      `Your Scrubfolio sign-in code is ${code}.`,
      `It works once and expires in ${CODE_LIFETIME_MINUTES} minutes.`,
      'If you didn’t ask for it, you can ignore this message.',
    ].join('\n\n'),
  };
}

/** Replaces the address's code. Never looks up the account, so the reply cannot reveal one. */
export async function sendSignInCode({ firestore, mailTransport }, { input: { email }, request }) {
  const code = generateCode();
  const salt = randomBytes(16);
  const codeHash = await hashCode(code, salt);

  await firestore.runTransaction(async (transaction) => {
    const context = { firestore, transaction };
    const countAddressSend = await checkRateLimit(context, SENDS_PER_ADDRESS, email);
    const countClientSend = await checkRateLimit(
      context,
      SENDS_PER_CLIENT,
      getClientAddress(request),
    );
    countAddressSend();
    countClientSend();
    transaction.set(getSignInCodeReference(firestore, email), {
      codeHash,
      salt,
      attemptCount: 0,
      expiresAt: Timestamp.fromMillis(Date.now() + CODE_LIFETIME_MINUTES * MINUTE_MS),
    });
  });

  await sendMail(mailTransport, buildMessage(email, code));
  return {};
}
