import { execFile } from 'node:child_process';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

import { ROOT_DIRECTORY } from './project-paths';

export const EXPO_CLI_PATH = require.resolve('expo/bin/cli');
export const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

interface ExpoCommand {
  projectDirectory: string;
  apiUrl: string;
  commandArguments: string[];
}

/** Runs the Expo CLI silently. If it fails, the error's message holds its standard error. */
export async function runExpoCommand(command: ExpoCommand): Promise<void> {
  const { projectDirectory, apiUrl, commandArguments } = command;
  // Metro caches modules under TMPDIR with EXPO_PUBLIC_ values inlined, and does not invalidate
  // them when a value changes. So each value gets its own cache.
  const cacheDirectory = path.join(ROOT_DIRECTORY, '.expo/cache', apiUrl.replaceAll(/\W/g, '_'));
  await mkdir(cacheDirectory, { recursive: true });

  await promisify(execFile)(process.execPath, [EXPO_CLI_PATH, ...commandArguments], {
    cwd: projectDirectory,
    env: {
      ...process.env,
      ...EXPO_ENVIRONMENT,
      EXPO_PUBLIC_API_URL: apiUrl,
      TMPDIR: cacheDirectory,
    },
  });
}
