import mapValues from 'lodash/mapValues';
import omit from 'lodash/omit';

import { createTimerGroup } from './backoff';
import { planWrites } from './merge';
import { selectBatch } from './selectBatch';

const PUSH_LOCK = 'push';

/**
 * Sends the store's queue to the server. `status.refusals` maps the id of each mutation that was
 * part of a refused batch to `{ attemptCount, isInBackoff }`, counting the attempts made alone.
 */
export function createPusher({ store, gateway, status, getNow, onError }) {
  const retryTimers = createTimerGroup();
  const stallTimers = createTimerGroup();
  let isFlushPending = false;
  let isStopped = false;
  let failureCount = 0;

  function setRefusals(mutations, refusal) {
    const entries = mutations.map(({ id }) => [id, refusal]);
    status.setState(({ refusals }) => ({
      refusals: { ...refusals, ...Object.fromEntries(entries) },
    }));
  }

  function startBackoff(mutation) {
    const attemptCount = (status.getState().refusals[mutation.id]?.attemptCount ?? 0) + 1;
    setRefusals([mutation], { attemptCount, isInBackoff: true });
    retryTimers.scheduleRetry(attemptCount, () => {
      setRefusals([mutation], { attemptCount, isInBackoff: false });
      requestFlush();
    });
  }

  /** A commit stays pending while offline. Reconnecting skips the SDK's own, longer backoff. */
  function reconnectWhileStalled(attemptCount) {
    stallTimers.scheduleRetry(attemptCount, () => {
      gateway.reconnect().catch(onError);
      reconnectWhileStalled(attemptCount + 1);
    });
  }

  async function commitWrites(writes) {
    if (writes.length === 0) return { isAccepted: true };
    reconnectWhileStalled(1);
    try {
      return await gateway.commitWrites(writes);
    } finally {
      stallTimers.cancelTimers();
    }
  }

  /** Stores the server's records for `writes`, and returns whether any write was based on an old one. */
  async function refreshServerCopies(writes) {
    const records = await Promise.all(
      writes.map(({ collection, record }) => gateway.readRecord(collection, record.id)),
    );
    const newerCopies = writes
      .map((write, index) => ({ ...write, record: records[index] }))
      .filter(({ record, serverCopy }) => record?.version > serverCopy.version);
    await store.storeServerCopies(newerCopies);
    return newerCopies.length > 0;
  }

  async function pushBatch(mutations) {
    const writes = planWrites(
      mutations.flatMap((mutation) => mutation.changes),
      { getServerCopy: store.getServerCopy, ownerId: store.ownerId, now: getNow() },
    );
    const { isAccepted } = await commitWrites(writes);
    if (isStopped) return;

    if (isAccepted) {
      const mutationIds = mutations.map((mutation) => mutation.id);
      await store.storeServerCopies(writes);
      store.removeMutations(mutationIds);
      status.setState(({ refusals }) => ({ refusals: omit(refusals, mutationIds) }));
      return;
    }

    const wasStale = await refreshServerCopies(writes);
    if (wasStale) return;
    if (mutations.length > 1) setRefusals(mutations, { attemptCount: 0, isInBackoff: false });
    else startBackoff(mutations[0]);
  }

  async function flushQueue() {
    isFlushPending = false;
    while (!isStopped) {
      const batch = selectBatch(store.getState().mutations, {
        refusals: status.getState().refusals,
        getServerCopy: store.getServerCopy,
      });
      if (batch.length === 0) return;
      await pushBatch(batch);
      failureCount = 0;
    }
  }

  function handleFlushError(error) {
    if (isStopped) return;
    onError(error);
    failureCount += 1;
    retryTimers.scheduleRetry(failureCount, requestFlush);
  }

  function requestFlush() {
    if (isFlushPending || isStopped) return;
    isFlushPending = true;
    store.runExclusive(PUSH_LOCK, flushQueue).catch(handleFlushError);
  }

  const unsubscribeFromStore = store.subscribe((state, previousState) => {
    if (state.mutations !== previousState.mutations && state.mutations.length > 0) requestFlush();
  });

  return {
    /** Ends every backoff, reads the queue from storage (a closed tab may have added to it), sends it. */
    resumePushing() {
      retryTimers.cancelTimers();
      status.setState(({ refusals }) => ({
        refusals: mapValues(refusals, (refusal) => ({ ...refusal, isInBackoff: false })),
      }));
      store.runExclusive(PUSH_LOCK, store.reloadQueue).then(requestFlush, handleFlushError);
    },

    stop() {
      isStopped = true;
      unsubscribeFromStore();
      retryTimers.stop();
      stallTimers.stop();
    },
  };
}
