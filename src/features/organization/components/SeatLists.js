import sortBy from 'lodash/sortBy';
import Mail from 'lucide-react-native/icons/mail';

import { getProfileInitials } from '../../../domain/profile';
import { formatDate } from '../../../services/dateFormat';
import { Avatar } from '../../../shared/components/Avatar';
import { Badge } from '../../../shared/components/Badge';
import { Button } from '../../../shared/components/Button';
import { ListRow } from '../../../shared/components/ListRow';
import { RowGroup } from '../../../shared/components/RowGroup';
import { SectionHeader } from '../../../shared/components/SectionHeader';
import { TextButtonRow } from '../../../shared/components/TextButtonRow';

function MemberRow({ member, runAction }) {
  const name = member.displayName || member.email;

  function removeMember() {
    return runAction({
      name: 'removeMember',
      input: { memberId: member.id },
      confirmation: {
        title: `Remove ${name}?`,
        message: 'Their seat becomes free. They keep every card.',
        confirmLabel: 'Remove member',
      },
      successMessage: 'Member removed',
    });
  }

  return (
    <ListRow
      leading={<Avatar initials={getProfileInitials(member)} size={40} tone="admin" />}
      title={name}
      subtitle={member.displayName && member.email}
      trailing={
        member.role === 'orgAdmin' ? (
          <Badge label="Admin" tone="admin" />
        ) : (
          <Button
            variant="text"
            tone="danger"
            label="Remove"
            aria-label={`Remove ${name}`}
            onPress={removeMember}
          />
        )
      }
    />
  );
}

function InvitationRow({ invitation: { email, expiresAt }, runAction }) {
  const actions = [
    {
      label: 'Resend',
      onPress: () =>
        runAction({
          name: 'inviteMember',
          input: { email },
          successMessage: 'Invitation sent again',
        }),
    },
    {
      label: 'Revoke',
      tone: 'danger',
      onPress: () =>
        runAction({
          name: 'revokeInvitation',
          input: { email },
          successMessage: 'Invitation revoked',
        }),
    },
  ];
  return (
    <ListRow
      icon={Mail}
      tone="admin"
      title={email}
      subtitle={`Holds a seat until ${formatDate(expiresAt)}`}
    >
      <TextButtonRow tone="admin" actions={actions} />
    </ListRow>
  );
}

export function SeatLists({ seats: { members, invitations }, runAction }) {
  return (
    <>
      <SectionHeader title={`Members · ${members.length}`} />
      <RowGroup>
        {sortBy(members, 'email').map((member) => (
          <MemberRow key={member.id} member={member} runAction={runAction} />
        ))}
      </RowGroup>
      {invitations.length > 0 && (
        <>
          <SectionHeader title={`Open invitations · ${invitations.length}`} />
          <RowGroup>
            {invitations.map((invitation) => (
              <InvitationRow key={invitation.email} invitation={invitation} runAction={runAction} />
            ))}
          </RowGroup>
        </>
      )}
    </>
  );
}
