import { SetupError } from './prerequisites.mjs';

/**
 * Runs `main(addCleanup)` and exits with the code that it returns. The cleanups run in reverse
 * order when it ends, fails or is interrupted.
 */
export async function runScript(main) {
  const cleanups = [];
  const interruption = new Promise((resolve) => {
    ['SIGINT', 'SIGTERM', 'SIGHUP'].forEach((signal) => process.on(signal, () => resolve(130)));
  });

  let exitCode = 1;
  try {
    exitCode = await Promise.race([main((cleanup) => cleanups.unshift(cleanup)), interruption]);
  } catch (error) {
    console.error(error instanceof SetupError ? error.message : error);
  }
  while (cleanups.length > 0) await cleanups.shift()();
  process.exit(exitCode);
}
