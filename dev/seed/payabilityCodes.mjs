import { readFile } from 'node:fs/promises';

import { replaceCodeTable } from '../../functions/scripts/feeSchedule/replaceCodeTable.js';
import { TABLE_INFO_PATH } from '../../functions/src/payability/index.js';
import { buildCodeEntry } from '../../functions/src/payability/statusCodes.js';

/**
 * Loads common surgical codes, unless a table exists. Their status and assistant indicator are those
 * of CMS's July 2026 release; their descriptions are this project's own.
 */
export async function seedSampleCodes(firestore) {
  if ((await firestore.doc(TABLE_INFO_PATH).get()).exists) return;

  const [, ...rows] = (await readFile('dev/seed/sampleCodes.tsv', 'utf8')).trim().split(/\r?\n/);
  const entries = rows.map((row) => {
    const [code, status, assistantIndicator, description] = row.split('\t');
    return buildCodeEntry({ code, status, assistantIndicator, description });
  });
  await replaceCodeTable(firestore, {
    source: `a sample of ${entries.length} codes from the Medicare Physician Fee Schedule`,
    release: 'July 2026',
    effectiveFrom: '2026-07-01',
    entries,
  });
}
