import { parseArgs } from 'node:util';

// Where `npm run dev` runs Firestore by default.
const LOCAL_PROJECT_ID = 'demo-scrubfolio';
const LOCAL_FIRESTORE_PORT = 8083;

/** A problem that the operator can fix; it is printed without a stack trace. */
export class OperatorError extends Error {}

async function connectToLocalEmulator() {
  const host = (process.env.FIRESTORE_EMULATOR_HOST ??= `127.0.0.1:${LOCAL_FIRESTORE_PORT}`);
  process.env.METADATA_SERVER_DETECTION = 'none';
  await fetch(`http://${host}`).catch(() => {
    throw new OperatorError(
      `No emulator is running at ${host}. Start "npm run dev", or pass --project <id>.`,
    );
  });
}

/** Opens the Firestore of the deployed project `projectId` or, without one, of the local emulator. */
export async function openFirestore(projectId) {
  if (!projectId) await connectToLocalEmulator();
  const { initializeApp } = await import('firebase-admin/app');
  const { getFirestore } = await import('firebase-admin/firestore');
  return getFirestore(initializeApp({ projectId: projectId ?? LOCAL_PROJECT_ID }));
}

/** Runs `main({ values, positionals })` with the command line parsed by `options` and --project. */
export async function runOperatorCommand(options, main) {
  try {
    await main(
      parseArgs({ options: { project: { type: 'string' }, ...options }, allowPositionals: true }),
    );
  } catch (error) {
    const isExpected =
      error instanceof OperatorError || /^(ENOENT|EISDIR|ERR_PARSE_ARGS)/.test(error.code);
    console.error(isExpected ? error.message : error);
    process.exitCode = 1;
  }
}
