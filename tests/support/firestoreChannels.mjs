import { TEST_PORTS } from './backend.mjs';

// The emulator never expires a WebChannel session whose client has disconnected, and reruns its
// queries on every later write. Each test therefore terminates the sessions that it opened.

const terminationUrls = new Set();

/** Records the WebChannel session of `requestUrl`, if it has one. */
export function trackFirestoreChannel(requestUrl) {
  const { pathname, searchParams } = new URL(requestUrl);
  if (!searchParams.has('SID')) return;
  const query = new URLSearchParams({ VER: 8, SID: searchParams.get('SID'), TYPE: 'terminate' });
  terminationUrls.add(`http://127.0.0.1:${TEST_PORTS.firestore}${pathname}?${query}`);
}

export async function terminateFirestoreChannels() {
  const requests = [...terminationUrls].map(async (url) => (await fetch(url)).text());
  terminationUrls.clear();
  await Promise.all(requests);
}
