import { addYears } from 'date-fns/addYears';

import { buildCreateChanges, buildUpdateChanges, getFieldValue } from './changes.js';
import { COLLECTIONS } from './collections.js';

/**
 * Builds a `revisions` record for `text`, the value that `field` had at `textUpdatedAt`. `reason` is
 * "edit" or "conflict". The id is deterministic, so that a retried write creates no duplicate.
 */
export function buildRevisionChanges(
  { collection, recordId, field, text, textUpdatedAt, reason },
  now,
) {
  const revisionId = [recordId, field.replace('.', '_'), textUpdatedAt, reason].join('_');
  return buildCreateChanges('revisions', revisionId, {
    recordCollection: collection,
    recordId,
    field,
    text,
    reason,
    createdAt: now,
    expiresAt: addYears(now, 1).getTime(),
  });
}

/** Builds a revision for each text of `record` that `changes` replace. */
export function buildReplacedTextRevisions(record, changes) {
  return changes.flatMap((change) => {
    const text = getFieldValue(record, change.field);
    if (!text || !(change.field in COLLECTIONS[change.collection].textFields)) return [];
    return buildRevisionChanges(
      { ...change, text, textUpdatedAt: change.baseUpdatedAt, reason: 'edit' },
      Date.now(),
    );
  });
}

export function buildUpdateChangesWithHistory(collection, record, values) {
  const changes = buildUpdateChanges(collection, record, values);
  return [...changes, ...buildReplacedTextRevisions(record, changes)];
}

/** The server hard-deletes such revisions, which sync does not report, so each client does too. */
export function isRevisionExpired({ expiresAt, recordCollection, recordId }, records, now) {
  return expiresAt <= now || Boolean(records[recordCollection]?.get(recordId)?.purgedAt);
}
