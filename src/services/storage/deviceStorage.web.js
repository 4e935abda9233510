import { createStore, getMany, promisifyRequest } from 'idb-keyval';
import zip from 'lodash/zip';

const DATABASE_NAME = 'scrubfolio';

/** The portal's storage: IndexedDB, shared by every tab of the browser. */
export function createDeviceStorage() {
  const runTransaction = createStore(DATABASE_NAME, 'entries');
  const channel = new BroadcastChannel(DATABASE_NAME);

  function readKeyRange(prefix) {
    const range = IDBKeyRange.bound(prefix, `${prefix}\uffff`);
    return runTransaction('readonly', async (objectStore) => {
      const requests = [objectStore.getAllKeys(range), objectStore.getAll(range)];
      return zip(...(await Promise.all(requests.map(promisifyRequest))));
    });
  }

  return {
    readEntries: async (keys) => zip(keys, await getMany(keys, runTransaction)),

    readEntriesByPrefix: async (prefixes) => (await Promise.all(prefixes.map(readKeyRange))).flat(),

    async writeEntries(entries) {
      await runTransaction('readwrite', (objectStore) => {
        for (const [key, value] of entries) {
          if (value === null) objectStore.delete(key);
          else objectStore.put(value, key);
        }
        return promisifyRequest(objectStore.transaction);
      });
      channel.postMessage(entries);
    },

    /** Calls `onWrite` with the entries that another tab has written. */
    subscribeToExternalWrites(onWrite) {
      const handleMessage = (event) => onWrite(event.data);
      channel.addEventListener('message', handleMessage);
      return () => channel.removeEventListener('message', handleMessage);
    },

    /** Asks the browser not to evict this site's data when space runs short. */
    requestPersistence: () => navigator.storage.persist(),

    runExclusive: (lockName, task) => navigator.locks.request(lockName, task),
  };
}
