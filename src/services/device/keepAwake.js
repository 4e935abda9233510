import { activateKeepAwakeAsync, deactivateKeepAwake, isAvailableAsync } from 'expo-keep-awake';
import uniqueId from 'lodash/uniqueId';
import { AppState } from 'react-native';

import { reportError } from '../errorReporting';

/** Resolves to whether the lock was granted. Browsers refuse it in battery saver and hidden tabs. */
async function requestWakeLock(tag) {
  if (!(await isAvailableAsync())) return false;
  try {
    await activateKeepAwakeAsync(tag);
    return true;
  } catch (error) {
    if (error.name !== 'NotAllowedError') reportError(error);
    return false;
  }
}

/** Keeps the screen on until the returned function is called. */
export function acquireWakeLock() {
  const tag = uniqueId('wakeLock');
  let lastRequest = requestWakeLock(tag);

  // A browser releases the lock when its tab is hidden and does not reacquire it.
  const subscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') lastRequest = requestWakeLock(tag);
  });

  return () => {
    subscription.remove();
    lastRequest.then((isGranted) => isGranted && deactivateKeepAwake(tag)).catch(reportError);
  };
}
