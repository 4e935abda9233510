import sortBy from 'lodash/sortBy';

import { createLockManager } from '../../../src/services/storage/lockManager';

/** Suspends the calling task of a crashed process. */
export function waitForever() {
  return new Promise(() => {});
}

export function waitForMs(durationMs) {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

/**
 * Device storage on the Map `disk`, written one key at a time. After `faults.writesUntilCrash` keys
 * the process crashes; while `faults.isDiskFull`, writes are rejected.
 */
export function createFaultyStorage(disk, faults) {
  return {
    readEntries: async (keys) => keys.map((key) => [key, disk.get(key) ?? null]),
    readEntriesByPrefix: async (prefixes) =>
      [...disk].filter(([key]) => prefixes.some((prefix) => key.startsWith(prefix))),

    async writeEntries(entries) {
      await waitForMs(1);
      if (faults.isDiskFull) throw new Error('The disk is full');
      for (const [key, value] of sortBy(entries, ([, entryValue]) => entryValue === null)) {
        faults.hasCrashed ||= faults.writesUntilCrash === 0;
        if (faults.hasCrashed) await waitForever();
        faults.writesUntilCrash -= 1;
        if (value === null) disk.delete(key);
        else disk.set(key, value);
      }
    },

    subscribeToExternalWrites: () => () => {},
    runExclusive: createLockManager().runExclusive,
  };
}
