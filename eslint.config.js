const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

// A directory under src/ may import only from its own row and the rows below it.
const LAYERS = [
  ['app'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['contexts'],
  ['services'],
  ['persistence'],
  ['api', 'styles', 'utils'],
  ['domain'],
  ['constants'],
];

const layerZones = LAYERS.slice(1).map((directories, index) => ({
  target: directories.map((directory) => `./src/${directory}`),
  from: LAYERS.slice(0, index + 1).flatMap((layer) => layer.map((directory) => `./src/${directory}`)),
}));

const INTL_APIS_MISSING_IN_HERMES = [
  'DisplayNames',
  'ListFormat',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
];

module.exports = defineConfig([
  globalIgnores(['server', 'dist', 'android', 'ios', 'test-results', '**/.expo', 'src/api/schema.d.ts']),
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  {
    // tsc does not check tests, so ESLint reports their undefined names.
    files: [...TEST_FILES, 'bench/**'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
    rules: { 'no-undef': 'error' },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, { target: './src', from: ['./dev', './e2e', './server', './test'] }] },
      ],
      'no-restricted-globals': ['error', { name: '__DEV__', message: 'Pass a stand-in from dev/ instead.' }],
      'no-restricted-properties': [
        'error',
        ...INTL_APIS_MISSING_IN_HERMES.map((property) => ({
          object: 'Intl',
          property,
          message: 'Hermes does not implement it.',
        })),
      ],
    },
  },
]);
