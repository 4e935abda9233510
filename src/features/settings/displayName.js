import { useEffect } from 'react';

import { reportError } from '../../services/errorReporting';
import { useDeviceValue, useIsConnected, useProfile, useSession } from '../../services/hooks';
import { UNSENT_DISPLAY_NAME } from '../../services/store/storageLayout';

export function useDisplayName() {
  const profile = useProfile();
  return useDeviceValue(UNSENT_DISPLAY_NAME) ?? profile?.displayName ?? '';
}

export function useDisplayNameSync() {
  const { store, updateDisplayName } = useSession();
  const isConnected = useIsConnected();
  const unsentName = useDeviceValue(UNSENT_DISPLAY_NAME);

  useEffect(() => {
    async function sendDisplayName() {
      await updateDisplayName(unsentName);
      if (store.getState().deviceValues[UNSENT_DISPLAY_NAME] === unsentName) {
        store.setDeviceValue(UNSENT_DISPLAY_NAME, null);
      }
    }
    if (isConnected && unsentName !== undefined) sendDisplayName().catch(reportError);
  }, [isConnected, store, unsentName, updateDisplayName]);
}
