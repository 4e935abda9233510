import { createStore } from 'zustand/vanilla';

import { createScopedStorage } from './storage/scopedStorage';

/** Settings that belong to the device and apply to every account on it. */
export function createPreferences({ deviceStorage, onError }) {
  const storage = createScopedStorage(deviceStorage, 'preferences');
  const state = createStore(() => ({ appearance: 'system' }));
  const applyEntries = (entries) => state.setState(Object.fromEntries(entries));
  let unsubscribeFromStorage;

  return {
    state,

    async start() {
      unsubscribeFromStorage = storage.subscribeToExternalWrites(applyEntries);
      const entries = await storage.readEntries(Object.keys(state.getState()));
      applyEntries(entries.filter(([, value]) => value !== null));
    },

    stop: () => unsubscribeFromStorage?.(),

    setPreference(name, value) {
      applyEntries([[name, value]]);
      storage.writeEntries([[name, value]]).catch(onError);
    },
  };
}
