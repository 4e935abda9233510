import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';

import { getFunctionsUrl, PROJECT_ID } from './environment.mjs';

/** Returns the options that point `registerApp` at the emulators on `hostname`. */
export function createEmulatorOptions(hostname, ports) {
  return {
    firebaseConfig: { apiKey: 'demo-api-key', projectId: PROJECT_ID },
    functionsUrl: getFunctionsUrl(hostname, ports),
    connectEmulators({ auth, firestore }) {
      connectAuthEmulator(auth, `http://${hostname}:${ports.auth}`, { disableWarnings: true });
      connectFirestoreEmulator(firestore, hostname, ports.firestore);
    },
  };
}
