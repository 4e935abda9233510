// Starts the emulators, exports the portal, and runs the suite named by the first argument.
import { findChromium } from './support/portal/findChromium.mjs';
import { exportPortal, startTestBackend } from './support/startTestBackend.mjs';
import { startProcess } from '../dev/scripts/childProcess.mjs';
import { runScript } from '../dev/scripts/runScript.mjs';

const JEST = ['node_modules/jest/bin/jest.js'];
const PLAYWRIGHT = ['node_modules/@playwright/test/cli.js', 'test'];
const SUITES = {
  tests: { jestArgs: JEST, playwrightArgs: [...PLAYWRIGHT, '--project=portal'] },
  screenshots: { playwrightArgs: [...PLAYWRIGHT, '--project=screenshots'] },
  benchmarks: { playwrightArgs: [...PLAYWRIGHT, '--project=benchmarks', '--workers=1'] },
};

// Babel and React allocate many short-lived objects; a larger young generation saves collections.
process.env.NODE_OPTIONS = `--max-semi-space-size=64 ${process.env.NODE_OPTIONS ?? ''}`;

await runScript(async (addCleanup) => {
  function runNode(args) {
    const runner = startProcess(process.execPath, args);
    addCleanup(runner.stop);
    return runner.exit;
  }

  const { jestArgs, playwrightArgs } = SUITES[process.argv[2]];
  findChromium();
  const backendStart = startTestBackend(addCleanup);
  const exitCodes = await Promise.all([
    backendStart.then(() => (jestArgs ? runNode(jestArgs) : 0)),
    Promise.all([backendStart, exportPortal(addCleanup)]).then(() => runNode(playwrightArgs)),
  ]);
  return Math.max(...exitCodes);
});
