import { generateRegistrationOptions, verifyRegistrationResponse } from '@simplewebauthn/server';
import { Timestamp } from 'firebase-admin/firestore';

import { MINUTE_MS } from '../durations.js';
import { createRefusal } from '../refusal.js';
import { finishCeremony, getRelyingPartyId, startCeremony } from './ceremony.js';
import { getPasskeyReference, listPasskeys } from './passkeyStore.js';

const MAX_SIGN_IN_AGE_MS = 15 * MINUTE_MS;

export async function startPasskeyRegistration(dependencies, { profile, request }) {
  if (Date.now() - request.auth.token.auth_time * 1000 > MAX_SIGN_IN_AGE_MS) {
    throw createRefusal('failed-precondition', 'recent-sign-in-required');
  }
  const { passkeys } = await listPasskeys(dependencies, { profile });
  const options = await generateRegistrationOptions({
    rpName: 'Scrubfolio',
    rpID: getRelyingPartyId(dependencies.settings),
    userID: Buffer.from(profile.id),
    userName: profile.email,
    userDisplayName: profile.displayName || profile.email,
    excludeCredentials: passkeys.map(({ credentialId }) => ({ id: credentialId })),
    authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
  });
  return startCeremony(dependencies.firestore, options, profile.id);
}

export async function finishPasskeyRegistration(dependencies, { input, profile }) {
  const { registrationInfo } = await finishCeremony(
    dependencies,
    { ...input, ownerId: profile.id },
    verifyRegistrationResponse,
  );
  const { id, publicKey, counter } = registrationInfo.credential;
  await getPasskeyReference(dependencies.firestore, id).create({
    ownerId: profile.id,
    credentialId: id,
    publicKey: Buffer.from(publicKey),
    counter,
    name: input.name,
    createdAt: Timestamp.now(),
    lastUsedAt: null,
  });
  return {};
}
