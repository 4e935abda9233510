/**
 * Serializes writes to `storage`. Entries of a failed write stay buffered and are part of the next
 * one. `onResult` receives the error of each write, or null.
 */
export function createWriteBuffer(storage, onResult) {
  const bufferedEntries = new Map();
  let lastWrite = Promise.resolve(true);

  async function writeBufferedEntries() {
    const entries = [...bufferedEntries];
    try {
      if (entries.length > 0) await storage.writeEntries(entries);
    } catch (error) {
      onResult(error);
      return false;
    }
    for (const [key, value] of entries) {
      if (bufferedEntries.get(key) === value) bufferedEntries.delete(key);
    }
    onResult(null);
    return true;
  }

  return {
    /** Resolves to whether `entries` and all earlier entries are stored. Never rejects. */
    writeEntries(entries) {
      for (const [key, value] of entries) bufferedEntries.set(key, value);
      lastWrite = lastWrite.then(writeBufferedEntries);
      return lastWrite;
    },
  };
}
