import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './test/support/chromium';

export default defineConfig({
  globalSetup: './test/support/build-preview.ts',
  testMatch: '*.spec.ts',
  fullyParallel: true,
  forbidOnly: true,
  // The report lists a test that passes only on its retry as flaky.
  retries: process.env.CI ? 1 : 0,
  workers: '50%',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    launchOptions: getChromiumLaunchOptions(),
    viewport: { width: 390, height: 844 },
    locale: 'en-IE',
    timezoneId: 'Europe/Dublin',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'flows', testDir: 'test/flows' },
    { name: 'screenshots', testDir: 'test/screenshots', use: { deviceScaleFactor: 2 } },
  ],
});
