import { randomUUID } from 'node:crypto';

import { createCaller } from './functions.mjs';
import { getAdminClient } from '../../dev/seed/adminClient.mjs';
import { saveOrganization } from '../../functions/scripts/organizations/saveOrganization.js';

/** Creates "Mercy General" with `seats` seats, as the operator does, and returns its administrator. */
export async function createOrganization(seats = 3) {
  const { firestore } = getAdminClient();
  const admin = await createCaller();
  const options = {
    id: randomUUID(),
    name: 'Mercy General',
    type: 'hospital',
    seats,
    admin: admin.email,
  };
  await saveOrganization(firestore, options);
  const inviteMember = (email) => admin.callFunction('inviteMember', { email });

  return {
    ...admin,
    orgId: options.id,
    inviteMember,
    updateOrganization: (changes) => saveOrganization(firestore, { ...options, ...changes }),
    readOrganization: async () => (await firestore.doc(`organizations/${options.id}`).get()).data(),

    async addMember(records) {
      const member = await createCaller(records);
      await inviteMember(member.email);
      await member.callFunction('acceptInvitation', { orgId: options.id });
      return member;
    },
  };
}
