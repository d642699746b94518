import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { configs as typescriptConfigs } from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**'];

// A layer imports only from itself and from the layers after it.
const APP_LAYERS = [
  ['app'],
  ['components'],
  ['hooks'],
  ['lib'],
  ['store', 'apis', 'services'],
  ['constants'],
  ['domain'],
];
const APP_DIRECTORIES = APP_LAYERS.flat();

const IMPORT_ZONES = [
  ...APP_LAYERS.slice(1).map((directories, index) => ({
    target: directories,
    from: APP_LAYERS.slice(0, index + 1).flat(),
  })),
  { target: 'server', from: APP_DIRECTORIES.filter((directory) => directory !== 'domain') },
  { target: 'components/core', from: 'components', except: ['core'] },
  { target: 'domain', from: 'server' },
  {
    target: [...APP_DIRECTORIES, 'server', 'index.ts', 'registerApp.tsx'],
    from: ['dev', 'tests', 'benchmarks'],
  },
];

// Node and Chromium have these, so no test would notice that the phone's engine does not.
const BUILT_INS_MISSING_FROM_HERMES = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'] },
  { object: 'crypto' },
].map((builtIn) => ({ ...builtIn, message: 'Hermes does not implement it on every platform.' }));

export default defineConfig([
  globalIgnores(['**/.expo/', '**/dist/', 'ios/', 'android/', 'dev/.data/', '**/expo-env.d.ts']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: 'tsconfig.json' } } },
    rules: {
      'no-nested-ternary': 'error',
      // tsc reports the same errors without parsing every dependency again.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['dev/*/*.config.js', '**/*.cjs'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptConfigs.recommended],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
    },
  },
  {
    files: APP_DIRECTORIES.map((directory) => `${directory}/**/*.{ts,tsx}`),
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': ['error', ...BUILT_INS_MISSING_FROM_HERMES],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: ['@dockmile/server', '@dockmile/server/*', '@/server/*'],
              allowTypeImports: true,
              message: 'The app imports only types from the server.',
            },
          ],
        },
      ],
    },
  },
]);
