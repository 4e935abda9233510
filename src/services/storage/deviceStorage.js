import AsyncStorage from '@react-native-async-storage/async-storage';
import partition from 'lodash/partition';

import { createLockManager } from './lockManager';

/**
 * Key-value storage for strings. An entry is a [key, value] pair; writing a null value removes the
 * key. deviceStorage.web.js implements the same interface for the portal.
 */
export function createDeviceStorage() {
  return {
    readEntries: (keys) => AsyncStorage.multiGet(keys),

    async readEntriesByPrefix(prefixes) {
      const allKeys = await AsyncStorage.getAllKeys();
      const keys = allKeys.filter((key) => prefixes.some((prefix) => key.startsWith(prefix)));
      return keys.length > 0 ? AsyncStorage.multiGet(keys) : [];
    },

    async writeEntries(entries) {
      const [removals, updates] = partition(entries, ([, value]) => value === null);
      // Updates go first: a crash in between must not remove a draft before its edit is stored.
      if (updates.length > 0) await AsyncStorage.multiSet(updates);
      if (removals.length > 0) await AsyncStorage.multiRemove(removals.map(([key]) => key));
    },

    /** A phone runs one instance of the app, so no other writer exists. */
    subscribeToExternalWrites: () => () => {},

    runExclusive: createLockManager().runExclusive,
  };
}
