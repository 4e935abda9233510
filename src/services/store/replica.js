import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';

import { applyChange } from '../../domain/changes';
import { createBlankRecord, getRecordKey, parseRecordKey } from '../../domain/collections';

/** Holds one user's server copies and queued mutations in memory, indexed by record key. */
export function createReplica(ownerId) {
  const serverCopies = new Map();
  const mutations = new Map();
  /** Maps a record key to a Map from mutation id to that mutation's changes of the record. */
  const queuedChanges = new Map();

  function listQueuedChanges(recordKey) {
    const changesByMutationId = queuedChanges.get(recordKey);
    if (!changesByMutationId) return [];
    return [...changesByMutationId.keys()].sort().flatMap((id) => changesByMutationId.get(id));
  }

  return {
    getServerCopy: (recordKey) => serverCopies.get(recordKey),

    setServerCopy(recordKey, record) {
      if (record) serverCopies.set(recordKey, record);
      else serverCopies.delete(recordKey);
    },

    listMutations: () => sortBy([...mutations.values()], 'id'),

    /** Returns the keys of the affected records. */
    addMutation(mutation) {
      mutations.set(mutation.id, mutation);
      const changesByRecordKey = groupBy(mutation.changes, getRecordKey);
      for (const [recordKey, changes] of Object.entries(changesByRecordKey)) {
        if (!queuedChanges.has(recordKey)) queuedChanges.set(recordKey, new Map());
        queuedChanges.get(recordKey).set(mutation.id, changes);
      }
      return Object.keys(changesByRecordKey);
    },

    /** Returns the keys of the affected records. */
    removeMutation(mutationId) {
      const recordKeys = mutations.get(mutationId)?.changes.map(getRecordKey) ?? [];
      mutations.delete(mutationId);
      recordKeys.forEach((recordKey) => queuedChanges.get(recordKey).delete(mutationId));
      return recordKeys;
    },

    /** Returns the server copy with the queued changes on top, or undefined if never created. */
    computeRecord(recordKey) {
      const { collection, recordId } = parseRecordKey(recordKey);
      const baseRecord =
        serverCopies.get(recordKey) ?? createBlankRecord(collection, recordId, ownerId);
      const record = listQueuedChanges(recordKey).reduce(applyChange, baseRecord);
      return record.createdAt === null ? undefined : record;
    },

    /** Returns every timestamp known for the field that `change` targets. */
    listFieldTimestamps(change) {
      const recordKey = getRecordKey(change);
      const fieldChanges = listQueuedChanges(recordKey).filter(
        ({ field }) => field === change.field,
      );
      return [
        change.baseUpdatedAt,
        serverCopies.get(recordKey)?.fieldUpdatedAt[change.field],
        ...fieldChanges.map(({ updatedAt }) => updatedAt),
      ];
    },
  };
}

/**
 * Returns whether `candidate` should replace the server copy `current`. A copy built from an
 * acknowledged write has a null `syncedAt`, and is replaced by the same version with server times.
 */
export function isNewerCopy(candidate, current) {
  if (!current || candidate.version > current.version) return true;
  return candidate.version === current.version && !current.syncedAt && Boolean(candidate.syncedAt);
}
