import Papa from 'papaparse';

import { SECTIONS } from '../../domain/sections';
import { createOutgoingFile } from '../../services/device/files';

const HEADERS = [
  'Surgeon',
  'Specialty',
  'Hospital',
  'Phone',
  'E-mail',
  'Glove size',
  'General preferences',
  'Procedure',
  'Code',
  ...SECTIONS.map(({ label }) => label),
];
// With a byte order mark, Excel opens the file as UTF-8 and saves it that way again.
const BYTE_ORDER_MARK = '\uFEFF';

export function shareTemplate() {
  const file = createOutgoingFile('Scrubfolio template.csv', 'text/csv');
  file.appendBytes(new TextEncoder().encode(`${BYTE_ORDER_MARK}${Papa.unparse([HEADERS])}\r\n`));
  return file.share();
}
