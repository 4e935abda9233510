import sortBy from 'lodash/sortBy';

import { createFieldTimestamp } from '../../../domain/fieldTimestamp';
import { mapInTimeSlices } from '../../../shared/utils/timeSlicing';
import { ImportError } from '../importError';
import { labelCells } from './labelCells';
import { createRowMerger } from './mergeRows';
import { parseRow } from './parseRow';
import { planCard, planSurgeon } from './planItems';
import { buildNameKeys, isPartialName } from './surgeonMatching';

function buildProblem(rowNumber, reason) {
  return { id: rowNumber, title: `Row ${rowNumber}`, reason };
}

/** Dates imported values at the epoch, so that they lose to an edit that this device has not seen. */
function backdateChanges(items) {
  const updatedAt = createFieldTimestamp(0, `import${Date.now()}`);
  return items.map((item) => ({
    ...item,
    changes: item.changes.map((change) =>
      change.field === 'createdAt' ? change : { ...change, updatedAt },
    ),
  }));
}

/**
 * Plans the import of `table`, whose columns go to `targets`, into `context.records`. Resolves to
 * `{ items, problems }`: one item with its `changes` per surgeon and card, and the skipped rows.
 */
export async function planSpreadsheetImport(table, targets, context) {
  const { surgeons, cards, resolveSurgeonId, mergeRow } = createRowMerger(context);
  const problems = table.skippedRowNumbers.map((rowNumber) =>
    buildProblem(rowNumber, 'It is above the column names.'),
  );

  /** Maps `rows`, leaving out and reporting those for which `mapRow` throws an ImportError. */
  async function mapValidRows(rows, mapRow) {
    const results = await mapInTimeSlices(rows, (row) => {
      try {
        return [{ ...row, ...mapRow(row) }];
      } catch (error) {
        if (!(error instanceof ImportError)) throw error;
        problems.push(buildProblem(row.rowNumber, error.message));
        return [];
      }
    });
    return results.flat();
  }

  const parsedRows = await mapValidRows(await labelCells(table, targets), parseRow);
  // Full names are registered first, so that a bare last name is matched against all of them.
  const namedRows = await mapValidRows(parsedRows, ({ surgeon }) => {
    if (surgeon && !isPartialName(buildNameKeys(surgeon))) resolveSurgeonId(surgeon);
  });
  await mapValidRows(namedRows, mergeRow);

  const items = [
    ...(await mapInTimeSlices(surgeons, ([id, values]) =>
      planSurgeon(id, values, context.records),
    )),
    ...(await mapInTimeSlices(cards.values(), (card) =>
      planCard(card, surgeons.get(card.surgeonId), context.records),
    )),
  ];
  return { items: backdateChanges(items), problems: sortBy(problems, 'id') };
}
