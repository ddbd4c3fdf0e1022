import {defineConfig} from '@playwright/test';

import {launchOptions} from '@scripts/lib/browser';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.e2e.ts',
  // Generous, since the GPU is software. Nothing here measures speed.
  timeout: 300_000,
  expect: {timeout: 45_000},
  workers: process.env.CI ? 2 : 1,
  // A test that needs its retry is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  forbidOnly: !!process.env.CI,
  reporter: 'list',
  use: {
    launchOptions: launchOptions(),
    viewport: {width: 360, height: 640},
    locale: 'en-GB',
    timezoneId: 'Asia/Tokyo',
    actionTimeout: 45_000,
    screenshot: 'only-on-failure',
  },
});
