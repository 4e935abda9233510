import isEqual from 'lodash/isEqual.js';

import { COLLECTIONS } from './collections.js';
import { getEpochMs } from './fieldTimestamp.js';

// A field change is { collection, recordId, field, value, baseUpdatedAt }, plus `updatedAt` once it
// is committed. `field` is a property ("title"), a map entry ("sections.sutures") or the membership
// of one id in a list ("surgeonIds.<id>", with a boolean value).

export function getFieldValue(record, field) {
  const [property, key] = field.split('.');
  const value = record[property];
  if (key === undefined) return value;
  return Array.isArray(value) ? value.includes(key) : value[key];
}

function setFieldValue(record, field, value) {
  const [property, key] = field.split('.');
  if (key === undefined) return { ...record, [property]: value };
  if (Array.isArray(record[property])) {
    const otherIds = record[property].filter((id) => id !== key);
    return { ...record, [property]: value ? [...otherIds, key] : otherIds };
  }
  return { ...record, [property]: { ...record[property], [key]: value } };
}

/** Returns `record` with the committed `change` applied. */
export function applyChange(record, { field, value, updatedAt }) {
  const changedRecord = setFieldValue(record, field, value);
  const changedAt = getEpochMs(updatedAt);
  return {
    ...changedRecord,
    updatedAt: Math.max(record.updatedAt, changedAt),
    // The server replaces this provisional deletedAt with its own time.
    deletedAt: changedRecord.deleted ? (record.deletedAt ?? changedAt) : null,
    fieldUpdatedAt: { ...record.fieldUpdatedAt, [field]: updatedAt },
  };
}

/** Builds one change whose base is the value of `field` in `record`. */
export function buildChange(collection, record, field, value) {
  const baseUpdatedAt = record.fieldUpdatedAt[field] ?? null;
  return { collection, recordId: record.id, field, value, baseUpdatedAt };
}

/**
 * Builds a change for each of `values` that differs from `record`. Pass the record as the user saw
 * it when editing began, so that sync can detect a concurrent edit.
 */
export function buildUpdateChanges(collection, record, values) {
  return Object.entries(values)
    .filter(([field, value]) => !isEqual(getFieldValue(record, field), value))
    .map(([field, value]) => buildChange(collection, record, field, value));
}

/** Builds the changes that create a record. `values.createdAt` defaults to the current time. */
export function buildCreateChanges(collection, recordId, values) {
  const blankRecord = { ...COLLECTIONS[collection].defaults, id: recordId, fieldUpdatedAt: {} };
  return buildUpdateChanges(collection, blankRecord, { createdAt: Date.now(), ...values });
}

/** Returns when text was last typed into `record`. Links and payability checks do not count. */
export function getLastEditedAt(collection, record) {
  const editTimes = Object.keys(COLLECTIONS[collection].textFields)
    .filter((field) => field in record.fieldUpdatedAt)
    .map((field) => getEpochMs(record.fieldUpdatedAt[field]));
  return Math.max(record.createdAt, ...editTimes);
}
