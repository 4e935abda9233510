import pick from 'lodash/pick';

import { buildCreateChanges } from '../../domain/changes';
import { COPIED_PHOTO_FIELDS, selectProcedurePhotos } from '../../domain/photos';
import { createRecordId } from '../../services/createRecordId';

async function clonePhoto(photoLibrary, photo, procedureId) {
  const cloneId = createRecordId();
  const values = {
    ...pick(photo, COPIED_PHOTO_FIELDS),
    procedureId,
  };
  if (photoLibrary.hasFile(photo.id)) {
    await photoLibrary.saveFile(cloneId, await photoLibrary.files.readBytes(photo.id));
    return buildCreateChanges('photos', cloneId, values);
  }
  // A clone that has no file yet passes on its own source.
  const sourcePhotoId = photo.uploadState === 'done' ? photo.id : (photo.sourcePhotoId ?? photo.id);
  return buildCreateChanges('photos', cloneId, { ...values, sourcePhotoId });
}

/** Copies the files of a card's photos, and resolves to the changes that create their records. */
export async function clonePhotos({ store, photoLibrary }, sourceProcedureId, cloneProcedureId) {
  const photos = selectProcedurePhotos(store.getState().records.photos, sourceProcedureId);
  const changeLists = await Promise.all(
    photos.map((photo) => clonePhoto(photoLibrary, photo, cloneProcedureId)),
  );
  return changeLists.flat();
}
