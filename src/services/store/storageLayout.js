// The keys of one user's storage. docs/sync.md describes the format.
export const RECORD_PREFIX = 'record/';
export const MUTATION_PREFIX = 'mutation/';
export const CURSOR_PREFIX = 'cursor/';
export const DEVICE_VALUE_PREFIX = 'device/';

/** Device values under this prefix hold unsaved text. Sign-out reports and keeps them. */
export const DRAFT_PREFIX = 'draft/';
/** The device value that holds a saved display name until the server has it. */
export const UNSENT_DISPLAY_NAME = `${DRAFT_PREFIX}displayName`;
/** Device values under this prefix hold no user text. Sign-out keeps them. */
export const PERSISTENT_PREFIX = 'persistent/';

const FORMAT_VERSION_KEY = 'formatVersion';
const FORMAT_VERSION = 1;

const PREFIXES_KEPT_AT_SIGN_OUT = [
  FORMAT_VERSION_KEY,
  MUTATION_PREFIX,
  DEVICE_VALUE_PREFIX + DRAFT_PREFIX,
  DEVICE_VALUE_PREFIX + PERSISTENT_PREFIX,
];

/** Returns the entries whose key starts with `prefix`, with that prefix removed. */
export function selectEntries(entries, prefix) {
  return entries
    .filter(([key]) => key.startsWith(prefix))
    .map(([key, value]) => [key.slice(prefix.length), value]);
}

/** Returns the entries that bring `storage` to the current format. Throws for a newer format. */
export async function planMigration(storage) {
  const formatVersion = await storage.readValue(FORMAT_VERSION_KEY);
  if (formatVersion > FORMAT_VERSION) {
    throw new Error(`formatVersion must be at most ${FORMAT_VERSION}, received ${formatVersion}`);
  }
  return formatVersion === FORMAT_VERSION ? [] : [[FORMAT_VERSION_KEY, FORMAT_VERSION]];
}

async function removeEntriesExcept(storage, keptPrefixes) {
  const entries = await storage.readEntriesByPrefix(['']);
  const removals = entries
    .filter(([key]) => !keptPrefixes.some((prefix) => key.startsWith(prefix)))
    .map(([key]) => [key, null]);
  // A cursor that outlived its records would hide them from the next sync.
  await storage.writeEntries(removals.filter(([key]) => key.startsWith(CURSOR_PREFIX)));
  await storage.writeEntries(removals);
}

/** Removes everything except what exists only on this device. */
export function removeCachedEntries(storage) {
  return removeEntriesExcept(storage, PREFIXES_KEPT_AT_SIGN_OUT);
}

export function removeAllEntries(storage) {
  return removeEntriesExcept(storage, []);
}
