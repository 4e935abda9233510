import difference from 'lodash/difference';
import union from 'lodash/union';

import { createTimerGroup } from './backoff';

// Server timestamps are not assigned in commit order, so each query starts this long before the cursor.
const CURSOR_OVERLAP_MS = 10 * 60_000;

/**
 * Keeps the store's server copies of `collection` current. `status.failedCollections` lists it from
 * a failure until its next server snapshot.
 */
export function startPuller(collection, { store, gateway, status, onError }) {
  const retryTimers = createTimerGroup();
  let failureCount = 0;
  let isInBackoff = false;
  let cancelSubscription;

  function setFailureCount(count) {
    if (count === failureCount) return;
    failureCount = count;
    const updateList = count > 0 ? union : difference;
    status.setState(({ failedCollections }) => ({
      failedCollections: updateList(failedCollections, [collection]),
    }));
  }

  function subscribeFromCursor() {
    isInBackoff = false;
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
      setFailureCount(0);
      const cursor = store.getState().cursors[collection];
      if (cursor === undefined || latestSyncedAt > cursor) {
        await store.storeCursor(collection, latestSyncedAt);
      }
    }

    function handleError(error) {
      if (isCancelled) return;
      cancelSubscription();
      onError(error);
      setFailureCount(failureCount + 1);
      isInBackoff = true;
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
  return {
    /** Ends a backoff. */
    resumePulling() {
      if (!isInBackoff) return;
      retryTimers.cancelTimers();
      subscribeFromCursor();
    },

    stop() {
      retryTimers.stop();
      cancelSubscription();
      setFailureCount(0);
    },
  };
}
