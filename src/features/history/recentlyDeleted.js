import { millisecondsInDay } from 'date-fns/constants';
import sortBy from 'lodash/sortBy';

import { selectProcedurePhotos } from '../../domain/photos';
import { formatCount } from '../../domain/text';

const RETENTION_MS = 30 * millisecondsInDay;

export function selectRecentlyDeleted(collection, now) {
  const restorableRecords = [...collection.values()].filter(
    ({ deleted, deletedAt, purgedAt }) => deleted && !purgedAt && now - deletedAt < RETENTION_MS,
  );
  return sortBy(restorableRecords, ({ deletedAt }) => -deletedAt);
}

/** Says which links and photos come back with a deleted `record`, and which photos do not. */
export function describeRestore(record, photos) {
  const linkCount = record.unlinkedIds?.length ?? 0;
  const photoCount = selectProcedurePhotos(photos, record.id).length;
  const purgedCount = [...photos.values()].filter(
    ({ procedureId, purgedAt, deletedAt }) =>
      procedureId === record.id && purgedAt && deletedAt >= record.deletedAt,
  ).length;

  const restoredParts = [
    linkCount > 0 && formatCount(linkCount, 'link'),
    photoCount > 0 && formatCount(photoCount, 'photo'),
  ].filter(Boolean);
  const sentences = [
    restoredParts.length > 0 && `Comes back with ${restoredParts.join(' and ')}.`,
    purgedCount > 0 && `${formatCount(purgedCount, 'photo has', 'photos have')} been erased.`,
  ];
  return sentences.filter(Boolean).join(' ');
}
