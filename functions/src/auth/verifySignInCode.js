import { timingSafeEqual } from 'node:crypto';

import { DAY_MS } from '../durations.js';
import { checkRateLimit } from '../rateLimit.js';
import { createRefusal } from '../refusal.js';
import { findOrCreateAccount, issueSignInToken } from './accounts.js';
import { getSignInCodeReference, hashCode } from './signInCodes.js';

const MAX_ATTEMPT_COUNT = 5;
const FAILURES_PER_ADDRESS = { name: 'failuresPerAddress', maxCount: 15, windowMs: DAY_MS };

/** Resolves to a refusal reason, or null. Throwing would roll back the attempt counters. */
function consumeCode(firestore, { email, code }) {
  const reference = getSignInCodeReference(firestore, email);

  return firestore.runTransaction(async (transaction) => {
    const countFailure = await checkRateLimit(
      { firestore, transaction },
      FAILURES_PER_ADDRESS,
      email,
    );
    const storedCode = (await transaction.get(reference)).data();
    if (!storedCode || storedCode.expiresAt.toMillis() <= Date.now()) return 'code-expired';
    if (storedCode.attemptCount >= MAX_ATTEMPT_COUNT) return 'too-many-attempts';

    if (timingSafeEqual(await hashCode(code, storedCode.salt), storedCode.codeHash)) {
      transaction.delete(reference);
      return null;
    }
    const attemptCount = storedCode.attemptCount + 1;
    transaction.update(reference, { attemptCount });
    countFailure();
    return attemptCount < MAX_ATTEMPT_COUNT ? 'wrong-code' : 'too-many-attempts';
  });
}

export async function verifySignInCode(dependencies, { input }) {
  const refusalReason = await consumeCode(dependencies.firestore, input);
  if (refusalReason) throw createRefusal('permission-denied', refusalReason);
  const uid = await findOrCreateAccount(dependencies, input.email);
  return issueSignInToken(dependencies, uid);
}
