import { createAuthService } from './auth/authService';
import { createConnectivity } from './device/connectivity';
import { reportError } from './errorReporting';
import { createFirebaseClient } from './firebase/firebaseClient';
import { createFunctionCaller } from './firebase/functionCaller';
import { createMediaClient } from './media/mediaClient';
import { createPreferences } from './preferences';
import { createSession } from './session/session';
import { createSessionManager } from './session/sessionManager';
import { createDeviceStorage } from './storage/deviceStorage';

/** Builds the services that live as long as the app, from the options of `registerApp`. */
export function createServices(options) {
  const onError = reportError;
  const firebase = createFirebaseClient(options);
  const deviceStorage = createDeviceStorage();
  const preferences = createPreferences({ deviceStorage, onError });
  const auth = createAuthService({ firebaseAuth: firebase.auth, deviceStorage, onError });
  const callFunction = createFunctionCaller(firebase.functions, getFunctionUrl);
  const sessionManager = createSessionManager({
    auth,
    createSession: createAccountSession,
    onError,
  });
  const connectivity = createConnectivity({ onResume: handleResume, onError });

  /** The functions are deployed as the group "api", which prefixes their names. */
  function getFunctionUrl(name) {
    return `${options.functionsUrl}/api-${name}`;
  }

  function createAccountSession(account) {
    const mediaClient = createMediaClient({
      getIdToken: () => auth.getIdToken(account.uid),
      getFunctionUrl,
      callFunction,
    });
    return createSession({
      account,
      deviceStorage,
      firestore: firebase.firestore,
      mediaClient,
      onAccountDeleted: sessionManager.removeDeletedAccount,
      onError,
    });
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
    callFunction,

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
