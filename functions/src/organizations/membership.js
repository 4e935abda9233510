import { FieldValue } from 'firebase-admin/firestore';

import { getProfileReference } from '../profiles.js';
import { createRefusal } from '../refusal.js';
import {
  getAdministeredReference,
  getOrganizationReference,
  hasOpenInvitation,
  listOpenInvitations,
  NO_MEMBERSHIP,
} from './organizationStore.js';

export function queryInvitingOrganizations(firestore, email) {
  return firestore.collection('organizations').where('invitedEmails', 'array-contains', email);
}

/** Frees the seat of `uid`, if it is in the organization `orgId`. The user's records stay theirs. */
export function releaseSeat(firestore, orgId, uid) {
  return firestore.runTransaction(async (transaction) => {
    const profile = await transaction.get(getProfileReference(firestore, uid));
    if (orgId && profile.get('orgId') === orgId) {
      transaction.update(getOrganizationReference(firestore, orgId), {
        memberIds: FieldValue.arrayRemove(uid),
      });
      transaction.update(profile.ref, NO_MEMBERSHIP);
    }
    return {};
  });
}

export function removeMember({ firestore }, { input, profile }) {
  const { id: orgId } = getAdministeredReference(firestore, profile);
  if (input.memberId === profile.id) {
    throw createRefusal('failed-precondition', 'administrator-cannot-leave');
  }
  return releaseSeat(firestore, orgId, input.memberId);
}

export function leaveOrganization({ firestore }, { profile }) {
  if (profile.role === 'orgAdmin') {
    throw createRefusal('failed-precondition', 'administrator-cannot-leave');
  }
  return releaseSeat(firestore, profile.orgId, profile.id);
}

async function describeOrganization(firestore, { orgId, role }) {
  const organization = (await getOrganizationReference(firestore, orgId).get()).data();
  const { name, type, seatLimit } = organization;
  if (role !== 'orgAdmin') return { name, type, seats: null };

  const members = await firestore
    .collection('users')
    .where('orgId', '==', orgId)
    .select('id', 'email', 'displayName', 'role')
    .get();
  const invitations = listOpenInvitations(organization).map(({ email, expiresAt }) => ({
    email,
    expiresAt: expiresAt.toMillis(),
  }));
  return {
    name,
    type,
    seats: { seatLimit, members: members.docs.map((member) => member.data()), invitations },
  };
}

/** Returns the caller's organization, with its seats for an administrator, and their invitations. */
export async function getMembership({ firestore }, { profile }) {
  const invitingOrganizations = await queryInvitingOrganizations(firestore, profile.email).get();
  return {
    organization: profile.orgId && (await describeOrganization(firestore, profile)),
    invitations: invitingOrganizations.docs
      .filter((organization) => hasOpenInvitation(organization.data(), profile.email))
      .map((organization) => ({ orgId: organization.id, name: organization.get('name') })),
  };
}
