import { buildChange } from './changes.js';
import { buildLinkChanges, buildUnlinkChanges } from './links.js';

const LINK_PROPERTIES = { surgeons: 'procedureIds', procedures: 'surgeonIds' };

/** Returns a [surgeonId, procedureId] pair for each of `otherIds`. */
function listLinkPairs(collection, record, otherIds) {
  return otherIds.map((otherId) =>
    collection === 'surgeons' ? [record.id, otherId] : [otherId, record.id],
  );
}

/** Soft-deletes `record`, removes its links on both sides and stores them in `unlinkedIds`. */
export function buildDeleteChanges(collection, record) {
  const deletion = buildChange(collection, record, 'deleted', true);
  if (!(collection in LINK_PROPERTIES)) return [deletion];

  const linkedIds = record[LINK_PROPERTIES[collection]];
  return [
    deletion,
    buildChange(collection, record, 'unlinkedIds', linkedIds),
    ...listLinkPairs(collection, record, linkedIds).flatMap((pair) => buildUnlinkChanges(...pair)),
  ];
}

/**
 * Restores a deleted `record` with the links that its deletion removed. A link to a record that is
 * still deleted stays hidden until that record is restored too.
 */
export function buildRestoreChanges(collection, record) {
  const linkPairs = listLinkPairs(collection, record, record.unlinkedIds ?? []);
  return [
    buildChange(collection, record, 'deleted', false),
    ...linkPairs.flatMap((pair) => buildLinkChanges(...pair)),
  ];
}
