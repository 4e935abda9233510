import { serverTimestamp, Timestamp } from 'firebase/firestore';
import mapValues from 'lodash/mapValues';
import pickBy from 'lodash/pickBy';

// Records hold times as epoch milliseconds. Documents hold them as Firestore timestamps, in the
// top-level fields whose names end in "At".

export function decodeDocument(data) {
  return mapValues(data, (value) =>
    value instanceof Timestamp ? Math.floor(value.toMillis()) : value,
  );
}

function encodeValue(value, property) {
  return property.endsWith('At') && typeof value === 'number' ? Timestamp.fromMillis(value) : value;
}

/** Returns the document fields to write: all for a new record, otherwise the changed ones. */
export function encodeWrite({ record, serverCopy }) {
  const isNew = serverCopy.version === 0;
  const { deletedAt: _provisionalDeletedAt, ...properties } = record;
  const changedProperties = pickBy(
    properties,
    (value, property) => isNew || value !== serverCopy[property],
  );
  const fields = { ...mapValues(changedProperties, encodeValue), syncedAt: serverTimestamp() };
  if ('deleted' in fields) fields.deletedAt = record.deleted ? serverTimestamp() : null;
  return fields;
}
