import { isNewerCopy } from './replica';
import {
  CURSOR_PREFIX,
  DEVICE_VALUE_PREFIX,
  MUTATION_PREFIX,
  RECORD_PREFIX,
  selectEntries,
} from './storageLayout';
import { COLLECTION_NAMES, parseRecordKey } from '../../domain/collections';

export function createInitialState() {
  return {
    /** Per collection, a Map from id to the record as the user sees it. */
    records: Object.fromEntries(COLLECTION_NAMES.map((collection) => [collection, new Map()])),
    /** The queue, oldest first. */
    mutations: [],
    /** Per collection, the latest `syncedAt` pulled. Absent until the first sync completes. */
    cursors: {},
    deviceValues: {},
    loadedCollections: [],
    storageError: null,
  };
}

function mergeEntries(object, entries) {
  if (entries.length === 0) return object;
  const mergedEntries = Object.entries({ ...object, ...Object.fromEntries(entries) });
  return Object.fromEntries(mergedEntries.filter(([, value]) => value !== null));
}

/** Copies only the collections that contain one of `recordKeys`, so the others keep identity. */
function recomputeRecords(records, replica, recordKeys) {
  if (recordKeys.size === 0) return records;
  const changedCollections = {};
  for (const recordKey of recordKeys) {
    const { collection, recordId } = parseRecordKey(recordKey);
    changedCollections[collection] ??= new Map(records[collection]);
    const record = replica.computeRecord(recordKey);
    if (record) changedCollections[collection].set(recordId, record);
    else changedCollections[collection].delete(recordId);
  }
  return { ...records, ...changedCollections };
}

/**
 * Applies storage entries to `replica` and returns the next state. Loading, local writes and
 * another tab's writes all take this path.
 */
export function reduceEntries(state, replica, entries) {
  const recordKeys = new Set();

  for (const [recordKey, record] of selectEntries(entries, RECORD_PREFIX)) {
    if (record === null || isNewerCopy(record, replica.getServerCopy(recordKey))) {
      replica.setServerCopy(recordKey, record);
      recordKeys.add(recordKey);
    }
  }

  const mutationEntries = selectEntries(entries, MUTATION_PREFIX);
  for (const [mutationId, mutation] of mutationEntries) {
    const affectedKeys = mutation
      ? replica.addMutation(mutation)
      : replica.removeMutation(mutationId);
    affectedKeys.forEach((recordKey) => recordKeys.add(recordKey));
  }

  return {
    ...state,
    records: recomputeRecords(state.records, replica, recordKeys),
    mutations: mutationEntries.length > 0 ? replica.listMutations() : state.mutations,
    cursors: mergeEntries(state.cursors, selectEntries(entries, CURSOR_PREFIX)),
    deviceValues: mergeEntries(state.deviceValues, selectEntries(entries, DEVICE_VALUE_PREFIX)),
  };
}
