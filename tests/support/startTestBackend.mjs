import { rm } from 'node:fs/promises';

import { PORTAL_DIRECTORY, TEST_DATA_DIRECTORY, TEST_PORTS } from './backend.mjs';
import { startBackend } from '../../dev/scripts/backend.mjs';
import { startExpo } from '../../dev/scripts/childProcess.mjs';
import { SetupError } from '../../dev/scripts/prerequisites.mjs';
import { getAdminClient } from '../../dev/seed/adminClient.mjs';
import { seedSampleCodes } from '../../dev/seed/payabilityCodes.mjs';

/** Starts emulators that hold only the sample codes, and also serve the exported portal. */
export async function startTestBackend(addCleanup) {
  await rm(TEST_DATA_DIRECTORY, { recursive: true, force: true });
  await startBackend(
    {
      ports: TEST_PORTS,
      host: '127.0.0.1',
      dataDirectory: TEST_DATA_DIRECTORY,
      portalDirectory: PORTAL_DIRECTORY,
    },
    addCleanup,
  );
  await seedSampleCodes(getAdminClient().firestore);
}

/** Exports the dev entry for the web, as a production build. */
export async function exportPortal(addCleanup) {
  const args = ['export', '--platform', 'web', '--output-dir', `../${PORTAL_DIRECTORY}`, 'dev'];
  const expo = startExpo(args, { stdio: ['ignore', 'ignore', 'inherit'] });
  addCleanup(expo.stop);
  if ((await expo.exit) !== 0) throw new SetupError('The portal could not be exported.');
}
