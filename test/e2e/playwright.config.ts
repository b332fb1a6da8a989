import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from '../../dev/chromium';

export default defineConfig({
  globalSetup: './support/build-web-app.ts',
  outputDir: '../../test-results',
  reporter: 'list',
  // A test that passes on a retry is reported as flaky.
  retries: process.env.CI ? 2 : 0,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: getLaunchOptions(),
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    screenshot: 'only-on-failure',
  },
});
