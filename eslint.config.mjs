import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/*.spec.ts', '**/test/**'];

const DEV = ['@dayring/dev/**', '**/dev/**'];
const SERVER = ['@dayring/functions/**', 'firebase-admin', 'firebase-admin/**', 'firebase-functions/**'];
const OUTSIDE_APP = [...DEV, ...SERVER, 'node:*'];

/** Forbids the source in `files` to import the modules that match `patterns`. */
function forbidImports(files, patterns) {
  const message = 'This import runs against the dependency direction in docs/architecture.md.';
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [{ group: patterns, message }] }] },
  };
}

const PHONE_FILES = [
  'core/src/**',
  'catalog/data/**',
  'catalog/src/exercises/**',
  'mobile/{index.ts,src/**}',
];

// Node and Chromium have these, so no test would notice. TypeScript's ES2023 library rules out later additions.
const HERMES_MESSAGE = 'Hermes in React Native 0.86 lacks this.';
const MISSING_PROPERTIES = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { property: 'throwIfAborted' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Object', property: 'groupBy' },
  ...['DisplayNames', 'ListFormat', 'Locale', 'RelativeTimeFormat', 'Segmenter'].map((property) => ({
    object: 'Intl',
    property,
  })),
];
const MISSING_GLOBALS = ['Buffer', 'crypto', 'document', 'FinalizationRegistry', 'Iterator', 'localStorage'];
const ITERATOR_CALL =
  'CallExpression:matches([callee.property.name="matchAll"], [callee.property.name=/^(entries|keys|values)$/][arguments.length=0])';
const MISSING_SYNTAX = [
  'Literal[regex.flags=/v/]',
  `MemberExpression[property.name!="next"] > ${ITERATOR_CALL}.object`,
];

const NETWORK_MESSAGE = 'The app contacts only its own Firebase project, through the Api and Auth services.';
const NETWORK_GLOBALS = ['EventSource', 'fetch', 'WebSocket', 'XMLHttpRequest'];

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    'mobile/{android,ios}/',
    'catalog/output/',
    'dev/preview/public/',
    'test-results/',
  ]),
  expoConfig,
  { files: ['**/*.mts'], ...tseslint.configs.base },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx,mts}'],
    rules: {
      ...Object.assign({}, ...tseslint.configs.strict.map((config) => config.rules)),
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-empty-object-type': ['error', { allowInterfaces: 'with-single-extends' }],
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(webp|png|ttf|db|tflite)$'] }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
    },
  },
  {
    rules: {
      eqeqeq: 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', ['external', 'internal'], ['parent', 'sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
      // TypeScript checks these, and ESLint would parse every dependency to repeat the work.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
    },
  },
  {
    files: PHONE_FILES,
    ignores: [...TEST_FILES, 'catalog/src/exercises/writeContactSheets.ts'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...MISSING_GLOBALS.map((name) => ({ name, message: HERMES_MESSAGE })),
        ...NETWORK_GLOBALS.map((name) => ({ name, message: NETWORK_MESSAGE })),
      ],
      'no-restricted-properties': [
        'error',
        ...MISSING_PROPERTIES.map((property) => ({ ...property, message: HERMES_MESSAGE })),
      ],
      'no-restricted-syntax': [
        'error',
        ...MISSING_SYNTAX.map((selector) => ({ selector, message: HERMES_MESSAGE })),
      ],
    },
  },
  forbidImports(['core/src/**'], ['@dayring/*', 'react*', 'expo*', 'firebase*', 'node:*']),
  forbidImports(['functions/src/**', 'catalog/src/**'], [...DEV, '@dayring/mobile/**']),
  forbidImports(['mobile/index.ts', 'mobile/src/**'], OUTSIDE_APP),
  forbidImports(['mobile/src/screens/**'], [...OUTSIDE_APP, '**/stores/**']),
  forbidImports(['mobile/src/components/**'], [...OUTSIDE_APP, '**/stores/**', '**/screens/**']),
  forbidImports(['mobile/src/hooks/**'], [...OUTSIDE_APP, '**/screens/**', '**/components/**']),
  forbidImports(
    ['mobile/src/{stores,services}/**'],
    [...OUTSIDE_APP, '**/screens/**', '**/components/**', '**/hooks/**', '**/context/**'],
  ),
);
