import isEqual from 'lodash/isEqual';
import maxBy from 'lodash/maxBy';
import range from 'lodash/range';

import { formatNumber } from '../../../domain/text';
import { ImportError } from '../importError';
import { findColumnTarget, IDENTIFYING_TARGETS } from './columns';

const SEPARATOR_PATTERN = /^[-=_*`~]*$/;
const MAX_TITLE_CELL_COUNT = 2;
const MAX_ROW_COUNT = 20_000;
const MAX_COLUMN_COUNT = 200;
export const HEADER_SEARCH_ROW_COUNT = 30;

function isTotalRow(cells) {
  return /^(?:grand )?totals?:?$/i.test(cells.find(Boolean));
}

/** Scores `cells` as a header: by known names if one is a surgeon or procedure, then by filled cells. */
export function scoreHeader(cells) {
  const targets = cells.filter(Boolean).map(findColumnTarget);
  const isIdentifying = targets.some((target) => IDENTIFYING_TARGETS.includes(target));
  const knownCount = isIdentifying ? targets.filter((target) => target !== 'text').length : 0;
  return knownCount * MAX_COLUMN_COUNT + targets.length;
}

/** Turns a grid of strings into `{ headers, rows }`, without title rows, blank rows or blank columns. */
export function buildTable(grid) {
  const filledRows = grid
    .map((cells, rowIndex) => ({
      rowNumber: rowIndex + 1,
      cells: cells.map((cell) => cell.trim().normalize()),
    }))
    .filter(({ cells }) => cells.some((cell) => !SEPARATOR_PATTERN.test(cell)));
  const headerRow = maxBy(filledRows.slice(0, HEADER_SEARCH_ROW_COUNT), ({ cells }) =>
    scoreHeader(cells),
  );
  const rows = filledRows.filter(
    ({ rowNumber, cells }) =>
      rowNumber > headerRow.rowNumber && !isEqual(cells, headerRow.cells) && !isTotalRow(cells),
  );
  if (rows.length === 0) throw new ImportError('This file has no rows below its column names.');
  if (rows.length > MAX_ROW_COUNT) {
    throw new ImportError(
      `This file has more than ${formatNumber(MAX_ROW_COUNT)} rows. Split it and import each part.`,
    );
  }

  const columnCount = maxBy(rows, 'cells.length').cells.length;
  if (columnCount > MAX_COLUMN_COUNT) {
    throw new ImportError(`This file has more than ${MAX_COLUMN_COUNT} columns.`);
  }
  const columnIndexes = range(columnCount).filter((index) =>
    rows.some(({ cells }) => cells[index]),
  );
  const skippedRows = filledRows.filter(
    ({ rowNumber, cells }) =>
      rowNumber < headerRow.rowNumber && cells.filter(Boolean).length > MAX_TITLE_CELL_COUNT,
  );
  return {
    skippedRowNumbers: skippedRows.map(({ rowNumber }) => rowNumber),
    headers: columnIndexes.map((index) => headerRow.cells[index] || `Column ${index + 1}`),
    rows: rows.map(({ rowNumber, cells }) => ({
      rowNumber,
      cells: columnIndexes.map((index) => cells[index] ?? ''),
    })),
  };
}
