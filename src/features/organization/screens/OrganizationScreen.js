import Building2 from 'lucide-react-native/icons/building-2';
import Lock from 'lucide-react-native/icons/lock';
import LogOut from 'lucide-react-native/icons/log-out';
import { StyleSheet } from 'react-native';

import { joinDetails } from '../../../domain/text';
import { useCachedFunction } from '../../../services/useCachedFunction';
import { Button } from '../../../shared/components/Button';
import { EmptyState } from '../../../shared/components/EmptyState';
import { ListRow } from '../../../shared/components/ListRow';
import { Notice } from '../../../shared/components/Notice';
import { ProgressBar } from '../../../shared/components/ProgressBar';
import { RowGroup } from '../../../shared/components/RowGroup';
import { PlainScreen } from '../../../shared/layout/PlainScreen';
import { ScreenScrollView } from '../../../shared/layout/ScreenScrollView';
import { spacing } from '../../../shared/theme';
import { UnloadedState } from '../../records/components/UnloadedState';
import { InvitationNotices } from '../components/InvitationNotices';
import { InviteForm } from '../components/InviteForm';
import { SeatLists } from '../components/SeatLists';
import { useMembershipAction } from '../useMembershipAction';

const TYPE_LABELS = {
  clinic: 'Surgical clinic',
  outpatient: 'Outpatient surgery',
  hospital: 'Hospital',
  association: 'Professional association',
};

function Organization({ organization: { name, type, seats }, onChange }) {
  const runAction = useMembershipAction(onChange);
  const usedSeatCount = seats && seats.members.length + seats.invitations.length;

  function leaveOrganization() {
    return runAction({
      name: 'leaveOrganization',
      confirmation: {
        title: `Leave ${name}?`,
        message: 'You give up your seat and keep every card.',
        confirmLabel: 'Leave',
      },
      successMessage: `You left ${name}`,
    });
  }

  return (
    <ScreenScrollView>
      <RowGroup>
        <ListRow
          icon={Building2}
          tone="admin"
          title={name}
          subtitle={joinDetails(
            TYPE_LABELS[type],
            seats && `${usedSeatCount} of ${seats.seatLimit} seats used`,
          )}
        >
          {seats && (
            <ProgressBar
              label="Seats used"
              tone="admin"
              value={usedSeatCount}
              maximum={seats.seatLimit}
              style={styles.seatBar}
            />
          )}
        </ListRow>
      </RowGroup>
      <Notice
        tone="admin"
        icon={Lock}
        message="Cards, photos and notes are private to each member. Administrators can’t see them."
      />
      {seats ? (
        <>
          <InviteForm onInvited={onChange} />
          <SeatLists seats={seats} runAction={runAction} />
        </>
      ) : (
        <Button
          label="Leave organization"
          icon={LogOut}
          variant="tinted"
          tone="danger"
          onPress={leaveOrganization}
        />
      )}
    </ScreenScrollView>
  );
}

export function OrganizationScreen() {
  const { reply, hasFailed, refreshReply } = useCachedFunction('getMembership');

  return (
    <PlainScreen title="Organization">
      <InvitationNotices style={styles.invitation} />
      {!reply && <UnloadedState hasFailed={hasFailed} onRetry={refreshReply} />}
      {reply?.organization && (
        <Organization organization={reply.organization} onChange={refreshReply} />
      )}
      {reply?.organization === null && (
        <EmptyState
          icon={Building2}
          tone="admin"
          title="You’re not in an organization"
          message="If your hospital or association has Scrubfolio seats, its administrator can invite your e-mail address."
        />
      )}
    </PlainScreen>
  );
}

const styles = StyleSheet.create({
  seatBar: { marginTop: spacing.sm },
  invitation: { margin: spacing.lg, marginBottom: 0 },
});
