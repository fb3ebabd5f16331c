import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './test/support/chromium';

export default defineConfig({
  testDir: 'test/browser',
  testMatch: '*.spec.ts',
  fullyParallel: true,
  // More than two cores' worth, since a test spends half of its time waiting out the double-tap guard.
  workers: 4,
  forbidOnly: true,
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
