import { createAuthService } from './auth/authService';
import { createConnectivity } from './device/connectivity';
import { reportError } from './errorReporting';
import { createFirebaseClient } from './firebase/firebaseClient';
import { createFunctionCaller } from './firebase/functionCaller';
import { createPreferences } from './preferences';
import { createSessionManager } from './session/sessionManager';
import { createDeviceStorage } from './storage/deviceStorage';

/** Builds the services that live as long as the app, from the options of `registerApp`. */
export function createServices(options) {
  const onError = reportError;
  const firebase = createFirebaseClient(options);
  const deviceStorage = createDeviceStorage();
  const preferences = createPreferences({ deviceStorage, onError });
  const auth = createAuthService({ firebaseAuth: firebase.auth, deviceStorage, onError });
  const sessionManager = createSessionManager({
    auth,
    deviceStorage,
    firestore: firebase.firestore,
    onError,
  });
  const connectivity = createConnectivity({ onResume: handleResume, onError });

  /** The functions are deployed as the group "api", which prefixes their names. */
  function getFunctionUrl(name) {
    return `${options.functionsUrl}/api-${name}`;
  }

  function handleResume() {
    sessionManager.state.getState().session?.syncEngine.reconnect();
    auth.verifySignIn().catch(onError);
  }

  return {
    auth,
    connectivity,
    preferences,
    sessionManager,
    getFunctionUrl,
    callFunction: createFunctionCaller(firebase.functions, getFunctionUrl),

    async start() {
      connectivity.start();
      await Promise.all([preferences.start().catch(onError), sessionManager.start()]);
    },

    async stop() {
      connectivity.stop();
      preferences.stop();
      await sessionManager.stop();
    },
  };
}
