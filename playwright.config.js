import { defineConfig } from '@playwright/test';

import { getChromiumLaunchOptions } from './test/support/chromium.js';

export default defineConfig({
  testDir: 'test/browser',
  testMatch: '*.spec.js',
  forbidOnly: true,
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  // These timeouts only end a hung test. Speed is measured by the benchmarks.
  timeout: 120_000,
  expect: { timeout: 30_000 },
  use: {
    launchOptions: getChromiumLaunchOptions(),
    actionTimeout: 30_000,
    // A service worker downloads the whole build again. Tests that reload offline allow it.
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
  },
});
