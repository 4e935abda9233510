import { Zip, ZipPassThrough } from 'fflate';

import { ARCHIVE_JSON_PATH, getArchivePhotoPath } from '../../domain/exportFormat';

// Well below the import's limit, and small enough for a phone to hold in memory.
const MAX_PHOTO_BYTES_PER_ARCHIVE = 200 * 1024 * 1024;

function startArchive(file, jsonBytes) {
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    file.appendBytes(chunk);
  });

  function addEntry(path, bytes) {
    const entry = new ZipPassThrough(path);
    zip.add(entry);
    entry.push(bytes, true);
  }

  addEntry(ARCHIVE_JSON_PATH, jsonBytes);
  return { file, zip, addEntry, photoByteCount: 0 };
}

/**
 * Streams `photos` into as many ZIP files from `createFile(partNumber)` as they need, each with
 * `jsonBytes`. Resolves to the `files`, and the `missingCount` of unavailable photos.
 */
export async function writeArchives({
  createFile,
  jsonBytes,
  photos,
  photoLibrary,
  onProgress,
  maxPhotoBytes = MAX_PHOTO_BYTES_PER_ARCHIVE,
}) {
  const archives = [startArchive(createFile(1), jsonBytes)];
  let missingCount = 0;

  function addPhoto(photoId, bytes) {
    if (archives.at(-1).photoByteCount + bytes.length > maxPhotoBytes) {
      archives.push(startArchive(createFile(archives.length + 1), jsonBytes));
    }
    const archive = archives.at(-1);
    archive.addEntry(getArchivePhotoPath(photoId), bytes);
    archive.photoByteCount += bytes.length;
  }

  for (const [photoIndex, photo] of photos.entries()) {
    if (await photoLibrary.ensureFile(photo)) {
      addPhoto(photo.id, await photoLibrary.files.readBytes(photo.id));
    } else missingCount += 1;
    onProgress({ value: photoIndex + 1, maximum: photos.length });
  }
  archives.forEach(({ zip }) => zip.end());
  return { files: archives.map(({ file }) => file), missingCount };
}
