import Cloud from 'lucide-react-native/icons/cloud';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useStore } from 'zustand';

import { countUnsentPhotos } from '../../domain/photos';
import { formatCount } from '../../domain/text';
import { useIsConnected, useLocalState, useSession } from '../../services/hooks';

function describeSyncStatus({ pendingCount, refusedCount, isConnected }) {
  if (refusedCount > 0) {
    const subtitle = `${formatCount(refusedCount, 'change')} couldn’t be synced. We’ll keep trying.`;
    return { title: 'Sync needs attention', subtitle, icon: CloudAlert, tone: 'danger' };
  }
  if (pendingCount > 0) {
    const changes = formatCount(pendingCount, 'change is', 'changes are');
    const subtitle = isConnected
      ? `${changes} saved on this device and syncing now.`
      : `${changes} saved on this device and will sync when you’re online.`;
    return {
      title: 'Pending sync',
      subtitle,
      icon: isConnected ? CloudUpload : CloudOff,
      tone: 'warning',
    };
  }
  if (isConnected === null) {
    return {
      title: 'Connecting…',
      subtitle: 'Nothing is waiting on this device.',
      icon: Cloud,
      tone: 'neutral',
    };
  }
  return isConnected
    ? {
        title: 'All changes synced',
        subtitle: 'Nothing is waiting on this device.',
        icon: CloudCheck,
        tone: 'success',
      }
    : {
        title: 'Offline',
        subtitle: 'Your cards still work. Nothing is waiting to sync.',
        icon: CloudOff,
        tone: 'neutral',
      };
}

/** Counts the queued mutations and the photos that are not uploaded yet. */
export function usePendingCount() {
  const localIds = useStore(useSession().photoLibrary.state, (state) => state.localIds);
  return useLocalState(
    ({ mutations, records }) => mutations.length + countUnsentPhotos(records.photos, localIds),
  );
}

/** Returns a function that tells whether the server has refused a mutation. */
export function useIsRefused() {
  const refusals = useStore(useSession().syncEngine.status, (state) => state.refusals);
  return (mutation) => refusals[mutation.id]?.attemptCount > 0;
}

/** Returns `{ title, subtitle, icon, tone }` for the current state of sync. */
export function useSyncStatus() {
  const isConnected = useIsConnected();
  const mutations = useLocalState((state) => state.mutations);
  const pendingCount = usePendingCount();
  const isRefused = useIsRefused();

  return describeSyncStatus({
    pendingCount,
    refusedCount: mutations.filter(isRefused).length,
    isConnected,
  });
}
