const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const jestPlugin = require('eslint-plugin-jest');
const globals = require('globals');

// Zod 4's entry points include every locale, 85 KB gzipped, so the app imports "zod/v3".
const BARREL_IMPORTS = ['lucide-react-native', 'date-fns', 'lodash', 'zod', 'zod/mini'].map(
  (name) => ({
    name,
    message: 'Import a subpath: Metro bundles the whole package.',
  }),
);
const FIREBASE_IMPORTS = { regex: '^firebase/', message: 'Only src/services imports Firebase.' };

// A browser draws such text, but a phone throws.
const TEXT_OUTSIDE_TEXT_ELEMENT = {
  selector:
    'JSXElement[openingElement.name.name!=/(Text|Title)$/] > :matches(JSXText[value=/\\S/], JSXExpressionContainer[expression.type="Literal"])',
  message: 'Put text, including a space, inside AppText.',
};

function forbidImports(target, sources) {
  return { target: `src/${target}`, from: sources.map((source) => `src/${source}`) };
}

module.exports = defineConfig([
  { ignores: ['dist', '.cache', 'ios', 'android', '**/.expo', 'dev/.data'] },
  expoConfig,
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      curly: ['error', 'multi-line'],
      'max-lines': ['error', 250],
      'no-empty': 'error',
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'prefer-const': 'error',
    },
    settings: {
      // Subpaths such as "firebase-admin/app" exist only in their package's exports map.
      'import/resolver': {
        typescript: { conditionNames: ['react-native', 'node', 'import', 'require', 'default'] },
      },
      'import/ignore': ['node_modules'],
    },
  },
  {
    files: ['index.js', 'src/**', 'functions/**'],
    ignores: ['**/*.test.js'],
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: ['index.js', 'src', 'functions'], from: ['dev', 'tests'] },
            { target: 'functions', from: 'src' },
            { target: 'src', from: 'functions' },
            forbidImports('features', ['app']),
            forbidImports('services', ['app', 'features', 'shared']),
            forbidImports('domain', ['app', 'features', 'services', 'shared']),
            forbidImports('shared', ['app', 'features', 'services', 'domain']),
          ],
        },
      ],
      'no-restricted-globals': ['error', '__DEV__'],
    },
  },
  {
    files: ['src/**'],
    rules: {
      'no-console': 'error',
      'no-restricted-syntax': ['error', TEXT_OUTSIDE_TEXT_ELEMENT],
      'no-restricted-imports': ['error', { paths: BARREL_IMPORTS, patterns: [FIREBASE_IMPORTS] }],
    },
  },
  {
    files: ['src/services/**'],
    rules: { 'no-restricted-imports': ['error', { paths: BARREL_IMPORTS }] },
  },
  {
    files: ['*.config.js', '{benchmarks,dev,functions,plugins,scripts,tests}/**', '**/*.test.js'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['tests/support/**', 'tests/phone/index.js'],
    languageOptions: { globals: globals.jest },
  },
  { files: ['**/*.test.js'], ...jestPlugin.configs['flat/recommended'] },
]);
