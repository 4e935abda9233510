import { readFile, stat } from 'node:fs/promises';

import { parseFeeSchedule } from './feeSchedule/parseFeeSchedule.js';
import { replaceCodeTable } from './feeSchedule/replaceCodeTable.js';
import { openFirestore, OperatorError, runOperatorCommand } from './operatorCommand.js';

const MAX_FILE_BYTE_COUNT = 50 * 1024 * 1024;
const SOURCE = 'the Medicare Physician Fee Schedule';

function printProgress(fraction) {
  process.stderr.write(`\rWriting… ${Math.round(fraction * 100)}%${fraction === 1 ? '\n' : ''}`);
}

await runOperatorCommand({ 'dry-run': { type: 'boolean' } }, async ({ values, positionals }) => {
  if (positionals.length !== 1) {
    throw new OperatorError(
      'Usage: npm run import:codes -- <PPRRVU file> [--dry-run] [--project <id>]',
    );
  }
  const [filePath] = positionals;
  const { size } = await stat(filePath);
  if (size > MAX_FILE_BYTE_COUNT) {
    throw new OperatorError(`The file must be at most 50 MB, but has ${size} bytes.`);
  }

  const schedule = parseFeeSchedule(await readFile(filePath, 'utf8'), Date.now());
  const payableCount = schedule.entries.filter((entry) => entry.payable).length;
  console.log(
    `${schedule.release} release: ${schedule.entries.length} codes, ${payableCount} payable`,
  );
  if (values['dry-run']) return;

  const removedCount = await replaceCodeTable(
    await openFirestore(values.project),
    { ...schedule, source: SOURCE },
    printProgress,
  );
  console.log(
    `Imported into ${values.project ?? 'the local emulator'}; ${removedCount} dropped codes removed.`,
  );
});
