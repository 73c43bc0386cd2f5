import { setTimeout } from 'node:timers/promises';

import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { COLOR_SCHEMES, setColorScheme } from '../support/appearance';

const POLL_INTERVAL_MS = 50;

// Contrast, names and roles. Rules for a document's structure or a keyboard do not apply to a phone.
const AXE_OPTIONS = {
  runOnly: ['cat.color', 'cat.aria', 'cat.name-role-value', 'cat.forms', 'cat.text-alternatives'],
  rules: {
    'color-contrast-enhanced': { enabled: false },
    'document-title': { enabled: false },
    'nested-interactive': { enabled: true },
  },
};

async function runAxe(page: Page) {
  // Legacy mode runs in the page itself, where the default opens a second page for each analysis.
  const analysis = new AxeBuilder({ page }).setLegacyMode().options(AXE_OPTIONS).analyze();
  // axe yields through zero-delay timers, which a paused clock runs only on request.
  while (!(await Promise.race([analysis, setTimeout(POLL_INTERVAL_MS)]))) {
    await page.clock.runFor(1);
  }
  return analysis;
}

/** Returns one line for each element that violates a rule, in each color scheme. */
export async function findAxeViolations(page: Page): Promise<string[]> {
  const findings: string[] = [];
  for (const colorScheme of COLOR_SCHEMES) {
    await setColorScheme(page, colorScheme);
    for (const { id, nodes } of (await runAxe(page)).violations) {
      for (const { any, all, none, html } of nodes) {
        const [failedCheck] = [...any, ...all, ...none];
        findings.push(`${colorScheme}: axe ${id}: ${failedCheck?.message}: ${html}`);
      }
    }
  }
  return findings;
}
