import { z } from 'zod';

import { emailSchema, idSchema } from '../schemas.js';
import {
  acceptInvitation,
  declineInvitation,
  inviteMember,
  revokeInvitation,
} from './invitations.js';
import { getMembership, leaveOrganization, removeMember } from './membership.js';

export function createOrganizationFunctions({ defineCallable }) {
  return {
    getMembership: defineCallable(z.object({}), getMembership),
    inviteMember: defineCallable(z.object({ email: emailSchema }), inviteMember),
    revokeInvitation: defineCallable(z.object({ email: emailSchema }), revokeInvitation),
    acceptInvitation: defineCallable(z.object({ orgId: idSchema }), acceptInvitation),
    declineInvitation: defineCallable(z.object({ orgId: idSchema }), declineInvitation),
    removeMember: defineCallable(z.object({ memberId: idSchema }), removeMember),
    leaveOrganization: defineCallable(z.object({}), leaveOrganization),
  };
}
