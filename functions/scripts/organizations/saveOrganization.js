import { z } from 'zod';

import { findOrCreateAccount } from '../../src/auth/accounts.js';
import {
  buildInvitationFields,
  getOrganizationReference,
  listOtherInvitations,
} from '../../src/organizations/organizationStore.js';
import { getProfileReference } from '../../src/profiles.js';
import { emailSchema } from '../../src/schemas.js';
import { OperatorError } from '../operatorCommand.js';

const optionsSchema = z.object({
  id: z.string().regex(/^[\w-]{1,64}$/),
  name: z.string().trim().min(1).max(120),
  type: z.enum(['clinic', 'outpatient', 'hospital', 'association']),
  seats: z.coerce.number().int().min(1).max(5000),
  admin: emailSchema,
});

export function parseOrganizationOptions(values) {
  const { data, error } = optionsSchema.safeParse(values);
  if (error) {
    throw new OperatorError(
      error.issues.map(({ path, message }) => `--${path[0]}: ${message}`).join('\n'),
    );
  }
  return data;
}

/** Creates or updates the organization `id`. A previous administrator stays on as a member. */
export async function saveOrganization(firestore, { id, name, type, seats, admin }) {
  const reference = getOrganizationReference(firestore, id);
  const adminId = await findOrCreateAccount({ firestore }, admin);

  await firestore.runTransaction(async (transaction) => {
    const [snapshot, adminProfile] = await transaction.getAll(
      reference,
      getProfileReference(firestore, adminId),
    );
    const previousAdmins = await transaction.get(
      firestore.collection('users').where('orgId', '==', id).where('role', '==', 'orgAdmin'),
    );
    const adminOrgId = adminProfile.get('orgId');
    if (adminOrgId && adminOrgId !== id) {
      throw new OperatorError(`--admin: ${admin} belongs to the organization "${adminOrgId}".`);
    }

    const organization = snapshot.data() ?? { memberIds: [], invitations: [] };
    const memberIds = [...new Set([...organization.memberIds, adminId])];
    const invitations = listOtherInvitations(organization, admin);
    const usedSeatCount = memberIds.length + invitations.length;
    if (usedSeatCount > seats) {
      throw new OperatorError(
        `--seats must be at least the ${usedSeatCount} in use, received ${seats}.`,
      );
    }

    transaction.set(reference, {
      id,
      name,
      type,
      seatLimit: seats,
      memberIds,
      ...buildInvitationFields(invitations),
    });
    previousAdmins.docs.forEach((profile) => transaction.update(profile.ref, { role: 'member' }));
    transaction.update(adminProfile.ref, { orgId: id, role: 'orgAdmin' });
  });
}
