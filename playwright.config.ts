import { existsSync } from 'node:fs';
import path from 'node:path';

import { defineConfig } from '@playwright/test';

const chromium = ['chromium', 'chromium-browser', 'google-chrome']
  .flatMap((name) => (process.env.PATH ?? '').split(path.delimiter).map((folder) => path.join(folder, name)))
  .find((file) => existsSync(file));

export default defineConfig({
  testDir: 'tests/browser',
  outputDir: process.env.TEST_RESULTS_DIR ?? 'test-results',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    launchOptions: { executablePath: process.env.CHROMIUM ?? chromium },
    viewport: { width: 360, height: 740 },
    deviceScaleFactor: process.env.SCREENSHOTS === '1' ? 2 : 1,
    locale: 'en-GB',
    actionTimeout: 30_000,
    // Caching the whole app for each test is slow. Tests of opening offline allow it.
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
  },
});
