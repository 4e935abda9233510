import { collection, deleteDoc, doc, getDoc, getDocs, query, where } from 'firebase/firestore';

import { COLLECTION_NAMES } from '../../src/domain/collections';
import {
  createClient,
  createRecord,
  createSignedOutClient,
  DENIED,
  updateRecord,
} from '../support/rules';

let owner;
let unauthorizedClients;

beforeAll(async () => {
  owner = await createClient();
  unauthorizedClients = {
    'another user': await createClient(),
    'a signed-out client': createSignedOutClient(),
  };
});

describe.each(COLLECTION_NAMES)('%s', (collectionName) => {
  let path;

  const operations = {
    get: (client) => getDoc(doc(client.firestore, path)),
    list: (client) =>
      getDocs(
        query(collection(client.firestore, collectionName), where('ownerId', '==', owner.uid)),
      ),
    create: (client) => createRecord(client, collectionName, { ownerId: owner.uid }),
    update: (client) => updateRecord(client, path),
    delete: (client) => deleteDoc(doc(client.firestore, path)),
  };

  beforeEach(async () => {
    path = await createRecord(owner, collectionName);
  });

  test.each(['get', 'list', 'create', 'update'])('the owner can %s', async (operation) => {
    await expect(operations[operation](owner)).resolves.not.toThrow();
  });

  test('the owner cannot hard-delete', async () => {
    await expect(operations.delete(owner)).rejects.toMatchObject(DENIED);
  });

  describe.each(['another user', 'a signed-out client'])('%s', (clientName) => {
    test.each(Object.keys(operations))('cannot %s', async (operation) => {
      await expect(operations[operation](unauthorizedClients[clientName])).rejects.toMatchObject(
        DENIED,
      );
    });
  });

  test('another user cannot take the record over', async () => {
    const otherUser = unauthorizedClients['another user'];

    await expect(updateRecord(otherUser, path, { ownerId: otherUser.uid })).rejects.toMatchObject(
      DENIED,
    );
  });
});
