import { getAdminClient } from '../../dev/seed/adminClient.mjs';
import { hashKey } from '../../functions/src/hashKey';
import { JPEG_BYTES } from '../support/accounts.mjs';
import { buildPhotos, KNEE_CARD } from '../support/fixtures.mjs';
import { createCaller, getFunctionUrl } from '../support/functions.mjs';

const UPLOADED_PHOTO = { ...buildPhotos(1)[0], id: 'uploaded' };
const PENDING_PHOTO = {
  ...UPLOADED_PHOTO,
  id: 'pending',
  uploadState: 'pending',
  sourcePhotoId: 'uploaded',
};

let owner;

beforeEach(async () => {
  owner = await createCaller({ procedures: [KNEE_CARD], photos: [UPLOADED_PHOTO, PENDING_PHOTO] });
});

function requestFile({ idToken }, fixtureId, options) {
  const headers = { Authorization: `Bearer ${idToken}`, 'Content-Type': 'image/jpeg' };
  return fetch(`${getFunctionUrl('photoFile')}?photoId=${owner.getId(fixtureId)}`, {
    headers,
    ...options,
  });
}

async function uploadFile(caller, body = JPEG_BYTES, fixtureId = 'pending') {
  return (await requestFile(caller, fixtureId, { method: 'PUT', body })).json();
}

describe('an upload', () => {
  test('marks the record as done, at its next version', async () => {
    await uploadFile(owner);

    expect(await owner.readRecord('photos', 'pending')).toMatchObject({
      uploadState: 'done',
      version: 2,
    });
  });

  test('is refused for another user’s record', async () => {
    expect(await uploadFile(await createCaller())).toEqual({ reason: 'photo-not-found' });
  });

  test('is refused without a valid token', async () => {
    expect(await uploadFile({ idToken: 'invalid' })).toEqual({ reason: 'signed-out' });
  });

  test('is refused before its record has synced', async () => {
    expect(await uploadFile(owner, JPEG_BYTES, 'missing')).toEqual({ reason: 'photo-not-found' });
  });

  test('is refused for a deleted record', async () => {
    await owner.updateRecord('photos', 'pending', { deleted: true });

    expect(await uploadFile(owner)).toEqual({ reason: 'photo-not-found' });
  });

  test('is refused once the account’s deletion is requested', async () => {
    await owner.updateProfile({ deletionRequestedAt: new Date() });

    expect(await uploadFile(owner)).toEqual({ reason: 'account-deleted' });
  });

  test('is refused if it is not a JPEG', async () => {
    expect(await uploadFile(owner, '<svg/>')).toEqual({ reason: 'not-a-jpeg' });
  });

  test('is refused above 10 MB', async () => {
    expect(await uploadFile(owner, Buffer.concat([JPEG_BYTES], 10 * 1024 * 1024 + 1))).toEqual({
      reason: 'photo-too-large',
    });
  });
});

describe('a download', () => {
  test('returns the owner’s bytes', async () => {
    const response = await requestFile(owner, 'uploaded');

    expect(JPEG_BYTES.equals(Buffer.from(await response.arrayBuffer()))).toBe(true);
  });

  test('is refused for another user', async () => {
    expect((await requestFile(await createCaller(), 'uploaded')).status).toBe(404);
  });
});

describe('a copy', () => {
  test('gives the clone its own file', async () => {
    await owner.callFunction('copyPhotoFile', { photoId: owner.getId('pending') });

    expect((await owner.readPhotoFile(owner.getId('pending'))).bytes).toHaveLength(
      JPEG_BYTES.length,
    );
  });

  test('is refused when the source belongs to another user', async () => {
    const otherUser = await createCaller({ photos: [PENDING_PHOTO] });
    await otherUser.updateRecord('photos', 'pending', { sourcePhotoId: owner.getId('uploaded') });

    const call = otherUser.callFunction('copyPhotoFile', { photoId: otherUser.getId('pending') });

    await expect(call).rejects.toMatchObject({ reason: 'photo-not-found' });
  });
});

describe('a link', () => {
  const createLinks = (caller) =>
    caller.callFunction('createPhotoLinks', { photoIds: [owner.getId('uploaded')] });
  const readPage = async (pageUrl) => (await fetch(pageUrl)).text();
  let url;

  beforeEach(async () => {
    [url] = (await createLinks(owner)).urls;
  });

  test('opens the photo with no account', async () => {
    expect((await fetch(url)).headers.get('Content-Type')).toBe('image/jpeg');
  });

  test('cannot be created for another user’s photo', async () => {
    await expect(createLinks(await createCaller())).rejects.toMatchObject({
      reason: 'photo-not-found',
    });
  });

  test('is refused when altered', async () => {
    expect(await readPage(`${url}0`)).toContain('This link no longer works');
  });

  test('is refused when expired', async () => {
    await getAdminClient()
      .firestore.doc(`photoLinks/${hashKey(url.split('/').at(-1))}`)
      .update({ expiresAt: new Date() });

    expect(await readPage(url)).toContain('This link no longer works');
  });

  test.each([
    ['photos', 'uploaded'],
    ['procedures', 'knee'],
  ])('explains a deletion in %s', async (collection, fixtureId) => {
    await owner.updateRecord(collection, fixtureId, { deleted: true });

    expect(await readPage(url)).toContain('This photo was deleted');
  });
});
