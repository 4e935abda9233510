import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';

import { getRecordKey } from '../../domain/collections';

const MAX_BATCH_RECORD_COUNT = 250;
// At up to 3 bytes a character, this stays well below Firestore's request limit of 10 MiB.
const MAX_BATCH_JSON_LENGTH = 1_500_000;

function listRecordKeys(mutation) {
  return uniq(mutation.changes.map(getRecordKey));
}

function measureJsonLength(value = null) {
  return JSON.stringify(value).length;
}

/** Omits mutations in backoff, and later mutations that share a record with an omitted one. */
function selectSendableMutations(mutations, refusals) {
  const blockedRecordKeys = new Set();
  return mutations.filter((mutation) => {
    const recordKeys = listRecordKeys(mutation);
    const isBlocked =
      refusals[mutation.id]?.isInBackoff || recordKeys.some((key) => blockedRecordKeys.has(key));
    if (isBlocked) recordKeys.forEach((key) => blockedRecordKeys.add(key));
    return !isBlocked;
  });
}

/**
 * Returns the next mutations to commit together. A mutation is never split, and one that has an
 * entry in `refusals` is sent alone.
 */
export function selectBatch(mutations, { refusals, getServerCopy }) {
  const batch = [];
  const recordKeys = new Set();
  let jsonLength = 0;

  for (const mutation of selectSendableMutations(mutations, refusals)) {
    if (mutation.id in refusals) return batch.length > 0 ? batch : [mutation];

    const addedKeys = listRecordKeys(mutation).filter((key) => !recordKeys.has(key));
    addedKeys.forEach((key) => recordKeys.add(key));
    jsonLength += sumBy([mutation, ...addedKeys.map(getServerCopy)], measureJsonLength);
    const isFull = recordKeys.size > MAX_BATCH_RECORD_COUNT || jsonLength > MAX_BATCH_JSON_LENGTH;
    if (isFull && batch.length > 0) break;
    batch.push(mutation);
  }
  return batch;
}
