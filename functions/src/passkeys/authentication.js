import {
  generateAuthenticationOptions,
  verifyAuthenticationResponse,
} from '@simplewebauthn/server';
import { Timestamp } from 'firebase-admin/firestore';

import { issueSignInToken } from '../auth/accounts.js';
import { HOUR_MS } from '../durations.js';
import { consumeRateLimit, getClientAddress } from '../rateLimit.js';
import { createRefusal } from '../refusal.js';
import { finishCeremony, getRelyingPartyId, startCeremony } from './ceremony.js';
import { getPasskeyReference } from './passkeyStore.js';

const CHALLENGES_PER_CLIENT = { name: 'challengesPerClient', maxCount: 300, windowMs: HOUR_MS };

/** Lists no credentials, so the reply cannot reveal whether an address has an account. */
export async function startPasskeySignIn({ firestore, settings }, { request }) {
  await consumeRateLimit(firestore, CHALLENGES_PER_CLIENT, getClientAddress(request));
  const options = await generateAuthenticationOptions({
    rpID: getRelyingPartyId(settings),
    allowCredentials: [],
    userVerification: 'required',
  });
  return startCeremony(firestore, options, null);
}

export async function finishPasskeySignIn(dependencies, { input }) {
  const snapshot = await getPasskeyReference(dependencies.firestore, input.credential.id).get();
  if (!snapshot.exists) throw createRefusal('permission-denied', 'passkey-unknown');
  const { ownerId, credentialId, publicKey, counter } = snapshot.data();

  const { authenticationInfo } = await finishCeremony(
    dependencies,
    { ...input, ownerId: null },
    (options) =>
      verifyAuthenticationResponse({
        ...options,
        credential: { id: credentialId, publicKey: new Uint8Array(publicKey), counter },
      }),
  );
  await snapshot.ref.update({
    counter: authenticationInfo.newCounter,
    lastUsedAt: Timestamp.now(),
  });

  const reply = await issueSignInToken(dependencies, ownerId);
  if (input.email && input.email !== reply.email) {
    throw createRefusal('permission-denied', 'passkey-other-address');
  }
  return reply;
}
