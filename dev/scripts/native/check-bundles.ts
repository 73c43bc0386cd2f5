import assert from 'node:assert/strict';
import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';

import { z } from 'zod';

import { runExpoCommand } from '../expo-cli';
import { MOBILE_DIRECTORY } from '../project-paths';

// Source maps name each module by its path from the repository's root.
const ENTRY_MODULE_PATH = '/mobile/index.tsx';
const FORBIDDEN_MODULE_PATTERN = /^\/(dev|test|server|node_modules\/react-native-web)\//;

const platformMetadataSchema = z.object({ bundle: z.string() });
const metadataSchema = z.object({
  fileMetadata: z.object({ ios: platformMetadataSchema, android: platformMetadataSchema }),
});
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

async function readJson(filePath: string): Promise<unknown> {
  return JSON.parse(await readFile(filePath, 'utf8'));
}

async function checkBundle(platform: string, bundlePath: string): Promise<void> {
  const { sources } = sourceMapSchema.parse(await readJson(`${bundlePath}.map`));
  const forbiddenPaths = sources.filter((source) => FORBIDDEN_MODULE_PATTERN.test(source));
  assert(sources.includes(ENTRY_MODULE_PATH), `The ${platform} bundle lacks ${ENTRY_MODULE_PATH}`);
  assert(forbiddenPaths.length === 0, `The ${platform} bundle has ${forbiddenPaths.join(', ')}`);

  const { size } = await stat(bundlePath);
  console.log(`${platform} bundle: ${(size / 1e6).toFixed(2)} MB, no development module`);
}

/** Exports both Hermes bundles to `outputDirectory`, and rejects if one has a development module. */
export async function checkBundles(outputDirectory: string, apiUrl: string): Promise<void> {
  await runExpoCommand({
    projectDirectory: MOBILE_DIRECTORY,
    apiUrl,
    commandArguments: ['export', '--source-maps', '--output-dir', outputDirectory],
  });
  const metadata = metadataSchema.parse(
    await readJson(path.join(outputDirectory, 'metadata.json')),
  );
  for (const [platform, { bundle }] of Object.entries(metadata.fileMetadata)) {
    await checkBundle(platform, path.join(outputDirectory, bundle));
  }
}
