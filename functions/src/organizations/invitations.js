import { Timestamp } from 'firebase-admin/firestore';

import { DAY_MS } from '../durations.js';
import { getProfileReference } from '../profiles.js';
import { checkRateLimit } from '../rateLimit.js';
import { createRefusal } from '../refusal.js';
import { sendMail } from '../sendMail.js';
import {
  buildInvitationFields,
  getAdministeredReference,
  getOrganizationReference,
  hasOpenInvitation,
  listOtherInvitations,
} from './organizationStore.js';

const INVITATION_LIFETIME_DAYS = 14;
const INVITATIONS_PER_ADDRESS = { name: 'invitationsPerAddress', maxCount: 5, windowMs: DAY_MS };

function buildMessage(email, organization, { portalUrl }) {
  return {
    to: email,
    subject: `Join ${organization.name} on Scrubfolio`,
    text: [
      `${organization.name} has a Scrubfolio seat for you.`,
      `Sign in with this address in the app or at ${new URL('/organization', portalUrl)} to accept or decline. The invitation expires in ${INVITATION_LIFETIME_DAYS} days.`,
      'Your cards, photos and notes stay private either way.',
    ].join('\n\n'),
  };
}

/** Invites `input.email`, or renews and resends that address's open invitation. */
export async function inviteMember(
  { firestore, mailTransport, settings },
  { input: { email }, profile },
) {
  const reference = getAdministeredReference(firestore, profile);
  const members = await firestore
    .collection('users')
    .where('email', '==', email)
    .where('orgId', '==', reference.id)
    .get();
  if (!members.empty) throw createRefusal('already-exists', 'already-a-member');

  const organization = await firestore.runTransaction(async (transaction) => {
    const data = (await transaction.get(reference)).data();
    const otherInvitations = listOtherInvitations(data, email);
    if (data.memberIds.length + otherInvitations.length >= data.seatLimit) {
      throw Object.assign(createRefusal('resource-exhausted', 'seat-limit-reached'), {
        message: 'Seat limit reached',
      });
    }
    const countInvitation = await checkRateLimit(
      { firestore, transaction },
      INVITATIONS_PER_ADDRESS,
      `${reference.id}:${email}`,
    );
    countInvitation();
    const expiresAt = Timestamp.fromMillis(Date.now() + INVITATION_LIFETIME_DAYS * DAY_MS);
    transaction.update(
      reference,
      buildInvitationFields([...otherInvitations, { email, expiresAt }]),
    );
    return data;
  });

  await sendMail(mailTransport, buildMessage(email, organization, settings));
  return {};
}

export function removeInvitation(reference, email) {
  return reference.firestore.runTransaction(async (transaction) => {
    const organization = (await transaction.get(reference)).data();
    if (organization?.invitedEmails.includes(email)) {
      transaction.update(
        reference,
        buildInvitationFields(listOtherInvitations(organization, email)),
      );
    }
    return {};
  });
}

export function revokeInvitation({ firestore }, { input, profile }) {
  return removeInvitation(getAdministeredReference(firestore, profile), input.email);
}

export function declineInvitation({ firestore }, { input, profile }) {
  return removeInvitation(getOrganizationReference(firestore, input.orgId), profile.email);
}

export function acceptInvitation({ firestore }, { input: { orgId }, profile: { id: uid, email } }) {
  const references = [
    getOrganizationReference(firestore, orgId),
    getProfileReference(firestore, uid),
  ];

  return firestore.runTransaction(async (transaction) => {
    const [organizationSnapshot, profileSnapshot] = await transaction.getAll(...references);
    const organization = organizationSnapshot.data();
    if (!organization || !hasOpenInvitation(organization, email)) {
      throw createRefusal('not-found', 'invitation-not-found');
    }
    if (profileSnapshot.get('orgId')) {
      throw createRefusal('failed-precondition', 'already-in-an-organization');
    }

    transaction.update(organizationSnapshot.ref, {
      ...buildInvitationFields(listOtherInvitations(organization, email)),
      memberIds: [...organization.memberIds, uid],
    });
    transaction.update(profileSnapshot.ref, { orgId });
    return {};
  });
}
