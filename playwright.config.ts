import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './test/support/chromium';

export default defineConfig({
  testDir: 'test/browser',
  testMatch: '*.spec.ts',
  fullyParallel: true,
  // More than two cores' worth, since a test spends half of its time waiting out the double-tap guard.
  workers: 4,
  forbidOnly: true,
  // A test that passes only on its second try is listed as flaky in CI's output.
  retries: process.env.CI ? 1 : 0,
  timeout: 300_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    launchOptions: chromiumOptions(),
    actionTimeout: 30_000,
    // Caching and compiling the whole app on every device is slow. A test that needs it passes 'allow' to `open`.
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
  },
});
