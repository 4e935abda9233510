import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { PROJECT_ID } from '../environment.mjs';
import { createDevDependencies } from '../functions/dependencies.js';

let dependencies;

/** Returns the dependencies that a function's handler receives, connected to the emulators. */
export function getAdminClient() {
  if (!process.env.FIRESTORE_EMULATOR_HOST) {
    throw new Error('FIRESTORE_EMULATOR_HOST is not set: the emulators must be running');
  }
  if (!dependencies) {
    const app = initializeApp({ projectId: PROJECT_ID }, 'admin-client');
    dependencies = { firestore: getFirestore(app), auth: getAuth(app), ...createDevDependencies() };
  }
  return dependencies;
}
