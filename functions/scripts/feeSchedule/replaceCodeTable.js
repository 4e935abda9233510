import { FieldValue } from 'firebase-admin/firestore';

import { TABLE_INFO_PATH } from '../../src/payability/index.js';
import { OperatorError } from '../operatorCommand.js';

const BATCH_SIZE = 500;
const MAX_REMOVED_FRACTION = 0.1;

/** Makes `entries` the whole of `payabilityCodes`. Resolves to the number of codes removed. */
export async function replaceCodeTable(
  firestore,
  { source, release, effectiveFrom, entries },
  onProgress,
) {
  const collection = firestore.collection('payabilityCodes');
  const existingCodes = await collection.select().get();
  const newCodes = new Set(entries.map(({ code }) => code));
  const removedCodes = existingCodes.docs.filter(({ id }) => !newCodes.has(id));
  if (removedCodes.length > existingCodes.size * MAX_REMOVED_FRACTION) {
    throw new OperatorError(
      `This file would remove ${removedCodes.length} of the table's ${existingCodes.size} codes, more than a tenth. The download may be truncated.`,
    );
  }

  const updatedAt = FieldValue.serverTimestamp();
  const operations = [
    ...entries.map(
      (entry) => (batch) =>
        batch.set(collection.doc(entry.code), { ...entry, effectiveFrom, updatedAt }),
    ),
    ...removedCodes.map((document) => (batch) => batch.delete(document.ref)),
    (batch) => batch.set(firestore.doc(TABLE_INFO_PATH), { source, release, updatedAt }),
  ];
  for (let startIndex = 0; startIndex < operations.length; startIndex += BATCH_SIZE) {
    const batch = firestore.batch();
    operations
      .slice(startIndex, startIndex + BATCH_SIZE)
      .forEach((addOperation) => addOperation(batch));
    await batch.commit();
    onProgress?.(Math.min((startIndex + BATCH_SIZE) / operations.length, 1));
  }
  return removedCodes.length;
}
