// The format of a field timestamp is "<epoch milliseconds, zero-padded>-<client id>"; see docs/sync.md.
const TIME_DIGIT_COUNT = 15;

function createServerTimestamp(previousTimestamp, now) {
  const epochMs = Math.max(now, Number.parseInt(previousTimestamp ?? '0', 10) + 1);
  return `${String(epochMs).padStart(TIME_DIGIT_COUNT, '0')}-server`;
}

/** Returns `values` with the `version` and `fieldUpdatedAt` that follow those of `record`. */
export function buildServerUpdate(record, values, now) {
  const timestamps = Object.keys(values).map((field) => [
    field,
    createServerTimestamp(record.fieldUpdatedAt[field], now),
  ]);
  return {
    ...values,
    version: record.version + 1,
    fieldUpdatedAt: { ...record.fieldUpdatedAt, ...Object.fromEntries(timestamps) },
  };
}
