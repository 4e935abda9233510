// Starts the emulators, exports the portal, and runs the suite named by the first argument.
import { startProcess } from '../dev/scripts/childProcess.mjs';
import { runScript } from '../dev/scripts/runScript.mjs';
import { findChromium } from './support/portal/findChromium.mjs';
import { exportPortal, startTestBackend } from './support/startTestBackend.mjs';

const PLAYWRIGHT = ['node_modules/@playwright/test/cli.js', 'test'];
const NODE_ARGS_BY_SUITE = {
  tests: [['node_modules/jest/bin/jest.js'], [...PLAYWRIGHT, '--project=portal']],
  screenshots: [[...PLAYWRIGHT, '--project=screenshots']],
  benchmarks: [[...PLAYWRIGHT, '--project=benchmarks', '--workers=1']],
};

await runScript(async (addCleanup) => {
  findChromium();
  await Promise.all([startTestBackend(addCleanup), exportPortal(addCleanup)]);

  const exitCodes = [];
  for (const args of NODE_ARGS_BY_SUITE[process.argv[2]]) {
    const runner = startProcess(process.execPath, args);
    addCleanup(runner.stop);
    exitCodes.push(await runner.exit);
  }
  return Math.max(...exitCodes);
});
