import { TEST_PORTS } from './backend.mjs';

// The emulator keeps the listeners of a WebChannel session that has ended, and reruns their queries
// on every later write, which slows a long run twentyfold. Each test therefore removes its own.

const channelUrls = new Set();
const targetIds = new Set();

/** Records the session and the added targets of a request, if it is on a Listen channel. */
export function trackListenRequest(requestUrl, body) {
  const { pathname, searchParams } = new URL(requestUrl);
  if (!pathname.endsWith('/Listen/channel')) return;
  for (const [, targetId] of decodeURIComponent(body ?? '').matchAll(/"targetId":(\d+)/g)) {
    targetIds.add(Number(targetId));
  }
  if (!searchParams.has('SID')) return;
  const query = new URLSearchParams({
    VER: 8,
    RID: 1,
    SID: searchParams.get('SID'),
    database: searchParams.get('database'),
  });
  channelUrls.add(`http://127.0.0.1:${TEST_PORTS.firestore}${pathname}?${query}`);
}

async function removeTargets(channelUrl) {
  const database = new URL(channelUrl).searchParams.get('database');
  // The emulator ignores unknown ids, and skips as many messages as the session has already sent:
  // at most an addition and a removal per target.
  const messages = [...targetIds, ...targetIds, ...targetIds].map((removeTarget, index) => [
    `req${index}___data__`,
    JSON.stringify({ database, removeTarget }),
  ]);
  const body = new URLSearchParams([['count', messages.length], ['ofs', 0], ...messages]);
  const response = await fetch(channelUrl, { method: 'POST', body });
  await response.text();
}

export async function removeTrackedListeners() {
  const removals = [...channelUrls].map(removeTargets);
  channelUrls.clear();
  targetIds.clear();
  await Promise.all(removals);
}
