import { Directory, File, Paths } from 'expo-file-system';

const EXTENSION = '.jpg';

/** One user's photo files on this device. Paths are derived on use, because iOS moves them. */
export function createPhotoFiles(uid) {
  const directory = new Directory(Paths.document, 'photos', uid);
  const getFile = (photoId) => new File(directory, photoId + EXTENSION);

  return {
    async listPhotoIds() {
      const names = directory.exists ? directory.list().map((file) => file.name) : [];
      return names
        .filter((name) => name.endsWith(EXTENSION))
        .map((name) => name.slice(0, -EXTENSION.length));
    },

    /** Writes under another name first, so that a crash cannot leave half a photo. */
    async writeBytes(photoId, bytes) {
      directory.create({ intermediates: true, idempotent: true });
      const partialFile = new File(directory, `${photoId}.partial`);
      partialFile.create({ overwrite: true });
      partialFile.write(bytes);
      await partialFile.move(getFile(photoId), { overwrite: true });
    },

    async removeFile(photoId) {
      const file = getFile(photoId);
      if (file.exists) file.delete();
    },

    readBytes: (photoId) => getFile(photoId).bytes(),
    getDisplayUri: async (photoId) => getFile(photoId).uri,

    /** The iOS print renderer cannot load local files. */
    getPrintableUri: async (photoId) => `data:image/jpeg;base64,${await getFile(photoId).base64()}`,
  };
}
