import { getProfileReference } from '../profiles.js';
import { createRefusal } from '../refusal.js';
import { updateSyncedRecord } from '../syncedRecords.js';

export const JPEG_CONTENT_TYPE = 'image/jpeg';

/** The rules guarantee `ownerId` and `id`, so a client cannot point a key at another file. */
export function getPhotoKey({ ownerId, id }) {
  return `photos/${ownerId}/${id}.jpg`;
}

/** Returns the photo `photoId` if it belongs to `uid` and is not deleted. Refuses otherwise. */
export async function readOwnPhoto(firestore, uid, photoId) {
  const photo = (await firestore.collection('photos').doc(photoId).get()).data();
  if (photo?.ownerId !== uid || photo.deleted) throw createRefusal('not-found', 'photo-not-found');
  return photo;
}

/** Stores `bytes` as the file of `photo` and marks its upload as done. */
export async function storePhotoFile({ firestore, mediaStore }, photo, bytes) {
  const storageKey = getPhotoKey(photo);
  await mediaStore.put(storageKey, bytes, JPEG_CONTENT_TYPE);

  const reference = firestore.collection('photos').doc(photo.id);
  const isRecorded = await updateSyncedRecord(reference, async (currentPhoto, transaction) => {
    const profile = (await transaction.get(getProfileReference(firestore, photo.ownerId))).data();
    const isPurgedOrOrphaned =
      !currentPhoto || currentPhoto.purgedAt || !profile || profile.deletionRequestedAt;
    return isPurgedOrOrphaned ? null : { storageKey, uploadState: 'done' };
  });
  // A purge or account deletion that ran during the upload would never remove this file.
  if (!isRecorded) await mediaStore.delete(storageKey);
}

/** Gives a cloned `photo` a copy of its source's file. Resolves to false if there is none. */
export async function copySourceFile(dependencies, photo) {
  // Deriving the key from the clone's owner confines the source to that owner's files.
  const file = await dependencies.mediaStore.get(
    getPhotoKey({ ownerId: photo.ownerId, id: photo.sourcePhotoId }),
  );
  if (file) await storePhotoFile(dependencies, photo, file.bytes);
  return file !== null;
}
