import { FieldValue, Timestamp } from 'firebase-admin/firestore';

import { DAY_MS } from '../durations.js';
import { purgePhotos } from '../media/purgePhotos.js';
import { paginateQuery } from '../paginateQuery.js';
import {
  deleteRevisions,
  isDeletedBefore,
  queryDeletedBefore,
  updateSyncedRecord,
} from '../syncedRecords.js';

const RETENTION_MS = 30 * DAY_MS;

function clearTexts(fields) {
  return Object.fromEntries(fields.map((field) => [field, '']));
}

/** Per collection, returns the values that erase everything but a record's name. */
const CLEARED_VALUE_BUILDERS = {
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
  // Revisions are deleted first: once the record is marked as purged, no later run returns to it.
  await deleteRevisions(firestore, snapshot.data());
  await updateSyncedRecord(snapshot.ref, (record) =>
    isDeletedBefore(record, cutoffTime)
      ? {
          ...CLEARED_VALUE_BUILDERS[snapshot.ref.parent.id](record),
          purgedAt: FieldValue.serverTimestamp(),
        }
      : null,
  );
}

/** A purged photo keeps its caption until `cutoffTime`, for a device that restored it offline. */
async function clearCaptions(firestore, cutoffTime) {
  const query = firestore
    .collection('photos')
    .where('caption', '>', '')
    .where('deletedAt', '<=', Timestamp.fromMillis(cutoffTime));
  for await (const { ref } of paginateQuery(query)) {
    await updateSyncedRecord(ref, (photo) => photo && { caption: '' });
  }
}

/** Reduces each record that has been deleted for 30 days to its name, and removes its revisions. */
export async function reduceDeletedRecords(dependencies, { now }) {
  const cutoffTime = now - RETENTION_MS;
  // The photo purge skips reduced cards, so it must have dealt with theirs.
  await purgePhotos(dependencies, { now });
  await clearCaptions(dependencies.firestore, cutoffTime);
  for (const collection of Object.keys(CLEARED_VALUE_BUILDERS)) {
    const query = queryDeletedBefore(dependencies.firestore, collection, cutoffTime);
    for await (const snapshot of paginateQuery(query)) {
      await reduceRecord(dependencies.firestore, snapshot, cutoffTime);
    }
  }
}
