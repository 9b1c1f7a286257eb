import { defineConfig } from '@playwright/test';

import { chromiumOnPath } from '../scripts/chromium.mjs';

export default defineConfig({
  globalSetup: '../server/test/support/scratch-folder.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    // The test server makes its own certificate.
    ignoreHTTPSErrors: true,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    // Without one on PATH, Playwright uses its own.
    launchOptions: { executablePath: chromiumOnPath() },
  },
});
