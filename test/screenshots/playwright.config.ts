import baseConfig from '../../playwright.config';

export default {
  ...baseConfig,
  testDir: '.',
  globalSetup: '../browser/support/compile-bundle.ts',
  timeout: 300_000,
  use: { ...baseConfig.use, deviceScaleFactor: 1.5 },
};
