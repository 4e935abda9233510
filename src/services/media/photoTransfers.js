import { Platform } from 'react-native';

import { createSerialRunner } from '../serialRunner';
import { prefetchPhotos } from './photoPrefetch';
import { uploadPendingPhotos } from './photoUploads';
import { removePurgedFiles } from './purgedPhotos';
import { subscribeToCollections } from '../store/subscribeToCollections';

/** Uploads, prefetches and removes photo files as the records and the network change. */
export function startPhotoTransfers({ session, connectivity, onError }) {
  const { store, photoLibrary: library, connection } = session;
  let isStopped = false;
  const context = {
    store,
    library,
    onError,
    isConnected: () =>
      !isStopped && connectivity.getState().isOnline && connection.getState().isServerReachable,
    isOnWifi: () => connectivity.getState().networkType === 'WIFI',
  };

  const requestUploads = createSerialRunner(() => uploadPendingPhotos(context), onError);
  const requestPrefetch = createSerialRunner(() => prefetchPhotos(context), onError);
  const requestTransfers = createSerialRunner(async () => {
    await library.refreshLocalIds();
    await removePurgedFiles(context);
    requestUploads();
    if (Platform.OS !== 'web') requestPrefetch();
  }, onError);

  const subscriptions = [
    subscribeToCollections(store, ['photos', 'appointments'], requestTransfers),
    connectivity.subscribe(requestTransfers),
    connection.subscribe(requestTransfers),
    // Retry clears a photo's failed state.
    library.state.subscribe(requestUploads),
  ];
  requestTransfers();

  return () => {
    isStopped = true;
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}
