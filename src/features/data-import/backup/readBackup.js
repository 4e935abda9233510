import without from 'lodash/without';

import {
  ARCHIVE_JSON_PATH,
  EXPORT_FORMAT,
  EXPORT_VERSION,
  getArchivePhotoPath,
} from '../../../domain/exportFormat';
import { ImportError } from '../importError';
import { listZipPaths, readZipEntry } from '../unzip';
import { exportSchema } from './exportSchema';

// A backup is `{ data, hasPhoto(photoId), readPhoto(photoId) }`, where `data` is a parsed export.

export const MAX_ARCHIVE_MEGABYTES = 500;

function parseExport(bytes) {
  const json = JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  if (json?.format !== EXPORT_FORMAT) throw new ImportError('This file isn’t a Scrubfolio export.');
  if (json.version > EXPORT_VERSION) {
    throw new ImportError('This export is from a newer Scrubfolio. Update the app to import it.');
  }

  const { data, error } = exportSchema.safeParse(json);
  if (error) {
    const location = without(error.issues[0].path, 'records').join(' › ');
    throw new ImportError(`This export is damaged at ${location}.`);
  }
  return data;
}

export function readJsonBackup(bytes) {
  return { data: parseExport(bytes), hasPhoto: () => false };
}

export function readZipBackup(bytes) {
  const paths = new Set(listZipPaths(bytes, MAX_ARCHIVE_MEGABYTES));
  // An archive that was unpacked and compressed again has its files inside a directory.
  const jsonPath = [...paths].find((path) => `/${path}`.endsWith(`/${ARCHIVE_JSON_PATH}`));
  if (!jsonPath) throw new ImportError('This ZIP file isn’t a Scrubfolio export.');
  const getPhotoPath = (photoId) =>
    jsonPath.slice(0, -ARCHIVE_JSON_PATH.length) + getArchivePhotoPath(photoId);

  return {
    data: parseExport(readZipEntry(bytes, jsonPath)),
    hasPhoto: (photoId) => paths.has(getPhotoPath(photoId)),
    readPhoto: (photoId) => readZipEntry(bytes, getPhotoPath(photoId)),
  };
}
