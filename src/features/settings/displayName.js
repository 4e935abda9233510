import { useEffect } from 'react';

import { reportError } from '../../services/errorReporting';
import { useDeviceValue, useIsConnected, useProfile, useSession } from '../../services/hooks';
import { DRAFT_PREFIX } from '../../services/store/storageLayout';

/** The device value that holds a new display name until the server has it. */
export const UNSENT_DISPLAY_NAME = `${DRAFT_PREFIX}displayName`;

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
