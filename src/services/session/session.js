import { randomUUID } from 'expo-crypto';
import isEqual from 'lodash/isEqual';
import { createStore } from 'zustand/vanilla';

import { COLLECTION_NAMES } from '../../domain/collections';
import { removeOutgoingFiles } from '../device/files';
import { createFirestoreGateway } from '../firebase/firestoreGateway';
import { createPhotoFiles } from '../media/photoFiles';
import { createPhotoLibrary } from '../media/photoLibrary';
import { createUserStorage } from '../storage/scopedStorage';
import { createLocalStore } from '../store/localStore';
import { removeAllEntries, removeCachedEntries } from '../store/storageLayout';
import { createSyncEngine } from '../sync/syncEngine';

const CLIENT_ID_LENGTH = 8;
const [FIRST_SCREEN_COLLECTION, ...OTHER_COLLECTIONS] = COLLECTION_NAMES;

/** The local store, sync engine and photo files of one signed-in account. */
export function createSession({
  account,
  deviceStorage,
  firestore,
  mediaClient,
  onAccountDeleted,
  onError,
}) {
  const storage = createUserStorage(deviceStorage, account.uid);
  const clientId = randomUUID().slice(0, CLIENT_ID_LENGTH);
  const store = createLocalStore({ storage, ownerId: account.uid, clientId });
  const gateway = createFirestoreGateway(firestore, account.uid);
  const syncEngine = createSyncEngine({ store, gateway, onError });
  // Null until the first connection attempt has an outcome.
  const connection = createStore(() => ({ isServerReachable: null }));
  const photoLibrary = createPhotoLibrary({
    files: createPhotoFiles(account.uid),
    client: mediaClient,
    isServerReachable: () => connection.getState().isServerReachable !== false,
  });
  const signOutListeners = new Set();
  let unsubscribeFromProfile = null;

  function handleProfile({ profile, isFromServer }) {
    connection.setState({ isServerReachable: isFromServer });
    if (!isFromServer) return;
    if (!profile || profile.deletionRequestedAt) {
      onAccountDeleted(account.uid).catch(onError);
    } else if (!isEqual(profile, store.getState().deviceValues.profile)) {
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
    store,
    syncEngine,
    connection,
    photoLibrary,
    signOutListeners,
    stopSync,
    updateDisplayName: gateway.updateDisplayName,

    /** Loads what the first screen shows. */
    async loadInitialData() {
      await store.loadMetadata();
      await store.loadCollection(FIRST_SCREEN_COLLECTION);
    },

    async loadRemainingData() {
      removeOutgoingFiles();
      await photoLibrary.refreshLocalIds();
      for (const collection of OTHER_COLLECTIONS) await store.loadCollection(collection);
    },

    startSync() {
      syncEngine.start();
      unsubscribeFromProfile ??= gateway.subscribeToProfile({ onProfile: handleProfile, onError });
    },

    /** Removes the device's copy. With `keepsUnsyncedData`, what exists only here stays. */
    async removeDeviceData({ keepsUnsyncedData }) {
      const isUploaded = (photoId) => store.getRecord('photos', photoId)?.uploadState === 'done';
      await (keepsUnsyncedData ? removeCachedEntries(storage) : removeAllEntries(storage));
      await photoLibrary.removeFiles((photoId) => !keepsUnsyncedData || isUploaded(photoId));
      removeOutgoingFiles();
    },

    async close() {
      stopSync();
      await store.close();
    },
  };
}
