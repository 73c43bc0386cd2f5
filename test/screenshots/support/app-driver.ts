import type { BrowserContextOptions, Locator, Page } from '@playwright/test';

import { getTextField, getVisibleText } from '../../browser/support/locators';
import type { TestServer } from '../../support/test-server';

const START_TIME = new Date('2026-10-06T09:17:00Z');
const ACTION_DURATION_MS = 100;

export const CONTEXT_OPTIONS = {
  viewport: { width: 390, height: 844 },
  locale: 'en-US',
  timezoneId: 'UTC',
} satisfies BrowserContextOptions;

type Role = Parameters<Page['getByRole']>[0];

/** Operates one page as a user does. A string matches a whole name, but any part of a text. */
export interface AppDriver {
  page: Page;
  apiServer: TestServer;
  ignoredFindings: RegExp[];
  getControl: (name: string | RegExp, role?: Role) => Locator;
  tapControl: (name: string | RegExp, role?: Role) => Promise<void>;
  fillField: (label: string, value: string) => Promise<void>;
  waitForText: (text: string | RegExp) => Promise<void>;
  advanceClock: (durationMs: number) => Promise<void>;
  /** Declares a finding that the state causes on purpose. */
  ignoreFinding: (pattern: RegExp) => void;
}

/** Pauses the page's clock, so that a transient state lasts and every run shows the same times. */
export async function createAppDriver(page: Page, apiServer: TestServer): Promise<AppDriver> {
  const ignoredFindings: RegExp[] = [];
  await page.clock.pauseAt(START_TIME);

  function getControl(name: string | RegExp, role: Role = 'button'): Locator {
    return page.getByRole(role, { name, exact: true });
  }

  return {
    page,
    apiServer,
    ignoredFindings,
    getControl,
    async tapControl(name, role) {
      await getControl(name, role).click();
      await page.clock.runFor(ACTION_DURATION_MS);
    },
    async fillField(label, value) {
      await getTextField(page, label).fill(value);
      await page.clock.runFor(ACTION_DURATION_MS);
    },
    waitForText: (text) => getVisibleText(page, text).first().waitFor(),
    advanceClock: (durationMs) => page.clock.runFor(durationMs),
    ignoreFinding: (pattern) => void ignoredFindings.push(pattern),
  };
}
