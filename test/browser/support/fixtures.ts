import assert from 'node:assert/strict';

import { test as baseTest, expect, type Page } from '@playwright/test';

import { type PreviewServer, startPreviewServer } from './preview-server';

interface TestFixtures {
  /** A page with its own storage and simulator. */
  secondDevicePage: Page;
}

export const test = baseTest.extend<TestFixtures, { previewServer: PreviewServer }>({
  previewServer: [
    async ({}, provideFixture) => {
      assert(process.env.PREVIEW_DIRECTORY, 'The global setup did not set PREVIEW_DIRECTORY');
      const previewServer = await startPreviewServer(process.env.PREVIEW_DIRECTORY);
      await provideFixture(previewServer);
      await previewServer.stop();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ previewServer }, provideFixture) => provideFixture(previewServer.url),

  page: async ({ page }, provideFixture) => {
    await provideFixture(page);
    expect(await page.pageErrors(), 'uncaught errors in the page').toEqual([]);
  },

  secondDevicePage: async ({ browser }, provideFixture) => {
    const context = await browser.newContext();
    await provideFixture(await context.newPage());
    await context.close();
  },
});
