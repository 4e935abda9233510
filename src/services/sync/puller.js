import { createTimerGroup } from './backoff';

// Server timestamps are not assigned in commit order, so each query reaches back past the cursor.
const CURSOR_OVERLAP_MS = 10 * 60_000;

/** Keeps the store's server copies of `collection` current. Returns a function that stops it. */
export function startPuller(collection, { store, gateway, onError }) {
  const retryTimers = createTimerGroup();
  let failureCount = 0;
  let cancelSubscription;

  function subscribeFromCursor() {
    let latestSyncedAt = store.getState().cursors[collection] ?? 0;
    let lastTask = Promise.resolve();
    let isCancelled = false;

    async function storeSnapshot({ records, isFromServer }) {
      // After a failed write, a later snapshot must not move the cursor past the missing records.
      if (isCancelled) return;
      await store.storeServerCopies(records.map((record) => ({ collection, record })));
      latestSyncedAt = records.reduce(
        (latest, { syncedAt }) => Math.max(latest, syncedAt),
        latestSyncedAt,
      );
      if (!isFromServer) return;

      failureCount = 0;
      const cursor = store.getState().cursors[collection];
      if (cursor === undefined || latestSyncedAt > cursor) {
        await store.storeCursor(collection, latestSyncedAt);
      }
    }

    function handleError(error) {
      if (isCancelled) return;
      cancelSubscription();
      onError(error);
      failureCount += 1;
      retryTimers.scheduleRetry(failureCount, subscribeFromCursor);
    }

    const unsubscribe = gateway.subscribeToRecords(collection, {
      syncedAfter: Math.max(latestSyncedAt - CURSOR_OVERLAP_MS, 0),
      onRecords(snapshot) {
        lastTask = lastTask.then(() => storeSnapshot(snapshot)).catch(handleError);
      },
      onError: handleError,
    });

    cancelSubscription = () => {
      isCancelled = true;
      unsubscribe();
    };
  }

  subscribeFromCursor();
  return () => {
    retryTimers.stop();
    cancelSubscription();
  };
}
