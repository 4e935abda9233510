import { Timestamp } from 'firebase-admin/firestore';

import { MINUTE_MS } from '../durations.js';
import { createRefusal } from '../refusal.js';

const CHALLENGE_LIFETIME_MS = 5 * MINUTE_MS;

export function getRelyingPartyId({ portalUrl }) {
  return new URL(portalUrl).hostname;
}

/** iOS reports the portal's origin. Android reports a hash of the app's signing certificate. */
export function listExpectedOrigins({ portalUrl, androidFingerprints }) {
  const androidOrigins = androidFingerprints.map((fingerprint) => {
    const hash = Buffer.from(fingerprint.replace(/[:\s]/g, ''), 'hex').toString('base64url');
    return `android:apk-key-hash:${hash}`;
  });
  return [new URL(portalUrl).origin, ...androidOrigins];
}

/** Stores the challenge of `options`. `ownerId` is the registering user, or null for a sign-in. */
export async function startCeremony(firestore, options, ownerId) {
  const expiresAt = Timestamp.fromMillis(Date.now() + CHALLENGE_LIFETIME_MS);
  const { id } = await firestore
    .collection('passkeyChallenges')
    .add({ challenge: options.challenge, ownerId, expiresAt });
  return { challengeId: id, options };
}

function consumeChallenge(firestore, challengeId) {
  const reference = firestore.collection('passkeyChallenges').doc(challengeId);
  return firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(reference);
    transaction.delete(reference);
    return snapshot.data();
  });
}

/** Uses up the challenge and checks the credential with `verifyResponse`. Refuses on any failure. */
export async function finishCeremony(
  { firestore, settings },
  { challengeId, credential, ownerId },
  verifyResponse,
) {
  const storedChallenge = await consumeChallenge(firestore, challengeId);
  if (storedChallenge?.ownerId !== ownerId || storedChallenge.expiresAt.toMillis() <= Date.now()) {
    throw createRefusal('permission-denied', 'challenge-expired');
  }

  const verification = await verifyResponse({
    response: credential,
    expectedChallenge: storedChallenge.challenge,
    expectedOrigin: listExpectedOrigins(settings),
    expectedRPID: getRelyingPartyId(settings),
    requireUserVerification: true,
  }).catch(() => ({ verified: false }));
  if (!verification.verified) throw createRefusal('permission-denied', 'passkey-invalid');
  return verification;
}
