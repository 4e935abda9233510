import { createStore, del, get, keys, set } from 'idb-keyval';

/** One user's photo files in IndexedDB. */
export function createPhotoFiles(uid) {
  const database = createStore(`scrubfolio-photos-${uid}`, 'files');
  const objectUrls = new Map();
  const readBytes = (photoId) => get(photoId, database);

  async function getObjectUrl(photoId) {
    if (!objectUrls.has(photoId)) {
      const blob = new Blob([await readBytes(photoId)], { type: 'image/jpeg' });
      objectUrls.set(photoId, URL.createObjectURL(blob));
    }
    return objectUrls.get(photoId);
  }

  return {
    listPhotoIds: () => keys(database),
    writeBytes: (photoId, bytes) => set(photoId, bytes, database),
    readBytes,
    getDisplayUri: getObjectUrl,
    getPrintableUri: getObjectUrl,

    async removeFile(photoId) {
      URL.revokeObjectURL(objectUrls.get(photoId));
      objectUrls.delete(photoId);
      await del(photoId, database);
    },
  };
}
