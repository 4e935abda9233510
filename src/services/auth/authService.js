import { onAuthStateChanged, signInWithCustomToken, signOut } from 'firebase/auth';
import { createStore } from 'zustand/vanilla';

import { createScopedStorage } from '../storage/scopedStorage';

const ACCOUNT_KEY = 'account';
const EXPIRY_CODES = [
  'auth/invalid-refresh-token',
  'auth/invalid-user-token',
  'auth/user-disabled',
  'auth/user-not-found',
  'auth/user-token-expired',
];

/**
 * Tracks who is signed in. `account`, `{ uid, email, hasPasskey, isExpired }`, comes from device
 * storage, so launch never waits for Firebase Auth.
 * `authenticatedUid` is the user that Firebase has confirmed.
 */
export function createAuthService({ firebaseAuth, deviceStorage, onError }) {
  const storage = createScopedStorage(deviceStorage, 'auth');
  const state = createStore(() => ({ account: null, authenticatedUid: null }));
  let subscriptions = [];

  async function storeAccount(account) {
    state.setState({ account });
    await storage.writeEntries([[ACCOUNT_KEY, account]]);
  }

  function handleUserChange(user) {
    state.setState({ authenticatedUid: user?.uid ?? null });
    const { account } = state.getState();
    if (!user && account && !account.isExpired) {
      storeAccount({ ...account, isExpired: true }).catch(onError);
    }
  }

  return {
    state,

    async start() {
      state.setState({ account: await storage.readValue(ACCOUNT_KEY) });
      subscriptions = [
        storage.subscribeToExternalWrites(([[, account]]) => state.setState({ account })),
        onAuthStateChanged(firebaseAuth, handleUserChange),
      ];
    },

    stop: () => subscriptions.forEach((unsubscribe) => unsubscribe()),

    /** Completes a sign-in with the reply of the function that verified a code or a passkey. */
    async signIn({ token, email, hasPasskey = false }) {
      const { user } = await signInWithCustomToken(firebaseAuth, token);
      await storeAccount({ uid: user.uid, email, hasPasskey, isExpired: false });
      deviceStorage.requestPersistence().catch(onError);
    },

    async signOut() {
      await storeAccount(null);
      await signOut(firebaseAuth);
    },

    /** Asks the server whether the sign-in is still valid. A network failure changes nothing. */
    async verifySignIn() {
      try {
        await firebaseAuth.currentUser?.reload();
      } catch (error) {
        if (EXPIRY_CODES.includes(error.code)) await signOut(firebaseAuth);
        else if (error.code !== 'auth/network-request-failed') throw error;
      }
    },

    /** Resolves to the ID token of user `uid`. Rejects if Firebase has another user, or none. */
    async getIdToken(uid) {
      await firebaseAuth.authStateReady();
      if (firebaseAuth.currentUser?.uid !== uid) throw new Error(`uid ${uid} is not signed in`);
      return firebaseAuth.currentUser.getIdToken();
    },
  };
}
