// Keeps the test emulators running, for running single Jest or Playwright files against them.
import { once } from 'node:events';

import { PORTAL_URL } from './support/backend.mjs';
import { startTestBackend } from './support/startTestBackend.mjs';
import { runScript } from '../dev/scripts/runScript.mjs';

await runScript(async (addCleanup) => {
  await startTestBackend(addCleanup);
  console.log(`The test backend is ready at ${PORTAL_URL}. Press Ctrl-C to stop it.`);
  await once(process, 'SIGINT');
  return 0;
});
