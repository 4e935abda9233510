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

/** Like buildUpdateChanges, and keeps each text that it replaces as a revision. */
export function buildUpdateChangesWithHistory(collection, record, values) {
  const changes = buildUpdateChanges(collection, record, values);
  const revisionChanges = changes
    .filter(
      ({ field }) => field in COLLECTIONS[collection].textFields && getFieldValue(record, field),
    )
    .flatMap((change) =>
      buildRevisionChanges(
        {
          ...change,
          text: getFieldValue(record, change.field),
          textUpdatedAt: change.baseUpdatedAt,
          reason: 'edit',
        },
        Date.now(),
      ),
    );
  return [...changes, ...revisionChanges];
}

/** The server hard-deletes such revisions, which sync does not report, so each client does too. */
export function isRevisionExpired({ expiresAt, recordCollection, recordId }, records, now) {
  return expiresAt <= now || Boolean(records[recordCollection]?.get(recordId)?.purgedAt);
}
