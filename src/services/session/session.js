import { randomUUID } from 'expo-crypto';
import isEqual from 'lodash/isEqual';
import { createStore } from 'zustand/vanilla';

import { COLLECTION_NAMES } from '../../domain/collections';
import { createFirestoreGateway } from '../firebase/firestoreGateway';
import { createUserStorage } from '../storage/scopedStorage';
import { createLocalStore } from '../store/localStore';
import { createSyncEngine } from '../sync/syncEngine';

const CLIENT_ID_LENGTH = 8;
const [FIRST_SCREEN_COLLECTION, ...OTHER_COLLECTIONS] = COLLECTION_NAMES;

/** The local store and sync engine of one signed-in account. */
export function createSession({ account, deviceStorage, firestore, onError }) {
  const storage = createUserStorage(deviceStorage, account.uid);
  const clientId = randomUUID().slice(0, CLIENT_ID_LENGTH);
  const store = createLocalStore({ storage, ownerId: account.uid, clientId });
  const gateway = createFirestoreGateway(firestore, account.uid);
  const syncEngine = createSyncEngine({ store, gateway, onError });
  const connection = createStore(() => ({ isServerReachable: false }));
  const signOutListeners = new Set();
  let unsubscribeFromProfile = null;

  function handleProfile({ profile, isFromServer }) {
    connection.setState({ isServerReachable: isFromServer });
    if (isFromServer && !isEqual(profile, store.getState().deviceValues.profile)) {
      store.setDeviceValue('profile', profile);
    }
  }

  function stopSync() {
    syncEngine.stop();
    unsubscribeFromProfile?.();
    unsubscribeFromProfile = null;
  }

  return {
    account,
    storage,
    store,
    syncEngine,
    connection,
    signOutListeners,
    stopSync,

    /** Loads what the first screen shows. */
    async loadInitialData() {
      await store.loadMetadata();
      await store.loadCollection(FIRST_SCREEN_COLLECTION);
    },

    async loadRemainingData() {
      for (const collection of OTHER_COLLECTIONS) await store.loadCollection(collection);
    },

    startSync() {
      syncEngine.start();
      unsubscribeFromProfile ??= gateway.subscribeToProfile({ onProfile: handleProfile, onError });
    },

    async close() {
      stopSync();
      await store.close();
    },
  };
}
