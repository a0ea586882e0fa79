import { fixupConfigRules } from '@eslint/compat';
import reactNativeConfig from '@react-native/eslint-config/flat';

const FIREBASE_PACKAGES = ['firebase', 'firebase-admin', 'firebase-functions'];
const PHONE_ONLY_PACKAGES = [
  '@notifee/react-native',
  '@react-native-async-storage/async-storage',
  '@react-native-clipboard/clipboard',
  '@react-native-community',
  '@sentry/react-native',
  'react-native-blob-util',
  'react-native-config',
  'react-native-device-info',
  'react-native-get-random-values',
  'react-native-keychain',
  'react-native-localize',
  'react-native-maps',
  'react-native-pdf',
  'react-native-permissions',
  'react-native-share',
];
const OUTSIDE_APP = ['console', 'functions', 'scripts', 'dev', 'test'];

function restrictImports(files, directories, packages = []) {
  const patterns = [
    {
      regex: `^(\\./|(\\.\\./)+)(${directories.join('|')})(/|$)`,
      message: 'Imports run one way: see docs/architecture.md.',
    },
    ...packages.map((name) => ({
      regex: `^${name}(/|$)`,
      message: 'Import this package from a module under services/.',
    })),
  ];
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

export default [
  { ignores: ['android/', 'build/', 'ios/'] },
  ...fixupConfigRules(reactNativeConfig),
  {
    rules: {
      'curly': 'error',
      'no-console': 'error',
      'no-nested-ternary': 'error',
      'react/react-in-jsx-scope': 'off',
      'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
      'react-native/no-color-literals': 'error',
      'react-native/no-unused-styles': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['dev/**', 'scripts/**', 'test/**'],
    rules: { 'no-console': 'off' },
  },
  restrictImports(
    ['domain/**'],
    ['src', ...OUTSIDE_APP],
    ['react.*', '@react.*', 'node:.*', ...FIREBASE_PACKAGES]
  ),
  restrictImports(['index.js'], OUTSIDE_APP),
  restrictImports(['src/**'], OUTSIDE_APP, [
    ...FIREBASE_PACKAGES,
    ...PHONE_ONLY_PACKAGES,
  ]),
  restrictImports(
    ['src/hooks/**', 'src/utils/**'],
    ['components', ...OUTSIDE_APP],
    [...FIREBASE_PACKAGES, ...PHONE_ONLY_PACKAGES]
  ),
  restrictImports(['src/services/**'], ['components', 'hooks', ...OUTSIDE_APP]),
  restrictImports(
    ['functions/**'],
    ['src', 'console', 'scripts', 'dev', 'test']
  ),
  restrictImports(['console/**'], ['functions', 'scripts', 'dev', 'test']),
  restrictImports(['scripts/**'], ['dev', 'test']),
];
