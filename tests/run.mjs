// Runs every test layer against one start of the emulators.
import { startProcess } from '../dev/scripts/childProcess.mjs';
import { runScript } from '../dev/scripts/runScript.mjs';
import { findChromium } from './support/portal/findChromium.mjs';
import { exportPortal, startTestBackend } from './support/startTestBackend.mjs';

const TEST_COMMANDS = [
  ['node_modules/jest/bin/jest.js'],
  ['node_modules/@playwright/test/cli.js', 'test'],
];

await runScript(async (addCleanup) => {
  findChromium();
  await Promise.all([startTestBackend(addCleanup), exportPortal(addCleanup)]);

  const exitCodes = [];
  for (const args of TEST_COMMANDS) {
    const runner = startProcess(process.execPath, args);
    addCleanup(runner.stop);
    exitCodes.push(await runner.exit);
  }
  return Math.max(...exitCodes);
});
