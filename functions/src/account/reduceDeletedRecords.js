import { FieldValue } from 'firebase-admin/firestore';

import { DAY_MS } from '../durations.js';
import { purgePhotos } from '../media/purgePhotos.js';
import { deleteQueryResults, paginateQuery } from '../paginateQuery.js';
import { isDeletedBefore, queryDeletedBefore, updateSyncedRecord } from '../syncedRecords.js';

const RETENTION_MS = 30 * DAY_MS;

function clearTexts(fields) {
  return Object.fromEntries(fields.map((field) => [field, '']));
}

/** Per collection, returns the values that erase everything but a record's name. */
const ERASERS = {
  surgeons: () => ({
    ...clearTexts(['specialty', 'hospital', 'phone', 'email', 'gloveSize', 'generalPreferences']),
    unlinkedIds: [],
  }),
  procedures: ({ sections }) => ({
    ...clearTexts(Object.keys(sections).map((key) => `sections.${key}`)),
    code: null,
    payability: 'unknown',
    payabilityResult: null,
    unlinkedIds: [],
  }),
  appointments: () => clearTexts(['location', 'notes']),
  journalNotes: () => clearTexts(['body']),
};

async function reduceRecord(firestore, snapshot, cutoffTime) {
  // Revisions go first: once the record is marked as purged, no later run returns to it.
  await deleteQueryResults(
    firestore
      .collection('revisions')
      .where('ownerId', '==', snapshot.get('ownerId'))
      .where('recordId', '==', snapshot.id),
  );
  await updateSyncedRecord(snapshot.ref, (record) =>
    isDeletedBefore(record, cutoffTime)
      ? { ...ERASERS[snapshot.ref.parent.id](record), purgedAt: FieldValue.serverTimestamp() }
      : null,
  );
}

/** Reduces each record that has been deleted for 30 days to its name, and removes its revisions. */
export async function reduceDeletedRecords(dependencies, { now }) {
  const cutoffTime = now - RETENTION_MS;
  // The photo purge skips reduced cards, so it must have dealt with theirs.
  await purgePhotos(dependencies, { now });
  for (const collection of Object.keys(ERASERS)) {
    const query = queryDeletedBefore(dependencies.firestore, collection, cutoffTime);
    for await (const snapshot of paginateQuery(query)) {
      await reduceRecord(dependencies.firestore, snapshot, cutoffTime);
    }
  }
}
