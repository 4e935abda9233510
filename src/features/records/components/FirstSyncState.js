import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';

import {
  useHasPullFailed,
  useIsConnected,
  useLocalState,
  useSession,
} from '../../../services/hooks';
import { EmptyState } from '../../../shared/components/EmptyState';
import { SkeletonList } from '../../../shared/components/SkeletonList';

/** The placeholder for `collection` until it is loaded and has synced once. */
export function FirstSyncState({ collection, actions = [] }) {
  const { syncEngine } = useSession();
  const isOffline = useIsConnected() === false;
  const hasPullFailed = useHasPullFailed();
  const hasSynced = useLocalState((state) => collection in state.cursors);

  if (hasSynced || !(isOffline || hasPullFailed)) return <SkeletonList />;
  if (isOffline) {
    return (
      <EmptyState
        icon={CloudOff}
        title="You’re offline"
        message="What you saved before will download when you’re back online."
        actions={actions}
      />
    );
  }
  return (
    <EmptyState
      icon={CloudAlert}
      tone="danger"
      title="Couldn’t download your data"
      message="Nothing is lost. We’ll keep trying."
      actions={[
        { label: 'Download again', icon: RefreshCw, onPress: syncEngine.reconnect },
        ...actions,
      ]}
    />
  );
}
