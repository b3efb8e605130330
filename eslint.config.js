const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const NETWORK_GLOBALS = [
  'fetch',
  'XMLHttpRequest',
  'WebSocket',
  'EventSource',
  'RTCPeerConnection',
];
const NETWORK_METHODS = [
  'sendBeacon',
  'openURL',
  'downloadFileAsync',
  'createDownloadTask',
  'createUploadTask',
  'upload',
];
const NETWORK_MESSAGE = 'The app makes no network calls.';
const HERMES_MESSAGE = 'Hermes does not implement it.';

module.exports = defineConfig([
  globalIgnores(['android', 'ios', 'build', 'test-results', 'dev/public/generated', '**/.expo']),
  expoConfig,
  {
    rules: {
      // TypeScript and dependency-cruiser check imports, without parsing every dependency.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/ban-ts-comment': 'error',
    },
  },
  {
    files: ['**/*.config.js', 'plugins/**'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['index.ts', 'src/**'],
    ignores: ['**/*.test.*'],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...NETWORK_GLOBALS.map((name) => ({ name, message: NETWORK_MESSAGE })),
      ],
      'no-restricted-imports': ['error', { name: 'expo/fetch', message: NETWORK_MESSAGE }],
      'no-restricted-properties': [
        'error',
        ...[...NETWORK_GLOBALS, ...NETWORK_METHODS].map((property) => ({
          property,
          message: NETWORK_MESSAGE,
        })),
        { property: 'toSorted', message: HERMES_MESSAGE },
        { property: 'formatToParts', message: HERMES_MESSAGE },
        { object: 'Object', property: 'groupBy', message: HERMES_MESSAGE },
        { object: 'Map', property: 'groupBy', message: HERMES_MESSAGE },
        { object: 'Array', property: 'fromAsync', message: HERMES_MESSAGE },
        {
          object: 'Intl',
          allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'],
          message: HERMES_MESSAGE,
        },
        { property: 'throwIfAborted', message: "React Native's AbortSignal lacks it." },
      ],
    },
  },
]);
