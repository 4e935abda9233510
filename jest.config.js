const ESM_ONLY_PACKAGES = ['is-network-error', 'p-retry', 'p-timeout'];
const TRANSFORMED_PACKAGES = [
  '@?expo',
  '@?react-native',
  '@?firebase/',
  '@react-navigation',
  '@sentry',
  '@shopify/flash-list',
  'lucide-react-native',
  ...ESM_ONLY_PACKAGES,
  'standard-navigation',
  'uuid',
];

function createPhoneProject(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    displayName: platform,
    testMatch: ['<rootDir>/tests/phone/index.js'],
    roots: ['<rootDir>/src', '<rootDir>/tests'],
    testEnvironment: '<rootDir>/tests/support/phone/environment.js',
    resolver: '<rootDir>/tests/support/phone/resolver.js',
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/phone/setup.js'],
    transform: { ...preset.transform, '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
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
  maxWorkers: Math.max(2, require('node:os').availableParallelism() - 1),
  projects: [
    createNodeProject('unit', ['src', 'functions', 'scripts', 'tests/sync']),
    createNodeProject('server', ['tests/rules', 'tests/functions']),
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
