import { COLLECTION_NAMES, createBlankRecord } from '../../src/domain/collections';

/** Builds a complete record from `values`, as the local store would hold it. */
export function buildRecord(collection, { id = 'id', sections, ...values }) {
  const record = { ...createBlankRecord(collection, id, 'owner'), createdAt: 0, ...values };
  return sections ? { ...record, sections: { ...record.sections, ...sections } } : record;
}

/** Builds the store's `records` from `{ surgeons: [values], … }`. */
export function buildRecords(valuesByCollection) {
  const entries = COLLECTION_NAMES.map((collection) => {
    const records = (valuesByCollection[collection] ?? []).map((values) =>
      buildRecord(collection, values),
    );
    return [collection, new Map(records.map((record) => [record.id, record]))];
  });
  return Object.fromEntries(entries);
}
