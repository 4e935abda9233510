import { Timestamp } from 'firebase-admin/firestore';

import { hashKey } from './hashKey.js';
import { createRefusal } from './refusal.js';

/** Google's front end appends the peer's address to X-Forwarded-For; the client controls the rest. */
export function getClientAddress(request) {
  return request.rawRequest.get('x-forwarded-for')?.split(',').at(-1).trim() ?? 'unknown';
}

/**
 * Reads the fixed-window counter of `limit`, `{ name, maxCount, windowMs }`, for `subject`, and
 * refuses if it is used up. Returns a function that counts one more use in `transaction`.
 */
export async function checkRateLimit({ firestore, transaction }, limit, subject) {
  const reference = firestore.collection('rateLimits').doc(hashKey(`${limit.name}:${subject}`));
  const storedCounter = (await transaction.get(reference)).data();
  const now = Date.now();
  const counter =
    storedCounter?.expiresAt.toMillis() > now
      ? storedCounter
      : { count: 0, expiresAt: Timestamp.fromMillis(now + limit.windowMs) };

  if (counter.count >= limit.maxCount) {
    const retryAfterSeconds = Math.ceil((counter.expiresAt.toMillis() - now) / 1000);
    throw createRefusal('resource-exhausted', 'rate-limited', { retryAfterSeconds });
  }
  return () => transaction.set(reference, { ...counter, count: counter.count + 1 });
}

export function consumeRateLimit(firestore, limit, subject) {
  return firestore.runTransaction(async (transaction) => {
    const countUse = await checkRateLimit({ firestore, transaction }, limit, subject);
    countUse();
  });
}
