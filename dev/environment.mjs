// The "demo-" prefix keeps the emulators from contacting a real project.
export const PROJECT_ID = 'demo-scrubfolio';
export const DEFAULT_APP_PORT = 8081;

const SERVICE_NAMES = [
  'app',
  'auth',
  'firestore',
  'functions',
  'inbox',
  'smtp',
  'firestoreWebsocket',
  'hub',
  'logging',
  'eventarc',
  'tasks',
];

/** Each service listens at a fixed offset from `appPort`, so a bundle finds them from its own URL. */
export function getPorts(appPort) {
  return Object.fromEntries(SERVICE_NAMES.map((name, offset) => [name, appPort + offset]));
}

export function getFunctionsUrl(hostname, ports) {
  return `http://${hostname}:${ports.functions}/${PROJECT_ID}/us-central1`;
}

/** Returns the variables that point the Admin SDK and the dev functions at the emulators. */
export function getEmulatorVariables(ports) {
  return {
    APP_PORT: String(ports.app),
    GCLOUD_PROJECT: PROJECT_ID,
    FIREBASE_AUTH_EMULATOR_HOST: `127.0.0.1:${ports.auth}`,
    FIRESTORE_EMULATOR_HOST: `127.0.0.1:${ports.firestore}`,
    METADATA_SERVER_DETECTION: 'none',
  };
}
