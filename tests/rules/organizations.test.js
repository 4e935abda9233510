import { doc, getDoc, updateDoc } from 'firebase/firestore';

import { COLLECTION_NAMES } from '../../src/domain/collections';
import { createOrganization } from '../support/organizations.mjs';
import { connectAs, createRecord, DENIED } from '../support/rules';

let admin;
let adminFirestore;
let member;

beforeAll(async () => {
  admin = await createOrganization();
  adminFirestore = connectAs(admin.uid);
  const account = await admin.addMember();
  member = { ...account, firestore: connectAs(account.uid) };
});

test.each(COLLECTION_NAMES)('an administrator cannot read a member’s %s', async (collection) => {
  const path = await createRecord(member, collection);

  await expect(getDoc(doc(adminFirestore, path))).rejects.toMatchObject(DENIED);
});

test.each([
  ['seatLimit', 1000],
  ['memberIds', []],
  ['invitations', []],
])('an administrator cannot write the organization’s %s', async (field, value) => {
  await expect(
    updateDoc(doc(adminFirestore, 'organizations', admin.orgId), { [field]: value }),
  ).rejects.toMatchObject(DENIED);
});

test('an administrator cannot read another organization', async () => {
  const { orgId } = await createOrganization();

  await expect(getDoc(doc(adminFirestore, 'organizations', orgId))).rejects.toMatchObject(DENIED);
});
