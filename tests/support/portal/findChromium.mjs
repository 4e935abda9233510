import { existsSync } from 'node:fs';
import path from 'node:path';

import { SetupError } from '../../../dev/scripts/prerequisites.mjs';

// The headless shell uses the least CPU time, so it comes first.
const EXECUTABLE_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

/** Returns CHROMIUM_PATH, or the first Chromium on PATH. */
export function findChromium() {
  const candidates = EXECUTABLE_NAMES.flatMap((name) =>
    process.env.PATH.split(path.delimiter).map((directory) => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) {
    throw new SetupError('Chromium was not found. Install it, or set CHROMIUM_PATH.');
  }
  return executablePath;
}
