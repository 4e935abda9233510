import path from 'node:path';

import { getEmulatorVariables, getPorts } from '../../dev/environment.mjs';

const DEFAULT_TEST_APP_PORT = 8181;
const servicePorts = getPorts(Number(process.env.APP_PORT ?? DEFAULT_TEST_APP_PORT));

/** Tests use their own ports and data, so they can run beside `npm run dev`. */
export const TEST_PORTS = {
  ...servicePorts,
  inspector: Math.max(...Object.values(servicePorts)) + 1,
};
export const TEST_DATA_DIRECTORY = '.cache/test-data';
export const PORTAL_DIRECTORY = '.cache/portal';
export const PORTAL_URL = `http://localhost:${TEST_PORTS.app}`;

Object.assign(process.env, getEmulatorVariables(TEST_PORTS), {
  DATA_DIRECTORY: path.resolve(TEST_DATA_DIRECTORY),
});
