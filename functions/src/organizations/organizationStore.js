import { createRefusal } from '../refusal.js';

// An organization's document also holds its `invitations`, each `{ email, expiresAt }`, so that one
// transaction on one document decides who gets a seat. `invitedEmails` makes them queryable.

export const NO_MEMBERSHIP = { orgId: null, role: 'member' };

export function getOrganizationReference(firestore, orgId) {
  return firestore.collection('organizations').doc(orgId);
}

export function listOpenInvitations(organization) {
  return organization.invitations.filter(({ expiresAt }) => expiresAt.toMillis() > Date.now());
}

export function listOtherInvitations(organization, email) {
  return listOpenInvitations(organization).filter((invitation) => invitation.email !== email);
}

export function hasOpenInvitation(organization, email) {
  return listOpenInvitations(organization).some((invitation) => invitation.email === email);
}

export function buildInvitationFields(invitations) {
  return { invitations, invitedEmails: invitations.map(({ email }) => email) };
}

/** Returns the reference of the organization that `profile` administers. Refuses anyone else. */
export function getAdministeredReference(firestore, profile) {
  if (profile.role !== 'orgAdmin') throw createRefusal('permission-denied', 'not-an-administrator');
  return getOrganizationReference(firestore, profile.orgId);
}
