export { createAccount, createEmail, deleteCreatedRecords } from '../accounts.mjs';
export { readSignInCode } from '../inbox.mjs';
export { createOrganization } from '../organizations.mjs';
export { sendBeaconToFirestore, startNetworkProxy } from './networkProxy.mjs';

export const fetchGlobals = { fetch, Headers, Request, Response, AbortController };
