import { FieldValue, Timestamp } from 'firebase-admin/firestore';

import { createBlankRecord } from '../../src/domain/collections.js';

const BATCH_SIZE = 400;

function buildDocument(collection, ownerId, { id, sections, ...values }) {
  const createdAt = values.createdAt ?? Date.now();
  const record = {
    ...createBlankRecord(collection, id, ownerId),
    createdAt,
    updatedAt: createdAt,
    ...values,
  };
  const fields = Object.entries(record).map(([name, value]) => [
    name,
    name.endsWith('At') && typeof value === 'number' ? Timestamp.fromMillis(value) : value,
  ]);
  const document = Object.fromEntries(fields);
  return {
    ...document,
    ...(sections && { sections: { ...record.sections, ...sections } }),
    version: 1,
    syncedAt: document.syncedAt ?? FieldValue.serverTimestamp(),
  };
}

/**
 * Writes `{ surgeons: [{ id, lastName, … }], … }` as synced records of `ownerId`. Times are epoch
 * milliseconds, and omitted fields take their defaults.
 */
export async function writeRecords(firestore, ownerId, recordsByCollection) {
  const writes = Object.entries(recordsByCollection).flatMap(([collection, records]) =>
    records.map((values) => [
      firestore.collection(collection).doc(values.id),
      buildDocument(collection, ownerId, values),
    ]),
  );
  for (let startIndex = 0; startIndex < writes.length; startIndex += BATCH_SIZE) {
    const batch = firestore.batch();
    writes.slice(startIndex, startIndex + BATCH_SIZE).forEach((write) => batch.set(...write));
    await batch.commit();
  }
}

/** Sets each surgeon's `procedureIds` from the `surgeonIds` of `procedures`. */
export function addProcedureIds(surgeons, procedures) {
  return surgeons.map((surgeon) => ({
    ...surgeon,
    procedureIds: procedures
      .filter((procedure) => procedure.surgeonIds?.includes(surgeon.id))
      .map((procedure) => procedure.id),
  }));
}
