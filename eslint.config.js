import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const TEST_FILES = ['**/__tests__/**', '**/*.test.*', '**/*.spec.*', 'mobile/testing/**'];
const PHONE_SOURCE = ['mobile/index.ts', 'mobile/src/**', 'contract/src/**'];

/** Returns one zone per layer, which forbids imports from the layers listed before it. */
function createLayerZones(root, layers) {
  return layers.slice(1).map((directories, index) => ({
    target: directories.map((directory) => `${root}/${directory}`),
    from: layers
      .slice(0, index + 1)
      .flat()
      .map((directory) => `${root}/${directory}`),
    message: 'Imports point down the layers; see docs/architecture.md.',
  }));
}

const IMPORT_ZONES = [
  ...createLayerZones('./mobile/src', [
    ['app'],
    ['screens'],
    ['components', 'hooks'],
    ['stores'],
    ['services'],
    ['lib'],
  ]),
  ...createLayerZones('./server/src', [['routers', 'jobs'], ['services'], ['models']]),
  { target: './contract/src', from: ['./mobile', './server'] },
  { target: './mobile/src', from: './server' },
  { target: './server/src', from: './mobile' },
  {
    target: ['./contract/src', './mobile/src', './mobile/index.ts', './server/src'],
    from: ['./dev', './e2e', './bench', './mobile/testing', './server/testing'],
    message: 'Production code never imports development code.',
  },
  {
    target: './mobile/src/!(device)/**',
    from: './mobile/src/device/expo',
    message: 'Only an entry imports an adapter implementation.',
  },
  {
    target: './server/src/!(adapters)/**',
    from: './server/src/adapters/{directory,relay,smtp,system}*',
    message: 'Only an entry imports an adapter implementation.',
  },
];

const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'crypto', property: 'randomUUID' },
  { object: 'crypto', property: 'getRandomValues' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'Segmenter' },
].map((api) => ({ ...api, message: 'Hermes does not implement this API.' }));

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/.expo',
    'mobile/android',
    'mobile/ios',
    'dev/.data',
    'e2e/test-results',
  ]),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: 'mobile/tsconfig.json' } } },
    rules: {
      'no-nested-ternary': 'error',
      // The compiler checks imported names, and these rules parse every dependency to do the same.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...typescriptEslint.configs.recommended.at(-1).rules,
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    // A column helper's type is whatever drizzle infers for it.
    ignores: [...TEST_FILES, 'server/src/models/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: [...PHONE_SOURCE, 'server/src/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: IMPORT_ZONES },
      ],
    },
  },
  {
    files: PHONE_SOURCE,
    ignores: TEST_FILES,
    rules: { 'no-restricted-properties': ['error', ...MISSING_IN_HERMES] },
  },
  {
    files: TEST_FILES,
    rules: {
      '@typescript-eslint/no-explicit-any': 'off',
      // A `jest.mock` factory cannot use imports.
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
);
