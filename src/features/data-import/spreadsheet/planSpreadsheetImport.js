import pickBy from 'lodash/pickBy';
import sortBy from 'lodash/sortBy';

import { buildCreateChanges, buildUpdateChanges, getFieldValue } from '../../../domain/changes';
import { COLLECTIONS } from '../../../domain/collections';
import { buildLinkChanges } from '../../../domain/links';
import { formatSurgeonName } from '../../../domain/surgeonName';
import { joinDetails } from '../../../domain/text';
import { mapInTimeSlices } from '../../../shared/utils/timeSlicing';
import { ImportError } from '../importError';
import { SECTION_KEYS } from './columns';
import { createRowMerger } from './mergeRows';
import { parseRow } from './parseRow';
import { buildNameKeys, isPartialName } from './surgeonMatching';

const IDENTIFYING_TARGETS = ['surgeonName', 'firstName', 'lastName', 'title'];
const isIdentifying = ({ target }) => IDENTIFYING_TARGETS.includes(target);

/** Labels each filled cell. With a row per item, only a card's first row needs to name it. */
function labelCells({ headers, rows }, targets) {
  const hasRowPerItem =
    targets.includes('item') ||
    targets.filter((target) => SECTION_KEYS.includes(target)).length === 1;
  let identifyingCells = [];
  return mapInTimeSlices(rows, ({ rowNumber, cells: texts }) => {
    const cells = texts
      .map((text, index) => ({ text, header: headers[index], target: targets[index] }))
      .filter(({ text, target }) => text !== '' && target !== 'ignored');
    const isContinuation = hasRowPerItem && cells.length > 0 && !cells.some(isIdentifying);
    if (!isContinuation) identifyingCells = cells.filter(isIdentifying);
    return { rowNumber, cells: isContinuation ? [...identifyingCells, ...cells] : cells };
  });
}

/** Creates a record, or fills in only those fields of an existing one that have never had a value. */
function planRecord(collection, existingRecord, id, values) {
  const filledValues = pickBy(values);
  if (!existingRecord)
    return {
      status: 'new',
      changes: buildCreateChanges(collection, id, filledValues),
      keptLabels: [],
    };

  const isUntouched = (field) =>
    !getFieldValue(existingRecord, field) && !(field in existingRecord.fieldUpdatedAt);
  const differences = buildUpdateChanges(collection, existingRecord, filledValues);
  const changes = differences.filter(({ field }) => isUntouched(field));
  const keptLabels = differences
    .filter(({ field }) => !isUntouched(field) && !IDENTIFYING_TARGETS.includes(field))
    .map(({ field }) => COLLECTIONS[collection].textFields[field].label);
  return { status: changes.length > 0 ? 'updated' : 'unchanged', changes, keptLabels };
}

function planSurgeon([id, values], { records }) {
  const details = joinDetails(
    values.specialty,
    values.hospital,
    values.gloveSize && `gloves ${values.gloveSize}`,
  );
  return {
    id,
    collection: 'surgeons',
    title: formatSurgeonName(values),
    details,
    ...planRecord('surgeons', records.surgeons.get(id), id, values),
  };
}

function planCard({ key, id, surgeonId, values }, { records }, surgeons) {
  const plan = planRecord('procedures', records.procedures.get(id), id, values);
  const sectionTexts = SECTION_KEYS.map((sectionKey) => values[`sections.${sectionKey}`]);
  return {
    ...plan,
    id: key,
    collection: 'procedures',
    title: values.title,
    details: joinDetails(
      surgeonId ? formatSurgeonName(surgeons.get(surgeonId)) : 'No surgeon',
      ...sectionTexts,
    ),
    changes: [
      ...plan.changes,
      ...(plan.status === 'new' && surgeonId ? buildLinkChanges(surgeonId, id) : []),
    ],
  };
}

/**
 * Plans the import of `table`, whose columns go to `targets`, into `context.records`. Resolves to
 * `{ items, problems }`: one item with its `changes` per surgeon and card, and the skipped rows.
 */
export async function planSpreadsheetImport(table, targets, context) {
  const merger = createRowMerger(context);
  const problems = [];

  /** Maps `rows`, leaving out and reporting those for which `mapRow` throws an ImportError. */
  async function mapValidRows(rows, mapRow) {
    const results = await mapInTimeSlices(rows, (row) => {
      try {
        return [{ ...row, ...mapRow(row) }];
      } catch (error) {
        if (!(error instanceof ImportError)) throw error;
        problems.push({ id: row.rowNumber, title: `Row ${row.rowNumber}`, reason: error.message });
        return [];
      }
    });
    return results.flat();
  }

  const parsedRows = await mapValidRows(await labelCells(table, targets), ({ cells }) =>
    parseRow(cells),
  );
  // Full names are registered first, so that a bare last name is matched against all of them.
  const namedRows = await mapValidRows(parsedRows, ({ surgeon }) => {
    if (surgeon && !isPartialName(buildNameKeys(surgeon))) merger.resolveSurgeonId(surgeon);
  });
  await mapValidRows(namedRows, merger.mergeRow);

  const surgeonItems = await mapInTimeSlices(merger.surgeons, (entry) =>
    planSurgeon(entry, context),
  );
  const cardItems = await mapInTimeSlices(merger.cards.values(), (card) =>
    planCard(card, context, merger.surgeons),
  );
  return { items: [...surgeonItems, ...cardItems], problems: sortBy(problems, 'id') };
}
