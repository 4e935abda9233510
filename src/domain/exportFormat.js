import mapValues from 'lodash/mapValues.js';
import omit from 'lodash/omit.js';

// docs/sync.md describes this format. Every released version must stay importable.
export const EXPORT_FORMAT = 'scrubfolio-export';
export const EXPORT_VERSION = 1;
export const ARCHIVE_JSON_PATH = 'scrubfolio.json';

const SERVER_FIELDS = [
  'ownerId',
  'version',
  'syncedAt',
  'storageKey',
  'url',
  'uploadState',
  'sourcePhotoId',
];

export function getArchivePhotoPath(photoId) {
  return `photos/${photoId}.jpg`;
}

function exportRecord(record) {
  return mapValues(omit(record, SERVER_FIELDS), (value, name) =>
    name.endsWith('At') && typeof value === 'number' ? new Date(value).toISOString() : value,
  );
}

/** Builds the export of the store's `records`. `account` is `{ id, email, displayName }`. */
export function buildExport({ account, records, drafts, now }) {
  return {
    format: EXPORT_FORMAT,
    version: EXPORT_VERSION,
    exportedAt: new Date(now).toISOString(),
    account,
    records: mapValues(records, (collection) => [...collection.values()].map(exportRecord)),
    drafts,
  };
}
