// Strings that occur only in dev/ or in the emulator support that only dev/ calls.
const DEV_MARKERS = ['demo-scrubfolio', 'demo-api-key', 'jordan@example.com', 'admin@example.com'];

/** `files` is a list of `{ path, requiredNames, values }`. Returns one message per problem. */
export function findSettingProblems(files) {
  const [firstFile, secondFile] = files;
  const missingSettings = files.flatMap(({ path, requiredNames, values }) =>
    requiredNames.filter((name) => !values[name]).map((name) => `${name} is missing from ${path}`),
  );
  const conflicts = Object.keys(firstFile.values)
    .filter(
      (name) =>
        firstFile.values[name] &&
        secondFile.values[name] &&
        firstFile.values[name] !== secondFile.values[name],
    )
    .map((name) => `${name} differs between ${firstFile.path} and ${secondFile.path}`);
  return [...missingSettings, ...conflicts];
}

/** `sources` are the module paths from the bundle's source map. Returns one message per problem. */
export function findBundleProblems({ path, code, sources }) {
  const devModules = sources.filter((source) => /^\/?dev\//.test(source));
  const devMarkers = DEV_MARKERS.filter((marker) => code.includes(marker));
  return [...devModules, ...devMarkers].map((name) => `${path} contains ${name}`);
}
