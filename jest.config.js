const ESM_ONLY_PACKAGES = ['is-network-error', 'p-retry', 'p-timeout'];
/** These need Flow removal, Expo's inlined constants or the worklet transform. */
const BABEL_PACKAGES = ['@?expo', '@?react-native'];
const ESBUILD_PACKAGES = [
  ...ESM_ONLY_PACKAGES,
  '@?firebase',
  '@react-navigation/[^/]+',
  '@sentry[^/]*',
  '@shopify/flash-list',
  'lucide-react-native',
  'react-native-calendars',
  'react-native-reanimated',
  'standard-navigation',
  'uuid',
];

function createPhoneProject(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    displayName: platform,
    // Recorded calls would keep every rendered tree in memory.
    clearMocks: true,
    testMatch: ['<rootDir>/tests/phone/index.js'],
    roots: ['<rootDir>/src', '<rootDir>/tests'],
    testEnvironment: '<rootDir>/tests/support/phone/environment.js',
    resolver: '<rootDir>/tests/support/phone/resolver.js',
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/phone/setup.js'],
    transform: {
      [`/node_modules/(${ESBUILD_PACKAGES.join('|')})/.*\\.(m?js|tsx?)$`]:
        '<rootDir>/tests/support/phone/esbuildTransformer.js',
      ...preset.transform,
      '\\.mjs$': preset.transform['\\.[jt]sx?$'],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${[...BABEL_PACKAGES, ...ESBUILD_PACKAGES].join('|')})`,
      '/lib/commonjs/.*\\.js$',
      ...preset.transformIgnorePatterns.slice(1),
    ],
    moduleNameMapper: {
      // The compiled build lacks the worklet transform.
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
      ...preset.moduleNameMapper,
    },
  };
}

function createNodeProject(displayName, roots) {
  return {
    displayName,
    roots: roots.map((root) => `<rootDir>/${root}`),
    transform: {
      '\\.m?js$': [
        'babel-jest',
        { configFile: false, plugins: ['@babel/plugin-transform-modules-commonjs'] },
      ],
    },
    transformIgnorePatterns: [`/node_modules/(?!${ESM_ONLY_PACKAGES.join('|')})`],
  };
}

module.exports = {
  testTimeout: 60_000,

  projects: [
    createNodeProject('unit', ['src', 'functions', 'scripts', 'tests/sync']),
    {
      ...createNodeProject('server', ['tests/rules', 'tests/functions']),
      setupFilesAfterEnv: ['<rootDir>/tests/support/serverSetup.js'],
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
