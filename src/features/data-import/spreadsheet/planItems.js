import pickBy from 'lodash/pickBy';

import { IDENTIFYING_TARGETS, SECTION_KEYS } from './columns';
import { buildCreateChanges, buildUpdateChanges, getFieldValue } from '../../../domain/changes';
import { COLLECTIONS } from '../../../domain/collections';
import { buildLinkChanges } from '../../../domain/links';
import { formatSurgeonName } from '../../../domain/surgeonName';
import { joinDetails } from '../../../domain/text';

/**
 * Creates a record, or fills in those fields of an existing one that never had a value. A card with
 * several surgeons is left alone, since one surgeon's rows would change it for all.
 */
function planRecord(collection, existingRecord, id, values) {
  const filledValues = pickBy(values);
  if (!existingRecord) {
    return { status: 'new', changes: buildCreateChanges(collection, id, filledValues) };
  }

  const isShared = existingRecord.surgeonIds?.length > 1;
  const canFill = ({ field }) =>
    !isShared && !getFieldValue(existingRecord, field) && !(field in existingRecord.fieldUpdatedAt);
  const differences = buildUpdateChanges(collection, existingRecord, filledValues);
  const changes = differences.filter(canFill);
  const keptLabels = differences
    .filter((change) => !canFill(change) && !IDENTIFYING_TARGETS.includes(change.field))
    .map(({ field }) => COLLECTIONS[collection].textFields[field].label);
  return { status: changes.length > 0 ? 'updated' : 'unchanged', changes, keptLabels };
}

export function planSurgeon(id, values, records) {
  return {
    ...planRecord('surgeons', records.surgeons.get(id), id, values),
    id,
    collection: 'surgeons',
    title: formatSurgeonName(values),
    details: joinDetails(
      values.specialty,
      values.hospital,
      values.gloveSize && `gloves ${values.gloveSize}`,
    ),
  };
}

export function planCard({ key, id, surgeonId, values }, surgeonValues, records) {
  const plan = planRecord('procedures', records.procedures.get(id), id, values);
  const sectionTexts = SECTION_KEYS.map((sectionKey) => values[`sections.${sectionKey}`]);
  return {
    ...plan,
    id: key,
    collection: 'procedures',
    title: values.title,
    details: joinDetails(
      surgeonId ? formatSurgeonName(surgeonValues) : 'No surgeon',
      ...sectionTexts,
    ),
    changes: [
      ...plan.changes,
      ...(plan.status === 'new' && surgeonId ? buildLinkChanges(surgeonId, id) : []),
    ],
  };
}
