export { createAccount, createEmail, deleteCreatedRecords } from '../accounts.mjs';
export { removeTrackedListeners, trackListenRequest } from '../firestoreListeners.mjs';
export { readSignInCode } from '../inbox.mjs';
export { createOrganization } from '../organizations.mjs';
export { startNetworkProxy } from './networkProxy.mjs';

export const fetchGlobals = { fetch, Headers, Request, Response, AbortController };
