import { addYears } from 'date-fns/addYears';

import { buildCreateChanges } from './changes.js';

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
