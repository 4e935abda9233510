import path from 'node:path';

import { getEmulatorVariables } from '../environment.mjs';
import { startEmulators } from './emulators.mjs';
import { checkCommands, checkPorts } from './prerequisites.mjs';
import { startInbox } from '../inbox/inbox.mjs';

/** Starts the SMTP inbox and the emulators, and points this process and its children at them. */
export async function startBackend({ onMessage, ...options }, addCleanup) {
  checkCommands();
  await checkPorts(options.ports);
  Object.assign(process.env, getEmulatorVariables(options.ports), {
    DATA_DIRECTORY: path.resolve(options.dataDirectory),
  });
  await startInbox({ ports: options.ports, host: options.host, onMessage });
  await startEmulators(options, addCleanup);
}
