import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { runExpoCommand } from '@classroom/dev/scripts/expo-cli';
import { DEV_DIRECTORY } from '@classroom/dev/scripts/project-paths';

/** A path on the page's own origin, so that one export works with a server on any port. */
export const API_PATH = '/api';

/** Exports the optimized web build of dev/ to a temporary directory. */
export async function exportPreview() {
  const directory = await mkdtemp(path.join(tmpdir(), 'preview-'));
  await runExpoCommand({
    projectDirectory: DEV_DIRECTORY,
    apiUrl: API_PATH,
    commandArguments: ['export', '--platform', 'web', '--output-dir', directory],
  });
  return { directory, remove: () => rm(directory, { recursive: true }) };
}
