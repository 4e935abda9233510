/** Named mutexes for one JavaScript process, with the semantics of the Web Locks API. */
export function createLockManager() {
  const lastTasks = new Map();
  return {
    runExclusive(lockName, task) {
      const result = Promise.allSettled([lastTasks.get(lockName)]).then(() => task());
      lastTasks.set(lockName, result);
      return result;
    },
  };
}
