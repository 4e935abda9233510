import { MAX_ARCHIVE_MEGABYTES, readJsonBackup, readZipBackup } from './backup/readBackup';
import { ImportError } from './importError';
import { readCsv } from './spreadsheet/readCsv';
import { readWorkbook } from './spreadsheet/readWorkbook';
import { MEGABYTE } from './unzip';

const DELIMITED_TEXT = { maxMegabytes: 10, readBytes: (bytes) => ({ sheets: readCsv(bytes) }) };
const FILE_TYPES = new Map([
  ['csv', DELIMITED_TEXT],
  ['tsv', DELIMITED_TEXT],
  ['txt', DELIMITED_TEXT],
  [
    'xlsx',
    { maxMegabytes: 10, readBytes: async (bytes) => ({ sheets: await readWorkbook(bytes) }) },
  ],
  ['json', { maxMegabytes: 100, readBytes: (bytes) => ({ backup: readJsonBackup(bytes) }) }],
  [
    'zip',
    {
      maxMegabytes: MAX_ARCHIVE_MEGABYTES,
      readBytes: (bytes) => ({ backup: readZipBackup(bytes) }),
    },
  ],
]);

/** Reads `file`, `{ name, size, loadBytes }`, into `{ sheets }` or `{ backup }`. */
export async function readImportFile({ name, size, loadBytes }) {
  const extension = name.split('.').at(-1).toLowerCase();
  const fileType = FILE_TYPES.get(extension);
  if (!fileType) {
    throw new ImportError(
      'Choose a CSV or Excel (.xlsx) spreadsheet, or a JSON or ZIP export from Scrubfolio.',
    );
  }
  if (size > fileType.maxMegabytes * MEGABYTE) {
    throw new ImportError(
      `This file is over ${fileType.maxMegabytes} MB, the limit for .${extension} files.`,
    );
  }

  try {
    return await fileType.readBytes(await loadBytes());
  } catch (error) {
    if (error instanceof ImportError) throw error;
    throw new ImportError(
      `This file is damaged, password-protected or not really a .${extension} file.`,
      { cause: error },
    );
  }
}
