import Building2 from 'lucide-react-native/icons/building-2';

import { useCachedFunction } from '../../../services/useCachedFunction';
import { Notice } from '../../../shared/components/Notice';
import { useMembershipAction } from '../useMembershipAction';

/** Shows each open invitation to the signed-in user, with Accept and Decline. */
export function InvitationNotices({ style }) {
  const { reply, refreshReply } = useCachedFunction('getMembership');
  const runAction = useMembershipAction(refreshReply);

  return reply?.invitations.map(({ orgId, name }) => (
    <Notice
      key={orgId}
      tone="admin"
      icon={Building2}
      title={`${name} has a seat for you.`}
      message="Your cards stay private either way."
      actions={[
        {
          label: 'Accept',
          onPress: () =>
            runAction({
              name: 'acceptInvitation',
              input: { orgId },
              successMessage: `You joined ${name}`,
            }),
        },
        {
          label: 'Decline',
          onPress: () =>
            runAction({
              name: 'declineInvitation',
              input: { orgId },
              successMessage: 'Invitation declined',
            }),
        },
      ]}
      style={style}
    />
  ));
}
