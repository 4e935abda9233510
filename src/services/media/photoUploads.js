import pRetry from 'p-retry';

import { getRecordKey } from '../../domain/collections';
import { selectActiveRecords } from '../../domain/selectors';

const RETRY_COUNT = 3;
const INITIAL_RETRY_DELAY_MS = 1_000;

function isReadyToUpload(photo, { store, library }) {
  if (photo.uploadState === 'done' || library.state.getState().uploadStates[photo.id]) return false;
  // The function accepts a file only for a record that it can see.
  const serverCopy = store.getServerCopy(
    getRecordKey({ collection: 'photos', recordId: photo.id }),
  );
  if (!serverCopy || serverCopy.deleted) return false;
  return (
    library.hasFile(photo.id) ||
    store.getRecord('photos', photo.sourcePhotoId)?.uploadState === 'done'
  );
}

async function uploadPhoto(photoId, { library, isConnected, onError }) {
  async function sendFile() {
    if (library.hasFile(photoId)) {
      await library.client.uploadFile(photoId, await library.files.readBytes(photoId));
    } else await library.client.copySourceFile(photoId);
  }

  library.setUploadState(photoId, 'uploading');
  try {
    await pRetry(sendFile, {
      retries: RETRY_COUNT,
      minTimeout: INITIAL_RETRY_DELAY_MS,
      shouldRetry: isConnected,
    });
    library.setUploadState(photoId, 'done');
  } catch (error) {
    // Without a connection the photo goes back to pending, with all of its attempts.
    library.setUploadState(photoId, isConnected() ? 'failed' : undefined);
    if (isConnected()) onError(error);
  }
}

/** Uploads, one at a time, each photo that is waiting and whose record has synced. */
export async function uploadPendingPhotos(context) {
  for (const photo of selectActiveRecords(context.store.getState().records.photos)) {
    if (!context.isConnected()) return;
    if (isReadyToUpload(photo, context)) await uploadPhoto(photo.id, context);
  }
}
