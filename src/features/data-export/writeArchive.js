import { Zip, ZipPassThrough } from 'fflate';

import { ARCHIVE_JSON_PATH, getArchivePhotoPath } from '../../domain/exportFormat';

/**
 * Streams a ZIP of `jsonBytes` and `photos` into `file`, holding one photo in memory at a time.
 * Resolves to the number of photos whose files were unavailable.
 */
export async function writeArchive(file, { jsonBytes, photos, photoLibrary, onProgress }) {
  const archive = new Zip((error, chunk) => {
    if (error) throw error;
    file.appendBytes(chunk);
  });

  function addEntry(path, bytes) {
    const entry = new ZipPassThrough(path);
    archive.add(entry);
    entry.push(bytes, true);
  }

  addEntry(ARCHIVE_JSON_PATH, jsonBytes);
  let missingCount = 0;
  for (const [photoIndex, photo] of photos.entries()) {
    if (await photoLibrary.ensureFile(photo))
      addEntry(getArchivePhotoPath(photo.id), await photoLibrary.files.readBytes(photo.id));
    else missingCount += 1;
    onProgress({ value: photoIndex + 1, maximum: photos.length });
  }
  archive.end();
  return missingCount;
}
