import { defineConfig } from '@playwright/test';
import { installedBrowser } from '../scripts/browser';

export default defineConfig({
  testDir: '.',
  fullyParallel: true,
  workers: 2,
  // A pass at the second try is still reported, as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'UTC',
    actionTimeout: 15_000,
    // A test's own routes do not see what a service worker answers. offline-start.spec.ts allows it.
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
    launchOptions: installedBrowser(),
  },
});
