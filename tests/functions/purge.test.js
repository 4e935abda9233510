import { getAdminClient } from '../../dev/seed/adminClient.mjs';
import { reduceDeletedRecords } from '../../functions/src/account/reduceDeletedRecords';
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

  test('removes the earlier captions', async () => {
    const account = await createAccount({
      photos: [markDeleted(PHOTO, 23)],
      revisions: [{ id: 'revision', recordId: PHOTO.id }],
    });

    await runJob(purgePhotos);

    expect(await account.listRecords('revisions')).toEqual([]);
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

describe('the reduction of deleted records', () => {
  async function runAfterDays(dayCount) {
    const account = await createAccount({
      procedures: [markDeleted(KNEE_CARD, dayCount * 24)],
      revisions: [{ id: 'revision', recordId: 'knee' }],
    });
    await runJob(reduceDeletedRecords);
    const { title, sections } = await account.readRecord('procedures', 'knee');
    return {
      title,
      sutures: sections.sutures,
      revisionCount: (await account.listRecords('revisions')).length,
    };
  }

  test('leaves only the name after 30 days', async () => {
    expect(await runAfterDays(31)).toEqual({
      title: KNEE_CARD.title,
      sutures: '',
      revisionCount: 0,
    });
  });

  test.each([
    [29, 'Saw on the left'],
    [31, ''],
  ])(
    'leaves a photo deleted %i days ago with the caption %j',
    async (dayCount, expectedCaption) => {
      const account = await createAccount({
        photos: [markDeleted({ ...PHOTO, caption: 'Saw on the left' }, dayCount * 24)],
      });

      await runJob(reduceDeletedRecords);

      expect((await account.readRecord('photos', PHOTO.id)).caption).toBe(expectedCaption);
    },
  );

  test('changes nothing before 30 days', async () => {
    expect(await runAfterDays(29)).toMatchObject({
      sutures: KNEE_CARD.sections.sutures,
      revisionCount: 1,
    });
  });
});

test('pagination reaches every document', async () => {
  const { uid } = await createAccount({ photos: buildPhotos(5) });
  const query = getAdminClient().firestore.collection('photos').where('ownerId', '==', uid);

  const ids = [];
  for await (const document of paginateQuery(query, 2)) ids.push(document.id);

  expect(new Set(ids).size).toBe(5);
});
