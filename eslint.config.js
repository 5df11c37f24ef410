const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

/** A directory of `src` may import only from its own row and from later rows. */
const LAYERS = [
  ['app'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['workflows'],
  ['rendering', 'storage'],
  ['services'],
  ['logic'],
  ['data', 'theme', 'types'],
];

const layerZones = LAYERS.slice(1).map((directories, previousLayerIndex) => ({
  target: directories.map((directory) => `./src/${directory}`),
  from: LAYERS.slice(0, previousLayerIndex + 1)
    .flat()
    .map((directory) => `./src/${directory}`),
  message: 'This import runs against the layer order in docs/architecture.md.',
}));

const HERMES_MESSAGE = 'Hermes does not implement this built-in.';
const HERMES_MISSING_GLOBALS = ['crypto', 'DOMParser', 'Temporal', 'WebAssembly', 'window', 'document'];
const HERMES_MISSING_PROPERTIES = [
  { property: 'toSorted' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'Segmenter' },
];

const TEST_FILES = ['**/*.test.{ts,tsx}'];

module.exports = defineConfig([
  globalIgnores(['dist', '**/.expo', 'android', 'ios', 'coverage', 'test-results', '**/expo-env.d.ts']),
  expoConfig,
  {
    rules: {
      curly: 'error',
      'no-empty': 'error',
      'no-nested-ternary': 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'parent', 'sibling'],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    rules: {
      // TypeScript checks these, and they parse every imported package.
      'import/default': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-import-type-side-effects': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  { files: ['dev/index.ts'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: ['index.tsx', 'src/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            {
              target: ['./src', './index.tsx'],
              from: ['./dev', './e2e', './scripts', './test'],
              message: 'The phone bundles must not contain development or test code.',
            },
          ],
        },
      ],
      'no-restricted-globals': ['error', ...HERMES_MISSING_GLOBALS.map((name) => ({ name, message: HERMES_MESSAGE }))],
      'no-restricted-properties': [
        'error',
        ...HERMES_MISSING_PROPERTIES.map((entry) => ({ ...entry, message: HERMES_MESSAGE })),
      ],
    },
  },
  {
    files: ['src/{logic,data,types}/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { regex: '^(react|expo|@expo/|@shopify/)', message: 'This layer is pure TypeScript with no UI imports.' },
          ],
        },
      ],
    },
  },
]);
