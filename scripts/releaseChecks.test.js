import { buildAssociationFiles } from './associationFiles.mjs';
import { findBundleProblems, findSettingProblems } from './releaseChecks.mjs';

function buildFiles(appValues, functionValues) {
  return [
    { path: '.env', requiredNames: ['PORTAL_URL'], values: appValues },
    { path: 'functions/.env', requiredNames: ['PORTAL_URL'], values: functionValues },
  ];
}

test('names a missing setting', () => {
  expect(findSettingProblems(buildFiles({ PORTAL_URL: 'a' }, {}))).toEqual([
    'PORTAL_URL is missing from functions/.env',
  ]);
});

test('names a setting that differs between the app and the functions', () => {
  expect(findSettingProblems(buildFiles({ PORTAL_URL: 'a' }, { PORTAL_URL: 'b' }))).toEqual([
    'PORTAL_URL differs between .env and functions/.env',
  ]);
});

test('names a module from dev/ in a bundle', () => {
  const bundle = {
    path: 'index.js',
    code: '',
    sources: ['/src/app/App.js', '/dev/emulatorOptions.js'],
  };

  expect(findBundleProblems(bundle)).toEqual(['index.js contains /dev/emulatorOptions.js']);
});

test('the association files name the configured apps', () => {
  const files = buildAssociationFiles({
    APPLICATION_ID: 'org.example.cards',
    APPLE_TEAM_ID: 'TEAM',
    ANDROID_CERT_FINGERPRINTS: 'ab:cd, EF:01',
  });

  expect(files).toMatchObject({
    'apple-app-site-association': { webcredentials: { apps: ['TEAM.org.example.cards'] } },
    'assetlinks.json': [
      {
        target: { package_name: 'org.example.cards', sha256_cert_fingerprints: ['AB:CD', 'EF:01'] },
      },
    ],
  });
});
