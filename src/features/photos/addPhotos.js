import { buildCreateChanges } from '../../domain/changes';
import { fitPhotoSelection, selectProcedurePhotos } from '../../domain/photos';
import { createRecordId } from '../../services/createRecordId';
import { encodePhoto } from '../../services/device/imageEncoder';

/** Adds the images at `uris` that fit on the card. Resolves to how many did not, and why. */
export async function addPhotos({ store, photoLibrary }, { procedureId, label }, uris) {
  const photoCount = selectProcedurePhotos(store.getState().records.photos, procedureId).length;
  const { acceptedImages, skippedCount } = fitPhotoSelection(uris, photoCount);
  let unreadableCount = 0;

  for (const uri of acceptedImages) {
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
  return { skippedCount, unreadableCount };
}
