import { saveOrganization } from '../../functions/scripts/organizations/saveOrganization.js';
import { findOrCreateAccount } from '../../functions/src/auth/accounts.js';
import { acceptInvitation, inviteMember } from '../../functions/src/organizations/invitations.js';
import { getProfileReference, readActiveProfile } from '../../functions/src/profiles.js';

export const DEMO_ADMIN_EMAIL = 'admin@example.com';
const ORGANIZATION = {
  id: 'mercy-general',
  name: 'Mercy General Surgical Services',
  type: 'hospital',
  seats: 6,
  admin: DEMO_ADMIN_EMAIL,
};

export async function createNamedAccount(dependencies, email, displayName) {
  const uid = await findOrCreateAccount(dependencies, email);
  await getProfileReference(dependencies.firestore, uid).update({ displayName });
  return readActiveProfile(dependencies.firestore, uid);
}

export async function seedOrganization(adminClient, demoProfile) {
  // The seed's own invitations would clutter the inbox.
  const dependencies = { ...adminClient, mailTransport: { sendMail: async () => {} } };
  await saveOrganization(dependencies.firestore, ORGANIZATION);
  const admin = await createNamedAccount(dependencies, DEMO_ADMIN_EMAIL, 'Dana Whitfield');
  const colleague = await createNamedAccount(dependencies, 'sam@example.com', 'Sam Okafor');

  for (const profile of [demoProfile, colleague]) {
    await inviteMember(dependencies, { input: { email: profile.email }, profile: admin });
    await acceptInvitation(dependencies, { input: { orgId: ORGANIZATION.id }, profile });
  }
  await inviteMember(dependencies, { input: { email: 'riley@example.com' }, profile: admin });
}
