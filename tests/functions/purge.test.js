import { getAdminClient } from '../../dev/seed/adminClient.mjs';
import { purgePhotos } from '../../functions/src/media/purgePhotos';
import { paginateQuery } from '../../functions/src/paginateQuery';
import { createAccount } from '../support/accounts.mjs';
import { buildPhotos, HIP_CARD, KNEE_CARD } from '../support/fixtures.mjs';

const [PHOTO] = buildPhotos(1);

const markDeleted = (record, hoursAgo) => ({
  ...record,
  deleted: true,
  deletedAt: Date.now() - hoursAgo * 3_600_000,
});
const runJob = (job) => job(getAdminClient(), { now: Date.now() });
const hasFile = async (account, fixtureId) =>
  (await account.readPhotoFile(account.getId(fixtureId))) !== null;

describe('the photo purge', () => {
  test.each([
    ['removes the file of a photo deleted 23 hours ago', KNEE_CARD, markDeleted(PHOTO, 23), false],
    ['keeps the file of a photo deleted 21 hours ago', KNEE_CARD, markDeleted(PHOTO, 21), true],
    ['removes the files of a card deleted 23 hours ago', markDeleted(KNEE_CARD, 23), PHOTO, false],
    ['keeps the files of a card deleted 21 hours ago', markDeleted(KNEE_CARD, 21), PHOTO, true],
  ])('%s', async (_name, procedure, photo, expectsFile) => {
    const account = await createAccount({ procedures: [procedure], photos: [photo] });

    await runJob(purgePhotos);

    expect(await hasFile(account, PHOTO.id)).toBe(expectsFile);
  });

  test('changes nothing on a second run', async () => {
    const account = await createAccount({
      procedures: [markDeleted(KNEE_CARD, 23)],
      photos: [PHOTO],
    });

    await runJob(purgePhotos);
    await runJob(purgePhotos);

    expect(await account.readRecord('photos', PHOTO.id)).toMatchObject({
      deleted: true,
      version: 2,
    });
  });

  test('first gives a waiting clone its own file', async () => {
    const clone = {
      ...PHOTO,
      id: 'clone',
      procedureId: 'hip',
      uploadState: 'pending',
      sourcePhotoId: PHOTO.id,
    };
    const account = await createAccount({
      procedures: [markDeleted(KNEE_CARD, 23), HIP_CARD],
      photos: [PHOTO, clone],
    });

    await runJob(purgePhotos);

    expect(await hasFile(account, 'clone')).toBe(true);
  });
});

test('pagination reaches every document', async () => {
  const { uid } = await createAccount({ photos: buildPhotos(5) });
  const query = getAdminClient().firestore.collection('photos').where('ownerId', '==', uid);

  const ids = [];
  for await (const document of paginateQuery(query, 2)) ids.push(document.id);

  expect(new Set(ids).size).toBe(5);
});
