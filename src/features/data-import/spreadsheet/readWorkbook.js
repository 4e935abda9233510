import { unzipSync, zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';

import { ImportError } from '../importError';
import { listZipPaths } from '../unzip';
import { buildTable } from './buildTable';

const MAX_UNPACKED_MEGABYTES = 60;

function formatCell(value) {
  return value instanceof Date
    ? value.toISOString().slice(0, 10)
    : String(value ?? '').replace(/\r\n?/g, '\n');
}

/** Resolves to a `{ name, table }` for each sheet of an xlsx file that has data. */
export async function readWorkbook(bytes) {
  listZipPaths(bytes, MAX_UNPACKED_MEGABYTES);
  // The reader inflates large entries in a Web Worker, which Hermes lacks, so it gets them stored.
  const sheets = await readXlsxFile(zipSync(unzipSync(bytes), { level: 0 }));
  const filledSheets = sheets.filter(
    ({ data }) => data.filter((cells) => cells.some(Boolean)).length > 1,
  );
  if (filledSheets.length === 0)
    throw new ImportError('This workbook has no sheet with rows to import.');
  return filledSheets.map(({ sheet, data }) => ({
    name: sheet,
    table: buildTable(data.map((cells) => cells.map(formatCell))),
  }));
}
