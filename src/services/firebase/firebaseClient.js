import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';

import { authPersistence } from './authPersistence';

/** Initializes the Firebase SDKs. `connectEmulators`, if given, runs before their first request. */
export function createFirebaseClient({ firebaseConfig, connectEmulators }) {
  const app = initializeApp(firebaseConfig);
  const auth = initializeAuth(app, { persistence: authPersistence });
  const firestore = getFirestore(app);
  connectEmulators?.({ auth, firestore });
  return { app, auth, firestore, functions: getFunctions(app) };
}
