import {
  collection,
  deleteDoc,
  deleteField,
  doc,
  getDoc,
  getDocs,
  setDoc,
  updateDoc,
} from 'firebase/firestore';

import { getAdminClient } from '../../dev/seed/adminClient.mjs';
import { createClient, createSignedOutClient, DENIED } from '../support/rules';

const SERVER_ONLY_COLLECTIONS = [
  'fileDeletions',
  'organizations',
  'passkeyChallenges',
  'passkeys',
  'payabilityTables',
  'photoLinks',
  'rateLimits',
  'signInCodes',
];

let user;

beforeEach(async () => {
  user = await createClient();
});

describe('users', () => {
  const getProfile = (client) => doc(client.firestore, 'users', user.uid);

  test('a user reads their own profile', async () => {
    expect((await getDoc(getProfile(user))).data()).toMatchObject({
      email: user.email,
      role: 'member',
    });
  });

  test('a user changes their display name', async () => {
    await expect(updateDoc(getProfile(user), { displayName: 'Jordan' })).resolves.toBeUndefined();
  });

  test.each([
    ['role', 'orgAdmin'],
    ['orgId', 'mercy'],
    ['email', 'other@example.com'],
    ['id', 'other'],
    ['createdAt', null],
    ['deletionRequestedAt', null],
    ['displayName', 'x'.repeat(121)],
  ])('a user cannot set %s to an arbitrary value', async (field, value) => {
    await expect(updateDoc(getProfile(user), { [field]: value })).rejects.toMatchObject(DENIED);
  });

  test('a user cannot withdraw a deletion request', async () => {
    await user.updateProfile({ deletionRequestedAt: new Date() });

    await expect(
      updateDoc(getProfile(user), { deletionRequestedAt: deleteField() }),
    ).rejects.toMatchObject(DENIED);
  });

  test('a user cannot delete their profile', async () => {
    await expect(deleteDoc(getProfile(user))).rejects.toMatchObject(DENIED);
  });

  test('a user cannot create their profile', async () => {
    await getAdminClient().firestore.doc(`users/${user.uid}`).delete();

    await expect(setDoc(getProfile(user), { displayName: '' })).rejects.toMatchObject(DENIED);
  });

  test('a user cannot list profiles', async () => {
    await expect(getDocs(collection(user.firestore, 'users'))).rejects.toMatchObject(DENIED);
  });

  describe.each([
    ['another user', createClient],
    ['a signed-out client', createSignedOutClient],
  ])('%s', (_name, createUnauthorizedClient) => {
    test('cannot read the profile', async () => {
      await expect(getDoc(getProfile(await createUnauthorizedClient()))).rejects.toMatchObject(
        DENIED,
      );
    });

    test('cannot change the profile', async () => {
      await expect(
        updateDoc(getProfile(await createUnauthorizedClient()), { displayName: 'X' }),
      ).rejects.toMatchObject(DENIED);
    });
  });
});

describe.each(SERVER_ONLY_COLLECTIONS)('%s', (collectionName) => {
  const getDocument = () => doc(user.firestore, collectionName, user.uid);

  test.each([
    ['get', () => getDoc(getDocument())],
    ['list', () => getDocs(collection(user.firestore, collectionName))],
    ['write', () => setDoc(getDocument(), { ownerId: user.uid })],
    ['delete', () => deleteDoc(getDocument())],
  ])('a user cannot %s', async (_name, runOperation) => {
    await expect(runOperation()).rejects.toMatchObject(DENIED);
  });
});

describe('payabilityCodes', () => {
  const getCode = (client) => doc(client.firestore, 'payabilityCodes/27447');

  test('a user can read a code', async () => {
    expect((await getDoc(getCode(user))).get('payable')).toBe(true);
  });

  test.each([
    ['a user cannot change a code', () => updateDoc(getCode(user), { payable: false })],
    [
      'a user cannot add a code',
      () => setDoc(doc(user.firestore, 'payabilityCodes/99999'), { payable: true }),
    ],
    ['a user cannot delete a code', () => deleteDoc(getCode(user))],
    [
      'a user cannot download the table',
      () => getDocs(collection(user.firestore, 'payabilityCodes')),
    ],
    ['a signed-out client cannot read a code', () => getDoc(getCode(createSignedOutClient()))],
  ])('%s', async (_name, runOperation) => {
    await expect(runOperation()).rejects.toMatchObject(DENIED);
  });
});
