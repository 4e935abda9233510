import isEqual from 'lodash/isEqual';
import { useCallback, useEffect, useState } from 'react';

import { useDeviceValue, useIsConnected, useLocalStore, useServices } from './hooks';

/**
 * Returns the last `reply` of the function `name` at once, from the device, and fetches a new one
 * whenever the app connects. `hasFailed` says that the reply may be out of date.
 */
export function useCachedFunction(name) {
  const store = useLocalStore();
  const { callFunction } = useServices();
  const isConnected = useIsConnected();
  const cacheName = `reply/${name}`;
  const reply = useDeviceValue(cacheName);
  const [error, setError] = useState(null);

  const refreshReply = useCallback(() => {
    function storeReply(newReply) {
      setError(null);
      if (!isEqual(newReply, store.getState().deviceValues[cacheName])) {
        store.setDeviceValue(cacheName, newReply);
      }
    }
    return callFunction(name).then(storeReply, setError);
  }, [cacheName, callFunction, name, store]);

  useEffect(() => {
    if (isConnected) refreshReply();
  }, [isConnected, refreshReply]);

  return { reply, refreshReply, hasFailed: error !== null || isConnected === false };
}
