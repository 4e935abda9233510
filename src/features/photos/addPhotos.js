import { buildCreateChanges } from '../../domain/changes';
import { fitPhotoSelection, selectProcedurePhotos } from '../../domain/photos';
import { createRecordId } from '../../services/createRecordId';
import { removeTemporaryFile } from '../../services/device/files';
import { encodePhoto } from '../../services/device/imageEncoder';

/** The device value that lets the next launch finish adding images, if the process is terminated. */
export const PENDING_IMAGES_NAME = 'pendingImages';

/** Adds the images at `uris` that fit on the card. Resolves to how many did not, and why. */
export async function addPhotos({ store, photoLibrary }, { procedureId, label, isRecovery }, uris) {
  const photoCount = selectProcedurePhotos(store.getState().records.photos, procedureId).length;
  const { acceptedImages, skippedCount } = fitPhotoSelection(uris, photoCount);
  let unreadableCount = 0;

  for (const [imageIndex, uri] of acceptedImages.entries()) {
    // An image is recovered only once, in case decoding it is what crashes the process.
    store.setDeviceValue(PENDING_IMAGES_NAME, {
      procedureId,
      label,
      uris: acceptedImages.slice(isRecovery ? imageIndex + 1 : imageIndex),
    });
    await store.flushWrites();
    const [encoding] = await Promise.allSettled([encodePhoto(uri)]);
    if (encoding.status === 'rejected') {
      unreadableCount += 1;
      continue;
    }
    const { bytes, width, height } = encoding.value;
    const photoId = createRecordId();
    await photoLibrary.saveFile(photoId, bytes);
    store.commitChanges(
      buildCreateChanges('photos', photoId, { procedureId, label, width, height }),
    );
  }
  store.setDeviceValue(PENDING_IMAGES_NAME, null);
  uris.forEach(removeTemporaryFile);
  return { skippedCount, unreadableCount };
}
