/** Restricts `storage` to the keys under `scope` and stores values as JSON. */
export function createScopedStorage(storage, scope) {
  const scopePrefix = `${scope}/`;
  const addScope = (key) => scopePrefix + key;
  const encodeEntry = ([key, value]) => [
    addScope(key),
    value === null ? null : JSON.stringify(value),
  ];
  const decodeEntry = ([key, json]) => [
    key.slice(scopePrefix.length),
    json ? JSON.parse(json) : null,
  ];

  async function readEntries(keys) {
    return (await storage.readEntries(keys.map(addScope))).map(decodeEntry);
  }

  return {
    readEntries,
    async readValue(key) {
      const [[, value]] = await readEntries([key]);
      return value;
    },
    readEntriesByPrefix: async (prefixes) =>
      (await storage.readEntriesByPrefix(prefixes.map(addScope))).map(decodeEntry),
    writeEntries: (entries) => storage.writeEntries(entries.map(encodeEntry)),
    subscribeToExternalWrites: (onWrite) =>
      storage.subscribeToExternalWrites((entries) => {
        const scopedEntries = entries.filter(([key]) => key.startsWith(scopePrefix));
        if (scopedEntries.length > 0) onWrite(scopedEntries.map(decodeEntry));
      }),
    runExclusive: (lockName, task) => storage.runExclusive(addScope(lockName), task),
  };
}

export function createUserStorage(storage, uid) {
  return createScopedStorage(storage, `users/${uid}`);
}
