// Starts the emulators, exports the portal, and runs the suite named by the first argument.
import { findChromium } from './support/portal/findChromium.mjs';
import { exportPortal, startTestBackend } from './support/startTestBackend.mjs';
import { startProcess } from '../dev/scripts/childProcess.mjs';
import { runScript } from '../dev/scripts/runScript.mjs';

const JEST = ['node_modules/jest/bin/jest.js'];
const PLAYWRIGHT = ['node_modules/@playwright/test/cli.js', 'test'];
const LOW_CPU_VARIABLES = {
  // Babel and React allocate many short-lived objects; a larger young generation saves collections.
  NODE_OPTIONS: '--max-semi-space-size=64',
  // In a short run, the JVM's optimizing compiler uses more CPU time than it saves.
  JAVA_TOOL_OPTIONS: '-XX:TieredStopAtLevel=1 -XX:+UseSerialGC',
};
const SUITES = {
  tests: {
    variables: LOW_CPU_VARIABLES,
    jestArgs: JEST,
    playwrightArgs: [...PLAYWRIGHT, '--project=portal'],
  },
  screenshots: { playwrightArgs: [...PLAYWRIGHT, '--project=screenshots'] },
  benchmarks: { playwrightArgs: [...PLAYWRIGHT, '--project=benchmarks', '--workers=1'] },
};

await runScript(async (addCleanup) => {
  function runNode(args) {
    const runner = startProcess(process.execPath, args);
    addCleanup(runner.stop);
    return runner.exit;
  }

  const { variables, jestArgs, playwrightArgs } = SUITES[process.argv[2]];
  Object.assign(process.env, variables);
  findChromium();
  const backendStart = startTestBackend(addCleanup);
  const exitCodes = await Promise.all([
    backendStart.then(() => (jestArgs ? runNode(jestArgs) : 0)),
    Promise.all([backendStart, exportPortal(addCleanup)]).then(() => runNode(playwrightArgs)),
  ]);
  return Math.max(...exitCodes);
});
