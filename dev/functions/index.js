import { onRequest } from 'firebase-functions/https';

import { createDevDependencies } from './dependencies.js';
import { createFunctions } from '../../functions/src/createFunctions.js';

export const api = createFunctions({ createDependencies: createDevDependencies });

/** Serves the disk store's signed URLs, as the media server does in production. */
export const signedMedia = onRequest((request, response) =>
  createDevDependencies().mediaStore.handleRequest(request, response),
);
