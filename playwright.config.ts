import { defineConfig } from '@playwright/test';
import { findChromium } from './dev/server/chromium';

const port = process.env.TEST_PORT ?? '8099';
const baseURL = `http://localhost:${port}`;

export default defineConfig({
  testDir: 'test/browser',
  testMatch: '*.spec.ts',
  globalSetup: './test/browser/support/compile-bundle.ts',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    // With a camera present and no permission granted, the camera is denied.
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--use-fake-device-for-media-stream',
        '--disable-gpu',
        '--disable-software-rasterizer',
      ],
    },
    permissions: [],
  },
  webServer: {
    command: `npm run dev -- --port ${port}`,
    url: baseURL,
    reuseExistingServer: process.env.TEST_PORT !== undefined,
    timeout: 120_000,
  },
});
