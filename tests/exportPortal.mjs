import { exportPortal } from './support/startTestBackend.mjs';
import { runScript } from '../dev/scripts/runScript.mjs';

await runScript(exportPortal);
