import Papa from 'papaparse';

import {
  ASSISTANT_POLICIES,
  buildCodeEntry,
  isKnownStatus,
} from '../../src/payability/statusCodes.js';
import { CODE_PATTERN } from '../../src/schemas.js';
import { OperatorError } from '../operatorCommand.js';

const COLUMN_HEADERS = {
  code: 'HCPCS',
  modifier: 'MOD',
  description: 'DESCRIPTION',
  status: 'STATUS CODE',
  assistantIndicator: 'ASST SURG',
};
const RELEASE_PATTERN =
  /(\d{4}) National Physician Fee Schedule Relative Value File\W+(January|April|July|October)/i;
const RELEASE_MONTHS = { january: '01', april: '04', july: '07', october: '10' };
const MAX_DESCRIPTION_LENGTH = 200;

/** Returns the non-blank rows as `{ rowNumber, cells }`. The header row gives the delimiter. */
function parseRows(text) {
  const headerLine = text.split(/[\r\n]/).find((line) => /\bHCPCS\b/i.test(line));
  const delimiter = headerLine?.match(/[,;\t|]/)?.[0];
  if (!delimiter) {
    throw new OperatorError(
      'This is not a PPRRVU file in UTF-8 CSV format: it has no HCPCS column.',
    );
  }
  return Papa.parse(text.replace(/\r\n?/g, '\n').replaceAll('\x1A', ''), { delimiter })
    .data.map((cells, rowIndex) => ({
      rowNumber: rowIndex + 1,
      cells: cells.map((cell) => cell.replace(/\s+/g, ' ').trim()),
    }))
    .filter(({ cells }) => cells.some(Boolean));
}

/** A column's name is stacked over several rows; its last two identify the columns used here. */
function findColumnIndexes(headerRows) {
  const [upperRow, lowerRow] = headerRows.slice(-2);
  const headers = lowerRow.cells.map((cell, index) =>
    `${upperRow.cells[index] ?? ''} ${cell}`.trim().toUpperCase(),
  );
  return Object.entries(COLUMN_HEADERS).map(([name, header]) => {
    if (!headers.includes(header)) throw new OperatorError(`The column "${header}" is missing.`);
    return [name, headers.indexOf(header)];
  });
}

function parseRelease(titleRows) {
  const match = titleRows
    .flatMap(({ cells }) => cells)
    .join(' ')
    .match(RELEASE_PATTERN);
  if (!match) {
    throw new OperatorError(
      'The title row that names the year and quarter of the release is missing.',
    );
  }
  const effectiveFrom = `${match[1]}-${RELEASE_MONTHS[match[2].toLowerCase()]}-01`;
  const release = new Date(effectiveFrom).toLocaleDateString('en-US', {
    month: 'long',
    year: 'numeric',
    timeZone: 'UTC',
  });
  return { release, effectiveFrom };
}

function parseCodeRow({ rowNumber, cells }, columnIndexes) {
  if (columnIndexes.some(([, index]) => index >= cells.length)) {
    throw new OperatorError(`Row ${rowNumber} is incomplete. The download may be truncated.`);
  }
  const values = Object.fromEntries(columnIndexes.map(([name, index]) => [name, cells[index]]));
  // Spreadsheets drop the leading zeros of numeric codes.
  const code = /^\d+$/.test(values.code) ? values.code.padStart(5, '0') : values.code.toUpperCase();
  const status = values.status.toUpperCase();

  if (!CODE_PATTERN.test(code)) {
    throw new OperatorError(`Row ${rowNumber} has the invalid code "${values.code}".`);
  }
  if (!isKnownStatus(status)) {
    throw new OperatorError(
      `Row ${rowNumber} (${code}) has the unknown status "${values.status}".`,
    );
  }
  if (!Object.hasOwn(ASSISTANT_POLICIES, values.assistantIndicator)) {
    throw new OperatorError(
      `Row ${rowNumber} (${code}) has the unknown ASST SURG value "${values.assistantIndicator}".`,
    );
  }
  return {
    ...values,
    code,
    status,
    description: values.description.slice(0, MAX_DESCRIPTION_LENGTH),
  };
}

/** Parses CMS's Relative Value File into `{ release, effectiveFrom, entries }`, or throws the cause. */
export function parseFeeSchedule(text, now) {
  const rows = parseRows(text);
  const headerRowCount =
    rows.findIndex(({ cells }) => cells.some((cell) => cell.toUpperCase() === 'HCPCS')) + 1;
  const headerRows = rows.slice(0, headerRowCount);
  const { release, effectiveFrom } = parseRelease(headerRows);
  if (Date.parse(effectiveFrom) > now) {
    throw new OperatorError(`The ${release} release is not in effect until ${effectiveFrom}.`);
  }

  const columnIndexes = findColumnIndexes(headerRows);
  const entriesByCode = new Map();
  for (const row of rows.slice(headerRowCount)) {
    const values = parseCodeRow(row, columnIndexes);
    // The row without a modifier describes the whole service. A few codes have no such row.
    if (values.modifier === '' || !entriesByCode.has(values.code)) {
      entriesByCode.set(values.code, buildCodeEntry(values));
    }
  }

  const entries = [...entriesByCode.values()];
  if (entries.length === 0) throw new OperatorError('The file lists no codes.');
  if (entries.every((entry) => entry.payable)) {
    throw new OperatorError(
      'This looks like the QPP file, which omits every non-payable code. Use the nonQPP file.',
    );
  }
  return { release, effectiveFrom, entries };
}
