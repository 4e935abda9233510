import { FieldValue } from 'firebase-admin/firestore';

import { createRefusal } from './refusal.js';

export function buildProfile(uid, email) {
  return {
    id: uid,
    email,
    displayName: '',
    role: 'member',
    orgId: null,
    createdAt: FieldValue.serverTimestamp(),
  };
}

export function getProfileReference(firestore, uid) {
  return firestore.collection('users').doc(uid);
}

/** Reads `users/{uid}`. Refuses a missing `uid`, and an account that is deleted or being deleted. */
export async function readActiveProfile(firestore, uid) {
  if (!uid) throw createRefusal('unauthenticated', 'signed-out');
  const profile = (await getProfileReference(firestore, uid).get()).data();
  if (!profile || profile.deletionRequestedAt) {
    throw createRefusal('permission-denied', 'account-deleted');
  }
  return profile;
}
