import pick from 'lodash/pick';

import { buildCreateChanges } from '../../domain/changes';
import { COPIED_PHOTO_FIELDS } from '../../domain/photos';

/** Returns whether the user restored `photo`, or the card it was purged with, before the purge was known. */
function wasRestored(photo, store) {
  const wasPurgedWithCard = photo.fieldUpdatedAt.deleted?.endsWith('-server');
  return (
    !photo.deleted ||
    (wasPurgedWithCard && store.getRecord('procedures', photo.procedureId)?.deleted === false)
  );
}

async function recreatePhoto(photo, { store, library }) {
  const photoId = `${photo.id}-restored`;
  await library.saveFile(photoId, await library.files.readBytes(photo.id));
  if (!store.getRecord('photos', photoId)) {
    store.commitChanges(buildCreateChanges('photos', photoId, pick(photo, COPIED_PHOTO_FIELDS)));
  }
  // The rules refuse to restore a purged record.
  const isRestore = ({ recordId, field }) => recordId === photo.id && field === 'deleted';
  store.removeMutations(
    store
      .getState()
      .mutations.filter(({ changes }) => changes.every(isRestore))
      .map(({ id }) => id),
  );
  await store.flushWrites();
}

/** Removes the local files of purged photos. One that was restored offline becomes a new photo first. */
export async function removePurgedFiles(context) {
  const { store, library } = context;
  const purgedPhotos = [...library.state.getState().localIds]
    .map((id) => store.getRecord('photos', id))
    .filter((photo) => photo?.purgedAt);
  for (const photo of purgedPhotos) {
    if (wasRestored(photo, store)) await recreatePhoto(photo, context);
    await library.removeFiles((photoId) => photoId === photo.id);
  }
}
