import { requireOptionalNativeModule } from 'expo';
import { Platform } from 'react-native';

// A browser's DOMException name, an Android message or an iOS error code.
const CANCELLATION_PATTERN = /NotAllowedError|AbortError|User_?Cancelled/i;

export const PASSKEY_NAME = Platform.select({
  ios: 'iPhone',
  android: 'Android phone',
  web: 'Web browser',
});

class PasskeyError extends Error {
  reason = 'passkey-failed';
}

/** Importing the library throws where its native module is missing, as in Expo Go. */
function loadLibrary() {
  const hasModule =
    Platform.OS === 'web' || requireOptionalNativeModule('ReactNativePasskeys') !== null;
  return hasModule ? require('react-native-passkeys') : null;
}

export function arePasskeysSupported() {
  return loadLibrary()?.isSupported() ?? false;
}

/** Resolves to the credential as plain JSON, or to null if the user cancels. */
async function runCeremony(methodName, options) {
  try {
    // The credential has methods, which a callable function's payload cannot hold.
    return JSON.parse(JSON.stringify(await loadLibrary()[methodName](options)));
  } catch (error) {
    if (CANCELLATION_PATTERN.test(`${error.name} ${error.code} ${error.message}`)) return null;
    throw new PasskeyError(`The passkey ${methodName} call failed`, { cause: error });
  }
}

export const createPasskey = (options) => runCeremony('create', options);
export const getPasskey = (options) => runCeremony('get', options);
