import {
  collection as getCollectionReference,
  disableNetwork,
  doc,
  enableNetwork,
  getDocFromServer,
  onSnapshot,
  query,
  Timestamp,
  updateDoc,
  where,
  writeBatch,
} from 'firebase/firestore';

import { decodeDocument, encodeWrite } from './documentCodec';

const REFUSAL_CODES = ['permission-denied', 'invalid-argument', 'not-found'];

/** The Firestore operations that sync needs, for the records of `ownerId`. */
export function createFirestoreGateway(firestore, ownerId) {
  return {
    /** Commits `writes` atomically. Stays pending while offline. */
    async commitWrites(writes) {
      try {
        const batch = writeBatch(firestore);
        for (const write of writes) {
          const reference = doc(firestore, write.collection, write.record.id);
          if (write.serverCopy.version === 0) batch.set(reference, encodeWrite(write));
          else batch.update(reference, encodeWrite(write));
        }
        await batch.commit();
        return { isAccepted: true };
      } catch (error) {
        if (REFUSAL_CODES.includes(error.code)) return { isAccepted: false };
        throw error;
      }
    },

    async readRecord(collection, recordId) {
      const snapshot = await getDocFromServer(doc(firestore, collection, recordId));
      return snapshot.exists() ? decodeDocument(snapshot.data()) : null;
    },

    /** Reports the records that changed since the previous snapshot. Absence never means deletion. */
    subscribeToRecords(collection, { syncedAfter, onRecords, onError }) {
      const recordQuery = query(
        getCollectionReference(firestore, collection),
        where('ownerId', '==', ownerId),
        where('syncedAt', '>', Timestamp.fromMillis(syncedAfter)),
      );
      const options = { includeMetadataChanges: true };

      function handleSnapshot(snapshot) {
        const records = snapshot
          .docChanges(options)
          .filter((change) => change.type !== 'removed' && !change.doc.metadata.hasPendingWrites)
          .map((change) => decodeDocument(change.doc.data()));
        onRecords({ records, isFromServer: !snapshot.metadata.fromCache });
      }

      return onSnapshot(recordQuery, options, handleSnapshot, onError);
    },

    /** Reports the `users` document, or null if it is absent, and whether the server confirmed it. */
    subscribeToProfile({ onProfile, onError }) {
      function handleSnapshot(snapshot) {
        const profile = snapshot.exists() ? decodeDocument(snapshot.data()) : null;
        onProfile({ profile, isFromServer: !snapshot.metadata.fromCache });
      }

      const reference = doc(firestore, 'users', ownerId);
      return onSnapshot(reference, { includeMetadataChanges: true }, handleSnapshot, onError);
    },

    updateDisplayName: (displayName) =>
      updateDoc(doc(firestore, 'users', ownerId), { displayName }),

    /** Reopens the SDK's streams, which resets their backoff. */
    async reconnect() {
      await Promise.all([disableNetwork(firestore), enableNetwork(firestore)]);
    },
  };
}
