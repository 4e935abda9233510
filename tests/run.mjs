// Starts the emulators, exports the portal, and runs the suite named by the first argument.
import { findChromium } from './support/portal/findChromium.mjs';
import { exportPortal, startTestBackend } from './support/startTestBackend.mjs';
import { startProcess } from '../dev/scripts/childProcess.mjs';
import { runScript } from '../dev/scripts/runScript.mjs';

const JEST = [
  'node_modules/jest/bin/jest.js',
  '--runInBand',
  '--verbose=false',
  '--selectProjects',
];
const PLAYWRIGHT = ['node_modules/@playwright/test/cli.js', 'test'];
const TEST_VARIABLES = {
  // Babel and React allocate many short-lived objects; a larger young generation saves collections.
  NODE_OPTIONS: '--max-semi-space-size=64',
  // In a short run, the JVM's optimizing compiler uses more CPU time than it saves.
  JAVA_TOOL_OPTIONS: '-XX:TieredStopAtLevel=1 -XX:+UseSerialGC',
  // The runners share one terminal, so none may redraw it.
  TERM: 'dumb',
  PLAYWRIGHT_FORCE_TTY: '0',
};

/** Each of `jestGroups` is a list of Jest projects. The groups and Playwright run in parallel. */
const SUITES = {
  tests: {
    variables: TEST_VARIABLES,
    jestGroups: [['ios'], ['android'], ['unit', 'server']],
    playwrightArgs: ['--project=portal'],
  },
  screenshots: { playwrightArgs: ['--project=screenshots'] },
  benchmarks: { playwrightArgs: ['--project=benchmarks', '--workers=1'] },
};

await runScript(async (addCleanup) => {
  async function runNodeAfter(prerequisites, args) {
    await Promise.all(prerequisites);
    const runner = startProcess(process.execPath, args);
    addCleanup(runner.stop);
    return runner.exit;
  }

  const { variables, jestGroups = [], playwrightArgs } = SUITES[process.argv[2]];
  Object.assign(process.env, variables);
  findChromium();
  const backendStart = startTestBackend(addCleanup);
  const exitCodes = await Promise.all([
    ...jestGroups.map((projects) => runNodeAfter([backendStart], [...JEST, ...projects])),
    runNodeAfter([backendStart, exportPortal(addCleanup)], [...PLAYWRIGHT, ...playwrightArgs]),
  ]);
  console.log(exitCodes.some(Boolean) ? 'Some tests failed; see above.' : 'All tests passed.');
  return Math.max(...exitCodes);
});
