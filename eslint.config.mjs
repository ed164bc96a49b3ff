import js from '@eslint/js';
import jest from 'eslint-plugin-jest';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**'];

const forbidDirectories = (...directories) => ({
  regex: `^(\\.{1,2}/)+(${directories.join('|')})(/|$)`,
  message: `This layer must not import from: ${directories.join(', ')}.`,
});

const DEV_CODE = forbidDirectories('dev', 'tests', 'benchmarks');

const NATIVE_LIBRARIES = {
  group: [
    '@lodev09/*',
    '@notifee/*',
    '@react-native-async-storage/*',
    '@react-native-clipboard/*',
    '@react-native-community/*',
    'react-native-device-info',
    'react-native-haptic-feedback',
    'react-native-image-picker',
    'react-native-keychain',
    'react-native-localize',
    'react-native-nitro-*',
    'react-native-share',
    'react-native-vision-camera*',
  ],
  message: 'Import a native library only in its src/services/device adapter.',
};

const FIREBASE_SDK = {
  regex: '^firebase(/|$)',
  message: 'Import the Firebase SDK only in client/ and src/services/.',
};

const APP_BOUNDARY = [
  DEV_CODE,
  forbidDirectories('functions', 'backoffice'),
  { regex: '^(node:|firebase-admin)', message: 'The app has no Node APIs.' },
  {
    regex: '^date-fns(-tz|/locale)?$',
    message: 'Import date-fns/<function>: Metro bundles a whole index file.',
  },
];

const restrictImports = (files, patterns) => ({
  files,
  ignores: TEST_FILES,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

const restrictAppLayer = (files, ...upperLayers) =>
  restrictImports(files, [
    ...APP_BOUNDARY,
    NATIVE_LIBRARIES,
    FIREBASE_SDK,
    ...upperLayers.map(layer => forbidDirectories(layer)),
  ]);

export default defineConfig(
  globalIgnores(['build/', 'functions/lib/', 'android/', 'ios/']),
  js.configs.recommended,
  typescript.configs.strict,
  {
    languageOptions: { globals: globals.node },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'no-restricted-globals': ['error', '__DEV__'],
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.js'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['{src,backoffice,dev}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: TEST_FILES,
    ignores: ['tests/browser/**', 'tests/screenshots/**'],
    extends: [jest.configs['flat/recommended']],
    rules: {
      'jest/expect-expect': ['error', { assertFunctionNames: ['expect*'] }],
    },
  },

  restrictImports(['index.js', 'scripts/**'], [DEV_CODE]),
  restrictImports(
    ['domain/**'],
    [
      DEV_CODE,
      forbidDirectories('src', 'client', 'functions', 'backoffice'),
      {
        regex: '^(node:|react|@react|firebase)',
        message: 'domain/ imports no React, Firebase or Node module.',
      },
    ],
  ),
  restrictImports(
    ['client/**'],
    [DEV_CODE, forbidDirectories('src', 'functions', 'backoffice')],
  ),
  restrictImports(
    ['functions/**'],
    [DEV_CODE, forbidDirectories('src', 'client', 'backoffice')],
  ),
  restrictImports(
    ['backoffice/**'],
    [DEV_CODE, forbidDirectories('src', 'functions')],
  ),
  restrictAppLayer(['src/**']),
  restrictAppLayer(['src/{components,hooks}/**'], 'screens'),
  restrictAppLayer(['src/stores/**'], 'screens', 'components', 'hooks'),
  restrictImports(
    ['src/services/**'],
    [...APP_BOUNDARY, forbidDirectories('screens', 'hooks', 'stores')],
  ),
  {
    files: ['functions/src/**'],
    ignores: ['functions/src/core/firestore.ts'],
    rules: {
      'no-restricted-properties': [
        'error',
        ...['where', 'orderBy'].map(property => ({
          property,
          message:
            'Declare the query in domain/<area>/queries.ts, where its index is checked.',
        })),
      ],
    },
  },
);
