import { getRecordKey } from '../../../src/domain/collections';

/**
 * An in-memory stand-in for Firestore and its rules. `isVersionChecked: false` removes the version
 * rule, to show that the simulation depends on it.
 */
export function createMemoryServer({ isVersionChecked = true } = {}) {
  const documents = new Map();
  const listeners = new Set();
  const getWriteKey = ({ collection, record }) => getRecordKey({ collection, recordId: record.id });

  function isWriteAllowed(write) {
    const expectedVersion = (documents.get(getWriteKey(write))?.record.version ?? 0) + 1;
    return (
      (!isVersionChecked || write.record.version === expectedVersion) && !server.shouldRefuse(write)
    );
  }

  const server = {
    /** Replace this to make the server refuse some writes. */
    shouldRefuse: () => false,

    openConnection: () => server,

    readRecord: (collection, recordId) =>
      documents.get(getRecordKey({ collection, recordId }))?.record ?? null,

    listRecords: (collection) =>
      [...documents.values()]
        .filter((document) => document.collection === collection)
        .map(({ record }) => record),

    commitWrites(writes) {
      if (!writes.every(isWriteAllowed)) return { isAccepted: false };
      for (const write of writes) {
        const document = {
          collection: write.collection,
          record: { ...write.record, syncedAt: Date.now() },
        };
        documents.set(getWriteKey(write), document);
        listeners.forEach((listener) => listener(document));
      }
      return { isAccepted: true };
    },

    subscribeToRecords(collection, { syncedAfter, onRecords }) {
      const records = server
        .listRecords(collection)
        .filter(({ syncedAt }) => syncedAt > syncedAfter);
      onRecords({ records, isFromServer: true });

      function handleDocument(document) {
        if (document.collection === collection) {
          onRecords({ records: [document.record], isFromServer: true });
        }
      }
      listeners.add(handleDocument);
      return () => listeners.delete(handleDocument);
    },
  };
  return server;
}
