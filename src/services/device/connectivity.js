import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';

/**
 * Tracks the device's network. `isOnline` is a hint: a connected network may have no internet.
 * `onResume` runs when the network returns or changes type, and when the app is foregrounded.
 */
export function createConnectivity({ onResume, onError }) {
  const state = createStore(() => ({ isOnline: true, networkType: null }));
  let subscriptions = [];

  function handleNetworkState({ isConnected, type }) {
    const previousState = state.getState();
    const isOnline = isConnected !== false;
    state.setState({ isOnline, networkType: type });
    const hasTypeChanged = previousState.networkType !== null && previousState.networkType !== type;
    if (isOnline && (!previousState.isOnline || hasTypeChanged)) onResume();
  }

  function refreshNetworkState() {
    getNetworkStateAsync().then(handleNetworkState, onError);
  }

  function handleAppState(appState) {
    if (appState !== 'active') return;
    refreshNetworkState();
    onResume();
  }

  return {
    state,

    start() {
      subscriptions = [
        addNetworkStateListener(handleNetworkState),
        AppState.addEventListener('change', handleAppState),
      ];
      refreshNetworkState();
    },

    stop: () => subscriptions.forEach((subscription) => subscription.remove()),
  };
}
