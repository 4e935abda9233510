// Checks the settings, exports the production bundles into dist/, and checks those.
import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

import { buildAssociationFiles } from './associationFiles.mjs';
import { findBundleProblems, findSettingProblems } from './releaseChecks.mjs';

const readText = (path) => readFileSync(path, 'utf8');

/** A variable in the environment takes precedence over the file, as it does for Expo. */
function readSettingsFile(path) {
  const requiredNames = Object.keys(parseEnv(readText(`${path}.example`)));
  const fileValues = existsSync(path) ? parseEnv(readText(path)) : {};
  const entries = requiredNames.map((name) => [name, process.env[name] ?? fileValues[name]]);
  return { path, requiredNames, values: Object.fromEntries(entries) };
}

function exitOnProblems(problems) {
  problems.forEach((problem) => console.error(problem));
  if (problems.length > 0) process.exit(1);
}

/** Reads a bundle and removes its source map, which the portal must not serve. */
function consumeBundle(path) {
  const { sources } = JSON.parse(readText(`${path}.map`));
  rmSync(`${path}.map`);
  return { path, code: readText(path), sources };
}

const settingsFiles = ['.env', 'functions/.env'].map(readSettingsFile);
exitOnProblems(findSettingProblems(settingsFiles));

// Metro's cache would keep the values of earlier settings.
const exportArgs = ['export', '--platform', 'all', '--no-bytecode', '--source-maps', '--clear'];
execFileSync(process.execPath, ['node_modules/expo/bin/cli', ...exportArgs], { stdio: 'inherit' });

const bundlePaths = readdirSync('dist', { recursive: true }).filter((path) => path.endsWith('.js'));
exitOnProblems(bundlePaths.flatMap((path) => findBundleProblems(consumeBundle(`dist/${path}`))));

mkdirSync('dist/.well-known');
for (const [name, content] of Object.entries(buildAssociationFiles(settingsFiles[0].values))) {
  writeFileSync(`dist/.well-known/${name}`, JSON.stringify(content));
}
console.log(
  `The settings are complete, and ${bundlePaths.length} bundles contain nothing from dev/.`,
);
