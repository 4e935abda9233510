import { buildServerUpdate } from '../../../functions/src/serverUpdate';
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
    if (write.record.purgedAt && !write.record.deleted) return false;
    const expectedVersion = (documents.get(getWriteKey(write))?.record.version ?? 0) + 1;
    return (
      (!isVersionChecked || write.record.version === expectedVersion) && !server.shouldRefuse(write)
    );
  }

  function storeDocument({ collection, record }) {
    const document = { collection, record: { ...record, syncedAt: Date.now() } };
    documents.set(getWriteKey(document), document);
    listeners.forEach((listener) => listener(document));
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
      writes.forEach(storeDocument);
      return { isAccepted: true };
    },

    updateAsFunction(collection, recordId, getValues) {
      const record = server.readRecord(collection, recordId);
      const values = getValues(record);
      if (values) {
        storeDocument({
          collection,
          record: { ...record, ...buildServerUpdate(record, values, Date.now()) },
        });
      }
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
