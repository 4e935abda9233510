import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import { unzipSync, zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';

import { ImportError } from '../importError';
import { listZipPaths } from '../unzip';
import { buildTable } from './buildTable';
import { convertPercentCells, formatCellNumber } from './percentCells';

const MAX_UNPACKED_MEGABYTES = 60;

function formatCell(value) {
  if (typeof value === 'number') return formatCellNumber(value);
  if (!(value instanceof Date)) return String(value ?? '').replace(/\r\n?/g, '\n');
  // A time of day is stored as a moment of the spreadsheet's day zero, in 1899.
  const [date, time] = roundToNearestMinutes(value).toISOString().split('T');
  return date < '1900' ? time.slice(0, 5) : date;
}

/** Resolves to a `{ name, table }` for each sheet of an xlsx file that has data. */
export async function readWorkbook(bytes) {
  listZipPaths(bytes, MAX_UNPACKED_MEGABYTES);
  // The reader inflates large entries in a Web Worker, which Hermes lacks, so it gets them stored.
  const sheets = await readXlsxFile(zipSync(convertPercentCells(unzipSync(bytes)), { level: 0 }));
  const filledSheets = sheets.filter(
    ({ data }) => data.filter((cells) => cells.some(Boolean)).length > 1,
  );
  if (filledSheets.length === 0) {
    throw new ImportError('This workbook has no sheet with rows to import.');
  }
  return filledSheets.map(({ sheet, data }) => ({
    name: sheet,
    table: buildTable(data.map((cells) => cells.map(formatCell))),
  }));
}
