import { doc, getDoc, serverTimestamp, Timestamp } from 'firebase/firestore';

import { getAdminClient } from '../../dev/seed/adminClient.mjs';
import { COLLECTION_NAMES } from '../../src/domain/collections';
import { createClient, createRecord, DENIED, updateRecord } from '../support/rules';

const CLIENT_TIME = Timestamp.fromMillis(1);
const FORBIDDEN_VALUES = [
  ['a skipped version', { version: 3 }],
  ['a client-chosen syncedAt', { syncedAt: CLIENT_TIME }],
  ['a client-chosen deletedAt', { deleted: true, deletedAt: CLIENT_TIME }],
  ['a deletion without deletedAt', { deleted: true }],
  ['purgedAt', { purgedAt: CLIENT_TIME }],
  ['another ownerId', { ownerId: 'other' }],
  ['another id', { id: 'other' }],
  ['an unknown field', { role: 'orgAdmin' }],
  ['a createdAt that is no timestamp', { createdAt: 'today' }],
  ['a fieldUpdatedAt that is no map', { fieldUpdatedAt: 'today' }],
];

let owner;

beforeAll(async () => {
  owner = await createClient();
});

describe.each(COLLECTION_NAMES)('%s', (collection) => {
  test.each(FORBIDDEN_VALUES)('refuses a new record with %s', async (_name, values) => {
    await expect(createRecord(owner, collection, values)).rejects.toMatchObject(DENIED);
  });

  test.each([...FORBIDDEN_VALUES, ['a replayed version', { version: 1 }]])(
    'refuses an update with %s',
    async (_name, values) => {
      const path = await createRecord(owner, collection);

      await expect(updateRecord(owner, path, values)).rejects.toMatchObject(DENIED);
    },
  );

  test('accepts a deletion at the server’s time', async () => {
    const path = await createRecord(owner, collection);

    await expect(
      updateRecord(owner, path, { deleted: true, deletedAt: serverTimestamp() }),
    ).resolves.toBeUndefined();
  });

  test('refuses to restore a purged record', async () => {
    const path = await createRecord(owner, collection, {
      deleted: true,
      deletedAt: serverTimestamp(),
    });
    await getAdminClient().firestore.doc(path).update({ purgedAt: new Date() });

    await expect(
      updateRecord(owner, path, { deleted: false, deletedAt: null }),
    ).rejects.toMatchObject(DENIED);
  });

  test('lets a user learn that a record does not exist', async () => {
    const snapshot = await getDoc(doc(owner.firestore, collection, 'missing'));

    expect(snapshot.exists()).toBe(false);
  });

  test('refuses an update once the account’s deletion is requested', async () => {
    const client = await createClient();
    const path = await createRecord(client, collection);
    await client.updateProfile({ deletionRequestedAt: new Date() });

    await expect(updateRecord(client, path)).rejects.toMatchObject(DENIED);
  });

  test('refuses a new record from a deleted account', async () => {
    const client = await createClient();
    await getAdminClient().firestore.doc(`users/${client.uid}`).delete();

    await expect(createRecord(client, collection)).rejects.toMatchObject(DENIED);
  });
});
