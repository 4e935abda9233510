import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';

import { MAX_PHOTO_COUNT } from './limits.js';
import { memoizeByIdentity } from './memoize.js';
import { selectActiveRecords } from './selectors.js';

export const PHOTO_LABELS = { backTable: 'Back table', mayoStand: 'Mayo stand' };
export const MAX_PHOTO_EDGE_PIXELS = 2048;
export const COPIED_PHOTO_FIELDS = [
  'procedureId',
  'label',
  'caption',
  'width',
  'height',
  'createdAt',
];

const selectPhotosByProcedureId = memoizeByIdentity(
  (photos) =>
    new Map(
      Object.entries(groupBy(sortBy(selectActiveRecords(photos), 'createdAt'), 'procedureId')),
    ),
);

export function selectProcedurePhotos(photos, procedureId) {
  return selectPhotosByProcedureId(photos).get(procedureId) ?? [];
}

const selectPendingPhotos = memoizeByIdentity((photos) =>
  selectActiveRecords(photos).filter(({ uploadState }) => uploadState !== 'done'),
);

/** Returns the photos whose only file is among this device's `localIds`. */
export function selectUnsentPhotos(photos, localIds) {
  return selectPendingPhotos(photos).filter(({ id }) => localIds.has(id));
}

/** Splits `images` into those that fit beside `photoCount` existing photos and a count of the rest. */
export function fitPhotoSelection(images, photoCount) {
  const acceptedImages = images.filter((_image, index) => photoCount + index < MAX_PHOTO_COUNT);
  return { acceptedImages, skippedCount: images.length - acceptedImages.length };
}

/** Returns the one dimension that limits an oversized image's long edge, or null if it fits. */
export function getResizeConstraint({ width, height }) {
  if (Math.max(width, height) <= MAX_PHOTO_EDGE_PIXELS) return null;
  return width >= height ? { width: MAX_PHOTO_EDGE_PIXELS } : { height: MAX_PHOTO_EDGE_PIXELS };
}

/** Returns a text such as "Back table: trials on the left". */
export function describePhoto({ label, caption }) {
  return caption ? `${PHOTO_LABELS[label]}: ${caption}` : PHOTO_LABELS[label];
}
