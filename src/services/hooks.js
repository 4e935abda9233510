import { createContext, useContext, useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import { selectIsCollectionComplete, selectIsCollectionLoaded } from './store/stateSelectors';

export const ServicesContext = createContext(null);
export const SessionContext = createContext(null);
export const SubscribeContext = createContext(null);

export function useServices() {
  return useContext(ServicesContext);
}

export function useIsOnline() {
  return useStore(useServices().connectivity.state, (state) => state.isOnline);
}

/** Returns the signed-in account's session, or null on the sign-in screens. */
export function useSession() {
  return useContext(SessionContext);
}

/** Returns whether Firestore is reachable, or null while the first attempt is under way. */
export function useIsConnected() {
  const isServerReachable = useStore(useSession().connection, (state) => state.isServerReachable);
  return useIsOnline() && isServerReachable;
}

/** Returns whether the latest attempt to pull any collection failed. */
export function useHasPullFailed() {
  return useStore(useSession().syncEngine.status, (state) => state.failedCollections.length > 0);
}

export function useLocalStore() {
  return useSession().store;
}

export function useSubscribe() {
  const store = useLocalStore();
  return useContext(SubscribeContext) ?? store.subscribe;
}

/** Subscribes to a part of the local store. `selector` must return a stable value. */
export function useLocalState(selector) {
  const { getState } = useLocalStore();
  return useSyncExternalStore(useSubscribe(), () => selector(getState()));
}

/** Returns a Map from id to record, deleted records included. */
export function useCollection(collection) {
  return useLocalState((state) => state.records[collection]);
}

export function useRecord(collection, recordId) {
  return useLocalState((state) => state.records[collection].get(recordId));
}

export function useIsCollectionLoaded(collection) {
  return useLocalState((state) => selectIsCollectionLoaded(state, collection));
}

export function useIsCollectionComplete(collection) {
  return useLocalState((state) => selectIsCollectionComplete(state, collection));
}

export function useDeviceValue(name) {
  return useLocalState((state) => state.deviceValues[name]);
}

/** Returns the last known `users` document, or undefined before the first sync. */
export function useProfile() {
  return useDeviceValue('profile');
}

/** Runs `onSignOut` when the user signs out, before the device's copy is removed. */
export function useSignOutListener(onSignOut) {
  const { signOutListeners } = useSession();
  const handleSignOut = useEffectEvent(onSignOut);

  useEffect(() => {
    const listener = async (event) => handleSignOut(event);
    signOutListeners.add(listener);
    return () => signOutListeners.delete(listener);
  }, [signOutListeners]);
}
