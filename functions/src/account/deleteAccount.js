import { FieldValue, Timestamp } from 'firebase-admin/firestore';

import { getSignInCodeReference } from '../auth/signInCodes.js';
import { MINUTE_MS } from '../durations.js';
import { getPhotoKey } from '../media/photos.js';
import { removeInvitation } from '../organizations/invitations.js';
import { queryInvitingOrganizations, releaseSeat } from '../organizations/membership.js';
import { deleteQueryResults, paginateQuery } from '../paginateQuery.js';
import { getProfileReference } from '../profiles.js';

// The callable has timed out by then, so the job never works on the same account at the same time.
const FIRST_ATTEMPT_DURATION_MS = 10 * MINUTE_MS;
const OWNED_COLLECTIONS = [
  'photoLinks',
  'passkeys',
  'passkeyChallenges',
  'fileDeletions',
  'photos',
  'surgeons',
  'procedures',
  'appointments',
  'journalNotes',
  'revisions',
];

async function deleteAuthUser(auth, uid) {
  try {
    await auth.deleteUser(uid);
  } catch (error) {
    if (error.code !== 'auth/user-not-found') throw error;
  }
}

/** Every step can be repeated. The profile goes last, because it marks the deletion as unfinished. */
async function eraseAccount({ firestore, auth, mediaStore }, { id: uid, email, orgId }) {
  const queryOwned = (collection) => firestore.collection(collection).where('ownerId', '==', uid);

  for await (const photo of paginateQuery(queryOwned('photos'))) {
    await mediaStore.delete(getPhotoKey(photo.data()));
  }
  for (const collection of OWNED_COLLECTIONS) await deleteQueryResults(queryOwned(collection));
  for await (const organization of paginateQuery(queryInvitingOrganizations(firestore, email))) {
    await removeInvitation(organization.ref, email);
  }
  await releaseSeat(firestore, orgId, uid);
  await getSignInCodeReference(firestore, email).delete();
  await deleteAuthUser(auth, uid);
  await getProfileReference(firestore, uid).delete();
}

export async function deleteAccount(dependencies, { profile }) {
  // From this write on, the rules and functions refuse whatever another device still has queued.
  await getProfileReference(dependencies.firestore, profile.id).update({
    deletionRequestedAt: FieldValue.serverTimestamp(),
  });
  await eraseAccount(dependencies, profile);
  return {};
}

export async function finishAccountDeletions(dependencies, { now }) {
  const query = dependencies.firestore
    .collection('users')
    .where('deletionRequestedAt', '<=', Timestamp.fromMillis(now - FIRST_ATTEMPT_DURATION_MS));
  for await (const profile of paginateQuery(query)) {
    await eraseAccount(dependencies, profile.data());
  }
}
