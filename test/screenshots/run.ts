import { availableParallelism } from 'node:os';

import { runScript } from '@classroom/dev/scripts/run-script';
import { chromium } from '@playwright/test';

import { exportPreview } from '../browser/support/export-preview';
import { startPreviewServer } from '../browser/support/preview-server';
import { findChromium } from '../support/find-chromium';
import { captureState } from './capture-state';
import { CATALOG, type CatalogEntry } from './catalog';

const MAX_WORKER_COUNT = 4;

interface WorkerOptions {
  /** Shared by all workers. */
  queue: IterableIterator<CatalogEntry>;
  previewDirectory: string;
  outputDirectory: string;
}

/** Returns the number of findings. Every state uses one email, so each worker has its own server. */
async function runWorker({ queue, previewDirectory, outputDirectory }: WorkerOptions) {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const previewServer = await startPreviewServer(previewDirectory);
  let findingCount = 0;
  try {
    for (const entry of queue) {
      const findings = await captureState(entry, { browser, previewServer, outputDirectory });
      console.log(
        [`${findings.length === 0 ? '✓' : '✗'} ${entry.name}`, ...findings].join('\n    '),
      );
      findingCount += findings.length;
    }
  } finally {
    await browser.close();
    await previewServer.stop();
  }
  return findingCount;
}

runScript(async () => {
  const [outputDirectory, nameFilter = ''] = process.argv.slice(2);
  if (!outputDirectory) throw new Error('Usage: npm run screenshots -- DIRECTORY [name filter]');
  const entries = CATALOG.filter(({ name }) => name.includes(nameFilter));
  if (entries.length === 0) {
    throw new Error(`No state in test/screenshots/states has "${nameFilter}" in its name`);
  }

  console.log('Exporting the preview…');
  const { directory: previewDirectory, remove: removePreview } = await exportPreview();
  const options = { queue: entries.values(), previewDirectory, outputDirectory };
  const workerCount = Math.min(availableParallelism(), MAX_WORKER_COUNT, entries.length);
  const workers = Array.from({ length: workerCount }, () => runWorker(options));
  const findingCounts = await Promise.all(workers).finally(removePreview);

  const findingCount = findingCounts.reduce((sum, count) => sum + count);
  console.log(`States: ${entries.length}. Findings: ${findingCount}. Pictures: ${outputDirectory}`);
  if (findingCount > 0) process.exitCode = 1;
});
