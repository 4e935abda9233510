import './backend.mjs';

import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { getAdminClient } from '../../dev/seed/adminClient.mjs';
import { addProcedureIds, writeRecords } from '../../dev/seed/writeRecords.mjs';
import { issueSignInToken } from '../../functions/src/auth/accounts.js';
import { getPhotoKey } from '../../functions/src/media/photos.js';
import { buildProfile, getProfileReference } from '../../functions/src/profiles.js';
import { updateSyncedRecord } from '../../functions/src/syncedRecords.js';
import { COLLECTION_NAMES } from '../../src/domain/collections.js';

const readSampleImage = (label = 'backTable') => readFileSync(`dev/seed/images/${label}.jpg`);
export const JPEG_BYTES = readSampleImage();

const createdUids = [];

/** Includes the records of `uid` in the next `deleteCreatedRecords`. */
export function trackAccount(uid) {
  createdUids.push(uid);
}

/** The emulator scans a whole collection for each query, so leftover records slow other tests. */
export async function deleteCreatedRecords() {
  const { firestore } = getAdminClient();
  const queries = createdUids
    .splice(0)
    .flatMap((uid) =>
      COLLECTION_NAMES.map((collection) =>
        firestore.collection(collection).where('ownerId', '==', uid),
      ),
    );
  const snapshots = await Promise.all(queries.map((query) => query.select().get()));
  const batch = firestore.batch();
  snapshots.flatMap(({ docs }) => docs).forEach(({ ref }) => batch.delete(ref));
  await batch.commit();
}

export function createEmail() {
  return `user-${randomUUID().slice(0, 8)}@example.com`;
}

/** Record ids are global, so each account's fixtures get its uid as a prefix. */
function prefixIds(record, getId) {
  const entries = Object.entries(record).map(([name, value]) => {
    if (name.endsWith('Ids')) return [name, value.map(getId)];
    return [name, (name === 'id' || name.endsWith('Id')) && value ? getId(value) : value];
  });
  return Object.fromEntries(entries);
}

/**
 * Creates an account that holds `records`, such as `{ surgeons: [{ id: 'ortiz', … }] }`, and
 * returns helpers that act on the server. `getId` turns a fixture's id into the stored one.
 */
export async function createAccount(records = {}) {
  const email = createEmail();
  const dependencies = getAdminClient();
  const { firestore, auth, mediaStore } = dependencies;
  const { id: uid } = firestore.collection('users').doc();
  await getProfileReference(firestore, uid).create(buildProfile(uid, email));
  trackAccount(uid);
  const getId = (fixtureId) => `${uid}-${fixtureId}`;
  const getReference = (collection, fixtureId) =>
    firestore.collection(collection).doc(getId(fixtureId));

  async function addRecords({ surgeons = [], ...otherRecords }) {
    const linkedRecords = {
      ...otherRecords,
      surgeons: addProcedureIds(surgeons, otherRecords.procedures ?? []),
    };
    const entries = Object.entries(linkedRecords).map(([collection, fixtures]) => [
      collection,
      fixtures.map((fixture) => prefixIds(fixture, getId)),
    ]);
    await writeRecords(firestore, uid, Object.fromEntries(entries));
    const uploadedPhotos =
      otherRecords.photos?.filter(({ uploadState }) => uploadState === 'done') ?? [];
    for (const { id, label } of uploadedPhotos) {
      await mediaStore.put(
        getPhotoKey({ ownerId: uid, id: getId(id) }),
        readSampleImage(label),
        'image/jpeg',
      );
    }
  }

  await addRecords(records);
  return {
    uid,
    email,
    getId,
    addRecords,
    /** Replaces each `:name` in `path` with the stored id of the fixture `name`. */
    resolvePath: (path) => path.replace(/:([\w-]+)/g, (_match, fixtureId) => getId(fixtureId)),

    issueSignInToken: () => issueSignInToken(dependencies, uid),
    setDisabled: (disabled) => auth.updateUser(uid, { disabled }),
    readProfile: async () => (await firestore.doc(`users/${uid}`).get()).data(),
    updateProfile: (values) => firestore.doc(`users/${uid}`).update(values),
    readRecord: async (collection, fixtureId) =>
      (await getReference(collection, fixtureId).get()).data(),

    async listRecords(collection) {
      const snapshot = await firestore.collection(collection).where('ownerId', '==', uid).get();
      return snapshot.docs.map((document) => document.data());
    },

    readPhotoFile: (photoId) => mediaStore.get(getPhotoKey({ ownerId: uid, id: photoId })),

    /** Changes a record as another device would. */
    updateRecord: (collection, fixtureId, values) =>
      updateSyncedRecord(getReference(collection, fixtureId), () => values),
  };
}
