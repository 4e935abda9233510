import { waitForever, waitForMs } from './faultyStorage';

const LATENCY_MS = 10;

/**
 * Connects one client process to `server` through a network with latency. Messages wait while
 * `faults.isOffline`, and `faults.losesNextAcknowledgement` makes the next commit run twice, as
 * the SDK does when a stream closes before the reply.
 */
export function createFaultyGateway(server, faults) {
  async function transmitMessage() {
    do {
      await waitForMs(faults.isOffline ? LATENCY_MS * 10 : LATENCY_MS);
      if (faults.hasCrashed) await waitForever();
    } while (faults.isOffline);
  }

  async function callServer(operation) {
    await transmitMessage();
    const result = await operation();
    await transmitMessage();
    return result;
  }

  return {
    async commitWrites(writes) {
      if (faults.losesNextAcknowledgement) {
        faults.losesNextAcknowledgement = false;
        await callServer(() => server.commitWrites(writes));
      }
      return callServer(() =>
        faults.isRefused ? { isAccepted: false } : server.commitWrites(writes),
      );
    },

    readRecord: (collection, recordId) => callServer(() => server.readRecord(collection, recordId)),

    subscribeToRecords(collection, { onRecords, ...options }) {
      let lastDelivery = Promise.resolve();
      return server.subscribeToRecords(collection, {
        ...options,
        onRecords(snapshot) {
          lastDelivery = lastDelivery.then(transmitMessage).then(() => onRecords(snapshot));
        },
      });
    },

    reconnect: async () => {},
  };
}
