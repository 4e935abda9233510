import groupBy from 'lodash/groupBy';
import maxBy from 'lodash/maxBy';
import uniqBy from 'lodash/uniqBy';

import { applyChange, getFieldValue } from '../../domain/changes';
import { COLLECTIONS, createBlankRecord, getRecordKey } from '../../domain/collections';
import { buildRevisionChanges } from '../../domain/revisions';

/**
 * Returns the texts that lose to `winner` although no editor had loaded them: those that are not
 * the base of any of the `candidates`.
 */
function findOverwrittenTexts(candidates, winner) {
  const baseTimestamps = new Set(candidates.map(({ baseUpdatedAt }) => baseUpdatedAt));
  const concurrentCandidates = candidates.filter(({ updatedAt }) => !baseTimestamps.has(updatedAt));
  return uniqBy(concurrentCandidates, 'value').filter(
    ({ value }) => value && value !== winner.value,
  );
}

/** Merges the queued `changes` of one field with `serverCopy`. The latest `updatedAt` wins. */
function mergeField(serverCopy, changes, now) {
  const { collection, recordId, field } = changes[0];
  const serverCandidate = {
    value: getFieldValue(serverCopy, field),
    updatedAt: serverCopy.fieldUpdatedAt[field] ?? '',
  };
  // maxBy keeps the first of equal candidates, so an already applied change is not written again.
  const candidates = [serverCandidate, ...changes];
  const winner = maxBy(candidates, 'updatedAt');
  const winningChanges = winner === serverCandidate ? [] : [winner];
  if (!(field in COLLECTIONS[collection].textFields)) {
    return { winningChanges, revisionChanges: [] };
  }

  const revisionChanges = findOverwrittenTexts(candidates, winner).flatMap(
    ({ value, updatedAt }) => {
      const source = { collection, recordId, field, text: value, textUpdatedAt: updatedAt };
      return buildRevisionChanges({ ...source, reason: 'conflict' }, now).map((change) => ({
        ...change,
        updatedAt,
      }));
    },
  );
  return { winningChanges, revisionChanges };
}

/**
 * Merges queued `changes` with the server copies. Returns one `{ collection, record, serverCopy }`
 * per record to write, revisions of overwritten texts included. `serverCopy` is the record that
 * the write replaces, with version 0 if there is none.
 */
export function planWrites(changes, context) {
  const { getServerCopy, ownerId, now } = context;

  return Object.entries(groupBy(changes, getRecordKey)).flatMap(([recordKey, recordChanges]) => {
    const { collection, recordId } = recordChanges[0];
    const serverCopy = getServerCopy(recordKey) ?? createBlankRecord(collection, recordId, ownerId);
    const results = Object.values(groupBy(recordChanges, 'field')).map((fieldChanges) =>
      mergeField(serverCopy, fieldChanges, now),
    );
    const winningChanges = results.flatMap((result) => result.winningChanges);
    const revisionWrites = planWrites(
      results.flatMap((result) => result.revisionChanges),
      context,
    );
    if (winningChanges.length === 0) return revisionWrites;

    const mergedRecord = winningChanges.reduce(applyChange, serverCopy);
    const record = { ...mergedRecord, version: serverCopy.version + 1, syncedAt: null };
    return [{ collection, record, serverCopy }, ...revisionWrites];
  });
}
