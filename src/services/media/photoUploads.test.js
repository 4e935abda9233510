import { createPhotoLibrary } from './photoLibrary';
import { uploadPendingPhotos } from './photoUploads';
import { buildRecords } from '../../../tests/support/records';

/** Runs one pass over a pending local photo, and returns its upload state and attempt times. */
async function runUploads({ isSynced = true, failureCount = 0, disconnectsOnFailure = false }) {
  jest.useFakeTimers({ now: 0 });
  const records = buildRecords({ photos: [{ id: 'photo' }] });
  const store = {
    getState: () => ({ records }),
    getServerCopy: () => isSynced && records.photos.get('photo'),
  };
  const attemptTimes = [];

  async function uploadFile() {
    attemptTimes.push(Date.now());
    if (attemptTimes.length <= failureCount) throw new Error('The upload failed');
  }

  const files = { listPhotoIds: async () => ['photo'], readBytes: async () => new Uint8Array() };
  const library = createPhotoLibrary({ files, client: { uploadFile } });
  await library.refreshLocalIds();
  const isConnected = () => !disconnectsOnFailure || attemptTimes.length === 0;
  await Promise.all([
    uploadPendingPhotos({ store, library, isConnected, onError: jest.fn() }),
    jest.runAllTimersAsync(),
  ]);
  return { uploadState: library.state.getState().uploadStates.photo, attemptTimes };
}

test('a photo waits until its record has synced', async () => {
  expect(await runUploads({ isSynced: false })).toEqual({
    uploadState: undefined,
    attemptTimes: [],
  });
});

test('a failing upload is retried 3 times with backoff, then marked as failed', async () => {
  expect(await runUploads({ failureCount: 4 })).toEqual({
    uploadState: 'failed',
    attemptTimes: [0, 1000, 3000, 7000],
  });
});

test('an upload that succeeds on a retry is done', async () => {
  expect(await runUploads({ failureCount: 3 })).toMatchObject({ uploadState: 'done' });
});

test('losing the connection returns the photo to pending without retries', async () => {
  expect(await runUploads({ failureCount: 1, disconnectsOnFailure: true })).toEqual({
    uploadState: undefined,
    attemptTimes: [0],
  });
});
