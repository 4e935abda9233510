import { randomUUID } from 'node:crypto';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, serverTimestamp, setDoc, setLogLevel, updateDoc } from 'firebase/firestore';

import { createAccount } from './accounts.mjs';
import { PROJECT_ID } from '../../dev/environment.mjs';
import { createBlankRecord } from '../../src/domain/collections';
import { encodeWrite } from '../../src/services/firebase/documentCodec';

export const DENIED = { code: 'permission-denied' };

/** The least that each collection's rules accept. */
const REQUIRED_VALUES = {
  surgeons: { lastName: 'Ortiz' },
  procedures: { title: 'Total knee' },
  appointments: { startAt: 1 },
  photos: { procedureId: 'knee', width: 4, height: 3 },
  journalNotes: {},
  revisions: {
    recordCollection: 'surgeons',
    recordId: 'ortiz',
    field: 'phone',
    reason: 'edit',
    expiresAt: 1,
  },
};

let environment;

beforeAll(async () => {
  setLogLevel('silent');
  environment = await initializeTestEnvironment({ projectId: PROJECT_ID });
});

afterAll(() => environment.cleanup());

export function connectAs(uid) {
  return environment.authenticatedContext(uid).firestore();
}

/** Returns a new account with a `firestore` client that is signed in to it. */
export async function createClient() {
  const account = await createAccount();
  return { ...account, firestore: connectAs(account.uid) };
}

export function createSignedOutClient() {
  return { firestore: environment.unauthenticatedContext().firestore() };
}

/** Writes a valid record as the app does, with `overrides`. Resolves to its document path. */
export async function createRecord(client, collection, overrides = {}) {
  const serverCopy = createBlankRecord(collection, randomUUID(), client.uid);
  const record = { ...serverCopy, ...REQUIRED_VALUES[collection], createdAt: 1, version: 1 };
  const path = `${collection}/${record.id}`;
  await setDoc(doc(client.firestore, path), {
    ...encodeWrite({ record, serverCopy }),
    ...overrides,
  });
  return path;
}

/** Writes version 2 of the record at `path`. */
export function updateRecord(client, path, values = {}) {
  return updateDoc(doc(client.firestore, path), {
    version: 2,
    syncedAt: serverTimestamp(),
    ...values,
  });
}
