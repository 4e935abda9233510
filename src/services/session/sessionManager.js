import { createStore } from 'zustand/vanilla';

import { createLockManager } from '../storage/lockManager';
import { selectIsFullyLoaded } from '../store/stateSelectors';

/**
 * Keeps one session open for the signed-in account. It syncs only while Firebase is authenticated
 * as that account, so one user's queue is never sent as another.
 */
export function createSessionManager({ auth, createSession, onError }) {
  const state = createStore(() => ({ isStarted: false, session: null, loadError: null }));
  const { runExclusive } = createLockManager();
  const runTransition = (task) => runExclusive('session', task);
  let unsubscribeFromAuth;

  function setLoadError(loadError) {
    onError(loadError);
    state.setState({ loadError });
  }

  function updateSync() {
    const { session } = state.getState();
    if (!session) return;
    const isAuthenticated = auth.state.getState().authenticatedUid === session.account.uid;
    if (isAuthenticated && selectIsFullyLoaded(session.store.getState())) session.startSync();
    else session.stopSync();
  }

  async function openSession(account) {
    const session = createSession(account);
    await session.loadInitialData();
    state.setState({ session });
    session.loadRemainingData().then(updateSync, setLoadError);
  }

  async function closeSession() {
    const { session } = state.getState();
    state.setState({ session: null });
    await session?.close();
  }

  async function updateSession() {
    const { account } = auth.state.getState();
    const uid = account?.isExpired ? undefined : account?.uid;
    if (uid === state.getState().session?.account.uid) return;
    await closeSession();
    if (uid) await openSession(account);
  }

  async function endSession(uid, removalOptions) {
    const { session } = state.getState();
    if (session?.account.uid !== uid) return;
    const listeners = [...session.signOutListeners];
    await closeSession();
    await auth.signOut();
    await Promise.all(listeners.map((listener) => listener().catch(onError)));
    await session.removeDeviceData(removalOptions);
  }

  function handleAuthChange() {
    updateSync();
    runTransition(updateSession).catch(setLoadError);
  }

  return {
    state,

    async start() {
      try {
        await auth.start();
        unsubscribeFromAuth = auth.state.subscribe(handleAuthChange);
        await runTransition(updateSession);
        state.setState({ isStarted: true, loadError: null });
      } catch (error) {
        setLoadError(error);
      }
    },

    async stop() {
      unsubscribeFromAuth?.();
      auth.stop();
      state.setState({ isStarted: false, loadError: null });
      await runTransition(closeSession);
    },

    /** Signs out in every tab and removes the device's copy, except what exists only here. */
    signOut: (uid) => runTransition(() => endSession(uid, { keepsUnsyncedData: true })),

    removeDeletedAccount: (uid) =>
      runTransition(() => endSession(uid, { keepsUnsyncedData: false })),
  };
}
