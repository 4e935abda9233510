// Starts the emulators, exports the portal, and runs the suite named by the first argument.
import { findChromium } from './support/portal/findChromium.mjs';
import { exportPortal, startTestBackend } from './support/startTestBackend.mjs';
import { startProcess } from '../dev/scripts/childProcess.mjs';
import { runScript } from '../dev/scripts/runScript.mjs';

const SUITES = {
  tests: { hasJestTests: true, playwrightArgs: ['--project=portal'] },
  screenshots: { playwrightArgs: ['--project=screenshots'] },
  benchmarks: { playwrightArgs: ['--project=benchmarks', '--workers=1'] },
};

await runScript(async (addCleanup) => {
  const { hasJestTests, playwrightArgs } = SUITES[process.argv[2]];

  function runNode(args) {
    const runner = startProcess(process.execPath, args);
    addCleanup(runner.stop);
    return runner.exit;
  }

  async function startBackendAndRunJest() {
    await startTestBackend(addCleanup);
    return hasJestTests ? runNode(['node_modules/jest/bin/jest.js']) : 0;
  }

  findChromium();
  const [jestExitCode] = await Promise.all([startBackendAndRunJest(), exportPortal(addCleanup)]);
  const playwrightExitCode = await runNode([
    'node_modules/@playwright/test/cli.js',
    'test',
    ...playwrightArgs,
  ]);
  return Math.max(jestExitCode, playwrightExitCode);
});
