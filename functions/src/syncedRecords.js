import { FieldValue, Timestamp } from 'firebase-admin/firestore';

import { deleteQueryResults } from './paginateQuery.js';
import { buildServerUpdate } from './serverUpdate.js';

/** Queries the records deleted by `cutoffTime`, in epoch milliseconds, that are not purged yet. */
export function queryDeletedBefore(firestore, collection, cutoffTime) {
  return firestore
    .collection(collection)
    .where('purgedAt', '==', null)
    .where('deletedAt', '<=', Timestamp.fromMillis(cutoffTime));
}

export function deleteRevisions(firestore, { ownerId, id }) {
  return deleteQueryResults(
    firestore.collection('revisions').where('ownerId', '==', ownerId).where('recordId', '==', id),
  );
}

export function isDeletedBefore(record, cutoffTime) {
  return Boolean(record?.deleted) && record.deletedAt.toMillis() <= cutoffTime;
}

/**
 * Writes a synced record as clients do, so that they pull the change and merge with it.
 * `getValues(data, transaction)` returns the top-level fields to set, or null to write nothing;
 * `data` is undefined for a missing record. Resolves to whether the record was written.
 */
export function updateSyncedRecord(reference, getValues) {
  return reference.firestore.runTransaction(async (transaction) => {
    const data = (await transaction.get(reference)).data();
    const values = await getValues(data, transaction);
    if (!values) return false;
    transaction.update(reference, {
      ...buildServerUpdate(data, values, Date.now()),
      syncedAt: FieldValue.serverTimestamp(),
    });
    return true;
  });
}
