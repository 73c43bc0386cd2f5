import assert from 'node:assert/strict';

import { test as baseTest, expect, type Page } from '@playwright/test';

import { type PreviewServer, startPreviewServer } from './preview-server';

interface TestFixtures {
  /** A page with its own storage and simulator. */
  secondDevicePage: Page;
}

interface WorkerFixtures {
  previewDirectory: string | undefined;
  previewServer: PreviewServer;
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  previewDirectory: [process.env.PREVIEW_DIRECTORY, { scope: 'worker' }],

  previewServer: [
    async ({ previewDirectory }, provideFixture) => {
      assert(previewDirectory, 'The global setup did not set PREVIEW_DIRECTORY');
      const previewServer = await startPreviewServer(previewDirectory);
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
