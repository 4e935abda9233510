import { createStore } from 'zustand/vanilla';

import { startPuller } from './puller';
import { createPusher } from './pusher';
import { COLLECTION_NAMES } from '../../domain/collections';

/**
 * Moves changes between a fully loaded local `store` and the server behind `gateway`.
 * docs/sync.md describes the protocol.
 */
export function createSyncEngine({ store, gateway, onError, getNow = Date.now }) {
  const status = createStore(() => ({ refusals: {}, failedCollections: [] }));
  let pusher = null;
  let pullers = [];

  return {
    status,

    start() {
      if (pusher) return;
      pusher = createPusher({ store, gateway, status, getNow, onError });
      pusher.resumePushing();
      pullers = COLLECTION_NAMES.map((collection) =>
        startPuller(collection, { store, gateway, status, onError }),
      );
    },

    /** Call this when connectivity may have returned. */
    reconnect() {
      if (!pusher) return;
      gateway.reconnect().catch(onError);
      pusher.resumePushing();
      pullers.forEach((puller) => puller.resumePulling());
    },

    stop() {
      pusher?.stop();
      pullers.forEach((puller) => puller.stop());
      pusher = null;
      pullers = [];
    },
  };
}
