const { availableParallelism } = require('node:os');

/** Packages that ship only ES modules or untranspiled source. Each entry is a name prefix. */
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@noble',
  '@op-engineering',
  'color',
  'dinero.js',
  'kysely',
  'leven',
  'hucre',
  'p-limit',
  'p-timeout',
  'yocto-queue',
];

const sharedOptions = {
  roots: ['<rootDir>/src', '<rootDir>/test'],
  // A global lookup is slow in Jest's sandbox, and pixel loops make millions.
  sandboxInjectedGlobals: ['Math'],
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
    '/node_modules/(react-native-(reanimated|worklets)/plugin|@react-native/babel-preset)/',
  ],
};

function createPhoneProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.tsx', '**/src/phone/**/*.test.ts'],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: [
      '<rootDir>/test/setup/all-tests.ts',
      '<rootDir>/test/setup/phone-tests.ts',
    ],
  };
}

module.exports = {
  // On two cores, Jest's default is a single worker.
  maxWorkers: Math.max(2, availableParallelism() - 1),
  testTimeout: 120_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['**/*.test.ts', '!**/src/phone/**'],
      transform: {
        // Only Babel hoists `jest.mock` calls.
        '\\.test\\.ts$': 'babel-jest',
        '\\.[cm]?[jt]sx?$': '<rootDir>/test/setup/esbuild-transformer.js',
      },
      setupFilesAfterEnv: ['<rootDir>/test/setup/all-tests.ts'],
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
