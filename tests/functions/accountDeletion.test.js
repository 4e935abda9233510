import { getAdminClient } from '../../dev/seed/adminClient.mjs';
import { finishAccountDeletions } from '../../functions/src/account/deleteAccount';
import { buildPhotos, KNEE_CARD, KNEE_CASE, ORTIZ } from '../support/fixtures.mjs';
import { createOrganization } from '../support/organizations.mjs';

const { auth, firestore } = getAdminClient();
let member;

beforeEach(async () => {
  const admin = await createOrganization();
  member = await admin.addMember({
    surgeons: [ORTIZ],
    procedures: [KNEE_CARD],
    appointments: [KNEE_CASE],
    photos: buildPhotos(1),
    journalNotes: [{ id: 'note' }],
    revisions: [{ id: 'revision' }],
  });
  await member.callFunction('createPhotoLinks', { photoIds: [member.getId('knee-photo-0')] });
  await firestore.collection('passkeys').add({ ownerId: member.uid });
});

/** Lists every location that still holds data of the member. */
async function listRemainingData() {
  const { uid } = member;
  const ownedSnapshots = await Promise.all(
    (await firestore.listCollections()).map((collection) =>
      collection.where('ownerId', '==', uid).get(),
    ),
  );
  const seats = await firestore
    .collection('organizations')
    .where('memberIds', 'array-contains', uid)
    .get();
  return [
    ...[...ownedSnapshots, seats].flatMap(({ docs }) => docs.map(({ ref }) => ref.path)),
    (await member.readProfile()) && 'profile',
    (await member.readPhotoFile(member.getId('knee-photo-0'))) && 'photo file',
    (await auth.getUsers([{ uid }])).users.length > 0 && 'Auth user',
  ].filter(Boolean);
}

test('deleting an account leaves nothing of it', async () => {
  await member.callFunction('deleteAccount');

  expect(await listRemainingData()).toEqual([]);
});

test('the scheduled function finishes an interrupted deletion', async () => {
  await member.updateProfile({ deletionRequestedAt: new Date(Date.now() - 3_600_000) });

  await finishAccountDeletions(getAdminClient(), { now: Date.now() });

  expect(await listRemainingData()).toEqual([]);
});

test('callables refuse an account whose deletion is requested', async () => {
  await member.updateProfile({ deletionRequestedAt: new Date() });

  await expect(member.callFunction('getMembership')).rejects.toMatchObject({
    reason: 'account-deleted',
  });
});
