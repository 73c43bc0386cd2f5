import path from 'node:path';

import type { Browser, Page } from '@playwright/test';

import type { PreviewServer } from '../browser/support/preview-server';
import type { CatalogEntry } from './catalog';
import { findAxeViolations } from './checks/find-axe-violations';
import { findTextDefects } from './checks/find-text-defects';
import { CONTEXT_OPTIONS, createAppDriver } from './support/app-driver';
import { COLOR_SCHEMES, setColorScheme, setViewport } from './support/appearance';

interface CaptureOptions {
  browser: Browser;
  previewServer: PreviewServer;
  outputDirectory: string;
}

/** Saves the current state at each viewport in each color scheme. Returns its text defects. */
async function captureViewports(page: Page, entry: CatalogEntry, outputDirectory: string) {
  const findings: string[] = [];
  for (const viewport of entry.viewports) {
    const size = `${viewport.width}x${viewport.height}`;
    await setViewport(page, viewport);
    for (const colorScheme of COLOR_SCHEMES) {
      await setColorScheme(page, colorScheme);
      const filePath = path.join(outputDirectory, `${entry.name}.${size}.${colorScheme}.png`);
      await page.screenshot({ path: filePath, animations: 'disabled' });
    }
    for (const defect of await findTextDefects(page)) findings.push(`${size}: ${defect}`);
  }
  return findings;
}

/** Reaches the state of `entry` in a new browser context, saves its pictures and returns its findings. */
export async function captureState(
  entry: CatalogEntry,
  { browser, previewServer, outputDirectory }: CaptureOptions,
): Promise<string[]> {
  const page = await browser.newPage({
    ...CONTEXT_OPTIONS,
    baseURL: previewServer.url,
    deviceScaleFactor: 2,
  });
  const app = await createAppDriver(page, previewServer.apiServer);
  const findings: string[] = [];
  page.on('pageerror', (error) => findings.push(`uncaught error: ${error.message}`));
  page.on('console', (message) => {
    if (message.type() !== 'error') return;
    findings.push(`console error: ${message.text()} at ${message.location().url}`);
  });

  try {
    await entry.reachState(app);
    findings.push(...(await captureViewports(page, entry, outputDirectory)));
    findings.push(...(await findAxeViolations(page)));
  } catch (error) {
    findings.push(`capture failed: ${String(error)}`);
    await page.screenshot({ path: path.join(outputDirectory, `${entry.name}.failure.png`) });
  }
  await page.close();

  return findings.filter(
    (finding) => !app.ignoredFindings.some((pattern) => pattern.test(finding)),
  );
}
