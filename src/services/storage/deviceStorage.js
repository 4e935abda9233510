import AsyncStorage from '@react-native-async-storage/async-storage';
import chunk from 'lodash/chunk';
import partition from 'lodash/partition';

import { createLockManager } from './lockManager';

// multiGet takes time quadratic in its key count, and merges concurrent calls into one.
const KEYS_PER_READ = 500;

async function readEntries(keys) {
  const entries = [];
  for (const chunkKeys of chunk(keys, KEYS_PER_READ)) {
    entries.push(...(await AsyncStorage.multiGet(chunkKeys)));
  }
  return entries;
}

/**
 * Key-value storage for strings. An entry is a [key, value] pair; writing a null value removes the
 * key. deviceStorage.web.js implements the same interface for the portal.
 */
export function createDeviceStorage() {
  return {
    readEntries,

    async readEntriesByPrefix(prefixes) {
      const allKeys = await AsyncStorage.getAllKeys();
      const keys = allKeys.filter((key) => prefixes.some((prefix) => key.startsWith(prefix)));
      return readEntries(keys);
    },

    async writeEntries(entries) {
      const [removals, updates] = partition(entries, ([, value]) => value === null);
      // Updates go first: a crash in between must not remove a draft before its edit is stored.
      if (updates.length > 0) await AsyncStorage.multiSet(updates);
      if (removals.length > 0) await AsyncStorage.multiRemove(removals.map(([key]) => key));
    },

    /** A phone runs one instance of the app, so no other writer exists. */
    subscribeToExternalWrites: () => () => {},

    /** A phone never evicts an app's storage. */
    requestPersistence: async () => true,

    runExclusive: createLockManager().runExclusive,
  };
}
