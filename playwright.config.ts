import { defineConfig } from '@playwright/test';

import { findChromium } from './test/support/find-chromium';

// Playwright sets FORCE_COLOR for its workers, and Node warns when both variables are set.
delete process.env.NO_COLOR;

export default defineConfig({
  testDir: 'test/browser',
  testMatch: '*.spec.ts',
  globalSetup: './test/browser/support/global-setup.ts',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    launchOptions: { executablePath: findChromium() },
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
