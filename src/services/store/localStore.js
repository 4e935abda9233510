import { createStore } from 'zustand/vanilla';

import { createInitialState, reduceEntries } from './reduceEntries';
import { createReplica, isNewerCopy } from './replica';
import {
  CURSOR_PREFIX,
  DEVICE_VALUE_PREFIX,
  MUTATION_PREFIX,
  planMigration,
  RECORD_PREFIX,
} from './storageLayout';
import { getRecordKey } from '../../domain/collections';
import { createFieldTimestamp } from '../../domain/fieldTimestamp';
import { isRevisionExpired } from '../../domain/revisions';
import { createWriteBuffer } from '../storage/writeBuffer';

const SERVER_STATE_LOCK = 'serverState';

/**
 * One user's data on this device. Screens read its state and call `commitChanges`; the sync engine
 * stores what the server sends. `storage` is that user's scoped storage.
 */
export function createLocalStore({ storage, ownerId, clientId, getNow = Date.now }) {
  const replica = createReplica(ownerId);
  const { getState, getInitialState, setState, subscribe } = createStore(createInitialState);
  const writeBuffer = createWriteBuffer(storage, setStorageError);
  const unsubscribeFromStorage = storage.subscribeToExternalWrites(applyEntries);
  let lastMutationId = null;
  let isClosed = false;

  function setStorageError(storageError) {
    if (getState().storageError !== storageError) setState({ storageError });
  }

  function applyEntries(entries) {
    setState((state) => reduceEntries(state, replica, entries));
  }

  /** The user's own writes show at once, and stay in memory if storage fails. */
  function writeLocalEntries(entries) {
    writeBuffer.writeEntries(entries);
    applyEntries(entries);
  }

  function createMutation(changes) {
    const now = getNow();
    const lastQueuedId = getState().mutations.at(-1)?.id;
    lastMutationId = createFieldTimestamp(now, clientId, [lastMutationId, lastQueuedId]);
    // All changes share one updatedAt, so both sides of a link win or lose a merge together.
    const updatedAt = createFieldTimestamp(
      now,
      clientId,
      changes.flatMap(replica.listFieldTimestamps),
    );
    return { id: lastMutationId, changes: changes.map((change) => ({ updatedAt, ...change })) };
  }

  /** Queues each list of changes as one mutation. Two lists must not change the same field. */
  function commitMutations(changeLists) {
    const mutations = changeLists.filter((changes) => changes.length > 0).map(createMutation);
    writeLocalEntries(mutations.map((mutation) => [MUTATION_PREFIX + mutation.id, mutation]));
    return mutations;
  }

  /** Runs a write of server state under a lock that all tabs share. Rejects if storage fails. */
  async function writeServerState(task) {
    try {
      await storage.runExclusive(SERVER_STATE_LOCK, () => !isClosed && task());
    } catch (error) {
      setStorageError(error);
      throw error;
    }
  }

  async function loadEntries(prefixes) {
    applyEntries(await storage.readEntriesByPrefix(prefixes));
  }

  return {
    ownerId,
    getState,
    getInitialState,
    subscribe,
    getServerCopy: replica.getServerCopy,
    getRecord: (collection, recordId) => getState().records[collection].get(recordId),

    /** Loads the queue, cursors and device values. Call it before anything else. */
    async loadMetadata() {
      writeBuffer.writeEntries(await planMigration(storage));
      await loadEntries([MUTATION_PREFIX, CURSOR_PREFIX, DEVICE_VALUE_PREFIX]);
    },

    /** Loads one collection's server copies and removes expired revisions. */
    async loadCollection(collection) {
      const entries = await storage.readEntriesByPrefix([`${RECORD_PREFIX}${collection}/`]);
      const isExpired = ([, record]) =>
        collection === 'revisions' && isRevisionExpired(record, getState().records, getNow());
      setState((state) => ({
        ...reduceEntries(
          state,
          replica,
          entries.filter((entry) => !isExpired(entry)),
        ),
        loadedCollections: [...state.loadedCollections, collection],
      }));
      writeBuffer.writeEntries(entries.filter(isExpired).map(([key]) => [key, null]));
    },

    /** Adds the mutations that a tab stored just before it was closed. */
    async reloadQueue() {
      const isStorageCurrent = await writeBuffer.writeEntries([]);
      if (isStorageCurrent) await loadEntries([MUTATION_PREFIX]);
    },

    commitMutations,

    /** Queues `changes` as one mutation and returns it, or undefined if `changes` is empty. */
    commitChanges: (changes) => commitMutations([changes])[0],

    removeMutations(mutationIds) {
      writeLocalEntries(mutationIds.map((mutationId) => [MUTATION_PREFIX + mutationId, null]));
    },

    /** Sets a JSON value that is never synced. A null `value` removes it. */
    setDeviceValue(name, value) {
      if (value === null && !(name in getState().deviceValues)) return;
      writeLocalEntries([[DEVICE_VALUE_PREFIX + name, value]]);
    },

    /** Retries failed local writes, and resolves to whether every local write is stored. */
    flushWrites: () => writeBuffer.writeEntries([]),

    /** Stores those of `copies`, each `{ collection, record }`, that are newer than the stored. */
    async storeServerCopies(copies) {
      const entries = copies
        .map(({ collection, record }) => [
          getRecordKey({ collection, recordId: record.id }),
          record,
        ])
        .filter(([recordKey, record]) => isNewerCopy(record, replica.getServerCopy(recordKey)))
        .map(([recordKey, record]) => [RECORD_PREFIX + recordKey, record]);
      if (entries.length === 0) return;

      await writeServerState(async () => {
        // Another tab may have stored a later version than this tab has in memory.
        const storedCopies = new Map(await storage.readEntries(entries.map(([key]) => key)));
        await storage.writeEntries(
          entries.filter(([key, record]) => isNewerCopy(record, storedCopies.get(key))),
        );
        applyEntries(entries);
      });
    },

    storeCursor: (collection, cursor) =>
      writeServerState(async () => {
        const entries = [[CURSOR_PREFIX + collection, cursor]];
        await writeBuffer.writeEntries(entries);
        applyEntries(entries);
      }),

    runExclusive: storage.runExclusive,

    /** Stops accepting server state and waits for the writes in progress. */
    async close() {
      isClosed = true;
      unsubscribeFromStorage();
      await storage.runExclusive(SERVER_STATE_LOCK, () => writeBuffer.writeEntries([]));
    },
  };
}
