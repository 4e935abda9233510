import { describeSyncStatus } from './describeSyncStatus';
import { useUnsyncedItems } from './useUnsyncedItems';
import { useHasPullFailed, useIsConnected } from '../../services/hooks';

/** Returns `{ title, subtitle, icon, tone }` for the current state of sync. */
export function useSyncStatus() {
  const { failedItems, pendingItems, draftItems } = useUnsyncedItems();
  return describeSyncStatus({
    failedCount: failedItems.length,
    pendingCount: pendingItems.length,
    draftCount: draftItems.length,
    hasPullFailed: useHasPullFailed(),
    isConnected: useIsConnected(),
  });
}
