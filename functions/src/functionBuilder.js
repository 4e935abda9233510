import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { HttpsError, onCall, onRequest } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';

import { readActiveProfile } from './profiles.js';
import { parseInput } from './refusal.js';

async function respondToRequest(handleRequest, response) {
  response.set({ 'Cache-Control': 'no-store', 'X-Content-Type-Options': 'nosniff' });
  try {
    await handleRequest();
  } catch (error) {
    if (!(error instanceof HttpsError)) throw error;
    response.status(error.httpErrorCode.status).json(error.details);
  }
}

/**
 * Wraps plain handlers as Cloud Functions. A handler's first argument is the dependencies:
 * `firestore`, `auth` and whatever `createDependencies` returns.
 */
export function createFunctionBuilder({ createDependencies, secrets }) {
  let dependencies;

  function getDependencies() {
    if (!dependencies) {
      const app = initializeApp();
      dependencies = { firestore: getFirestore(app), auth: getAuth(app), ...createDependencies() };
    }
    return dependencies;
  }

  return {
    /** A callable that needs no sign-in: `handler(dependencies, { input, request })`. */
    definePublicCallable: (schema, handler) =>
      onCall({ secrets }, (request) =>
        handler(getDependencies(), { input: parseInput(schema, request.data), request }),
      ),

    /** A callable for an active account: `handler(dependencies, { input, profile, request })`. */
    defineCallable: (schema, handler, options = {}) =>
      onCall({ secrets, ...options }, async (request) => {
        const profile = await readActiveProfile(getDependencies().firestore, request.auth?.uid);
        return handler(getDependencies(), {
          input: parseInput(schema, request.data),
          profile,
          request,
        });
      }),

    /** A plain HTTP function: `handler(dependencies, request, response)`. */
    defineEndpoint: (handler, options = {}) =>
      onRequest({ secrets, ...options }, (request, response) =>
        respondToRequest(() => handler(getDependencies(), request, response), response),
      ),

    /** A scheduled function: `handler(dependencies, { now })`, with `now` in epoch milliseconds. */
    defineJob: (schedule, handler) =>
      onSchedule({ secrets, schedule, timeoutSeconds: 540 }, () =>
        handler(getDependencies(), { now: Date.now() }),
      ),
  };
}
