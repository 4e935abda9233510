import { FieldValue } from 'firebase-admin/firestore';

import { HOUR_MS } from '../durations.js';
import { paginateQuery } from '../paginateQuery.js';
import {
  deleteRevisions,
  isDeletedBefore,
  queryDeletedBefore,
  updateSyncedRecord,
} from '../syncedRecords.js';
import { copySourceFile, getPhotoKey } from './photos.js';

// With an hourly run, files are gone within 24 hours, and an undo has most of a day.
const PURGE_DELAY_MS = 22 * HOUR_MS;

function queryOwnPhotos(firestore, ownerId) {
  return firestore
    .collection('photos')
    .where('ownerId', '==', ownerId)
    .where('purgedAt', '==', null);
}

/** Marks a photo as purged and queues its file, unless it or its card was restored meanwhile. */
function markPhotoPurged(firestore, photoReference, cutoffTime) {
  return updateSyncedRecord(photoReference, async (photo, transaction) => {
    if (!photo || photo.purgedAt) return null;
    const procedure = (
      await transaction.get(firestore.doc(`procedures/${photo.procedureId}`))
    ).data();
    if (![photo, procedure].some((record) => isDeletedBefore(record, cutoffTime))) return null;

    transaction.set(firestore.doc(`fileDeletions/${photo.id}`), {
      ownerId: photo.ownerId,
      id: photo.id,
    });
    // Clients tell from a server-written `deleted` that the photo went with its card.
    const deletion = photo.deleted ? {} : { deleted: true, deletedAt: procedure.deletedAt };
    return { ...deletion, purgedAt: FieldValue.serverTimestamp(), storageKey: '' };
  });
}

async function deleteQueuedFile(dependencies, fileDeletion) {
  const photo = fileDeletion.data();
  const pendingClones = queryOwnPhotos(dependencies.firestore, photo.ownerId)
    .where('sourcePhotoId', '==', photo.id)
    .where('uploadState', '==', 'pending');
  for await (const clone of paginateQuery(pendingClones)) {
    await copySourceFile(dependencies, clone.data());
  }

  await dependencies.mediaStore.delete(getPhotoKey(photo));
  await deleteRevisions(dependencies.firestore, photo);
  await fileDeletion.ref.delete();
}

/** Removes the files of deleted photos and cards. `fileDeletions` carries work across a failed run. */
export async function purgePhotos(dependencies, { now }) {
  const { firestore } = dependencies;
  const cutoffTime = now - PURGE_DELAY_MS;

  async function markPhotos(query) {
    for await (const photo of paginateQuery(query)) {
      await markPhotoPurged(firestore, photo.ref, cutoffTime);
    }
  }

  await markPhotos(queryDeletedBefore(firestore, 'photos', cutoffTime));
  for await (const procedure of paginateQuery(
    queryDeletedBefore(firestore, 'procedures', cutoffTime),
  )) {
    await markPhotos(
      queryOwnPhotos(firestore, procedure.get('ownerId')).where('procedureId', '==', procedure.id),
    );
  }
  for await (const fileDeletion of paginateQuery(firestore.collection('fileDeletions'))) {
    await deleteQueuedFile(dependencies, fileDeletion);
  }
}
