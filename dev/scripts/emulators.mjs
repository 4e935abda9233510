import { createWriteStream } from 'node:fs';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { PROJECT_ID } from '../environment.mjs';
import { startProcess } from './childProcess.mjs';
import { SetupError } from './prerequisites.mjs';

/** Serves the portal with the production headers, which here also allow requests to localhost. */
function buildHostingConfig({ rewrites, headers }, portalDirectory) {
  return {
    public: portalDirectory,
    rewrites,
    headers: JSON.parse(
      JSON.stringify(headers).replace('connect-src', 'connect-src http://localhost:*'),
    ),
  };
}

async function buildConfig({ ports, host, portalDirectory }) {
  const { firestore, functions, hosting } = JSON.parse(await readFile('firebase.json', 'utf8'));
  const getAddress = (serviceName) => ({ host, port: ports[serviceName] });
  const getLocalAddress = (serviceName) => ({ host: '127.0.0.1', port: ports[serviceName] });
  return {
    firestore,
    functions: { ...functions, source: 'dev/functions' },
    hosting: portalDirectory && buildHostingConfig(hosting, portalDirectory),
    emulators: {
      auth: getAddress('auth'),
      firestore: { ...getAddress('firestore'), websocketPort: ports.firestoreWebsocket },
      functions: getAddress('functions'),
      hosting: portalDirectory && getAddress('app'),
      hub: getLocalAddress('hub'),
      logging: getLocalAddress('logging'),
      eventarc: getLocalAddress('eventarc'),
      tasks: getLocalAddress('tasks'),
      ui: { enabled: false },
      singleProjectMode: false,
    },
  };
}

function waitForLine(stream, text) {
  return new Promise((resolve) => {
    createInterface({ input: stream }).on('line', (line) => line.includes(text) && resolve(true));
  });
}

/**
 * Starts the emulators on `host`, with Hosting if there is a `portalDirectory`. With `isPersistent`
 * they load their data from `dataDirectory` and save it there when they stop.
 */
export async function startEmulators(options, addCleanup) {
  const { ports, dataDirectory, isPersistent } = options;
  // The CLI resolves paths against its config file, which must therefore be in the project root.
  const configPath = `firebase.${ports.app}.json`;
  await writeFile(configPath, JSON.stringify(await buildConfig(options)));
  addCleanup(() => rm(configPath));

  const exportDirectory = path.join(dataDirectory, 'emulators');
  await mkdir(exportDirectory, { recursive: true });
  const persistenceArgs = isPersistent ? ['--import', exportDirectory, '--export-on-exit'] : [];
  // With an inspector, all functions share one process. Otherwise each takes seconds to start its own.
  const inspectorArgs = ports.inspector ? [`--inspect-functions=${ports.inspector}`] : [];
  const args = [
    'emulators:start',
    '--project',
    PROJECT_ID,
    '--config',
    configPath,
    ...persistenceArgs,
    ...inspectorArgs,
  ];
  const { child, exit, stop } = startProcess('firebase', args, {
    // In its own process group it receives one interrupt; a second would abort the export.
    detached: true,
    stdio: ['ignore', 'pipe', 'pipe'],
    env: { NO_UPDATE_NOTIFIER: '1', FUNCTIONS_DISCOVERY_TIMEOUT: '60' },
  });
  addCleanup(stop);

  const logPath = path.join(dataDirectory, 'emulators.log');
  const logStream = createWriteStream(logPath);
  [child.stdout, child.stderr].forEach((stream) => stream.pipe(logStream, { end: false }));

  const isReady = await Promise.race([
    waitForLine(child.stdout, 'All emulators ready'),
    exit.then(() => false),
  ]);
  if (!isReady) throw new SetupError(`The Firebase emulators did not start. See ${logPath}.`);
}
