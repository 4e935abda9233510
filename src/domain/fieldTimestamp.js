// A field timestamp is "<zero-padded epoch milliseconds>-<clientId>". Comparing two as strings
// orders them by time, with the client id as the tie-breaker.
const TIME_DIGIT_COUNT = 15;

export function getEpochMs(fieldTimestamp) {
  return Number(fieldTimestamp.slice(0, TIME_DIGIT_COUNT));
}

/**
 * Returns a timestamp at `now`, or just after the latest of `knownTimestamps`, so that a client
 * with a slow clock still overwrites a value that it has seen.
 */
export function createFieldTimestamp(now, clientId, knownTimestamps = []) {
  const epochMs = knownTimestamps
    .filter(Boolean)
    .reduce((latest, timestamp) => Math.max(latest, getEpochMs(timestamp) + 1), now);
  return `${String(epochMs).padStart(TIME_DIGIT_COUNT, '0')}-${clientId}`;
}
