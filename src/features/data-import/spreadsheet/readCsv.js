import max from 'lodash/max';
import maxBy from 'lodash/maxBy';
import Papa from 'papaparse';

import { ImportError } from '../importError';
import { buildTable, HEADER_SEARCH_ROW_COUNT, scoreHeader } from './buildTable';

const DELIMITERS = [',', ';', '\t', '|'];

function decodeText(bytes) {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (error) {
    throw new ImportError(
      'This file isn’t saved as UTF-8, so accented letters would be garbled. Save it as “CSV UTF-8” or as an Excel workbook.',
      { cause: error },
    );
  }
}

/** Title rows mislead a guess from field counts, so this takes the delimiter with the best header. */
function findDelimiter(text) {
  return maxBy(DELIMITERS, (delimiter) =>
    max(Papa.parse(text, { delimiter, preview: HEADER_SEARCH_ROW_COUNT }).data.map(scoreHeader)),
  );
}

export function readCsv(bytes) {
  const text = decodeText(bytes).replace(/\r\n?/g, '\n');
  const { data, errors } = Papa.parse(text, { delimiter: findDelimiter(text) });
  const quoteError = errors.find(({ type }) => type === 'Quotes');
  if (quoteError) {
    throw new ImportError(
      `Row ${quoteError.row + 1} has a quotation mark that isn’t closed properly.`,
    );
  }
  return [{ name: 'CSV', table: buildTable(data) }];
}
