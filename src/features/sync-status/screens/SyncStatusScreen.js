import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import User from 'lucide-react-native/icons/user';
import { StyleSheet } from 'react-native';

import { useHasPullFailed, useSession } from '../../../services/hooks';
import { EmptyState } from '../../../shared/components/EmptyState';
import { GroupedList } from '../../../shared/components/GroupedList';
import { ListRow } from '../../../shared/components/ListRow';
import { Notice } from '../../../shared/components/Notice';
import { PlainScreen } from '../../../shared/layout/PlainScreen';
import { spacing } from '../../../shared/theme';
import { DraftRow } from '../components/DraftRow';
import { MutationRow } from '../components/MutationRow';
import { UnsentPhotoRow } from '../components/UnsentPhotoRow';
import { useSyncStatus } from '../useSyncStatus';
import { useUnsyncedItems } from '../useUnsyncedItems';

const ROW_RENDERERS = {
  mutation: ({ mutation, hasFailed }) => <MutationRow mutation={mutation} isRefused={hasFailed} />,
  photo: ({ photo, hasFailed }) => <UnsentPhotoRow photo={photo} hasFailed={hasFailed} />,
  displayName: () => <ListRow icon={User} title="Your name" subtitle="Changed" />,
  draft: ({ id }) => <DraftRow draftName={id} />,
};

export function SyncStatusScreen() {
  const { syncEngine } = useSession();
  const { title, subtitle, icon, tone } = useSyncStatus();
  const { failedItems, pendingItems, draftItems } = useUnsyncedItems();
  const canSync = useHasPullFailed() || failedItems.length + pendingItems.length > 0;
  const syncAction = { label: 'Sync now', icon: RefreshCw, onPress: syncEngine.reconnect };
  const groups = [
    { key: 'failed', title: 'Couldn’t be synced', items: failedItems },
    { key: 'pending', title: 'Waiting', items: pendingItems },
    { key: 'drafts', title: 'Unsaved drafts', items: draftItems },
  ].filter((group) => group.items.length > 0);

  return (
    <PlainScreen title="Sync" footerActions={canSync ? [syncAction] : []}>
      {groups.length === 0 ? (
        <EmptyState icon={icon} tone={tone} title={title} message={subtitle} />
      ) : (
        <>
          <Notice icon={icon} tone={tone} message={subtitle} style={styles.notice} />
          <GroupedList groups={groups} renderItem={(item) => ROW_RENDERERS[item.type](item)} />
        </>
      )}
    </PlainScreen>
  );
}

const styles = StyleSheet.create({
  notice: { margin: spacing.lg, marginBottom: 0 },
});
