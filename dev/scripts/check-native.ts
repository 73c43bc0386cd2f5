// Checks what a release build would contain, without Xcode or the Android SDK.
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { checkBundles } from './native/check-bundles';
import { checkNativeProjects } from './native/check-native-projects';
import { runScript } from './run-script';

const API_URL = 'https://api.school.example';

runScript(async () => {
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'check-native-'));
  try {
    await checkNativeProjects(path.join(temporaryDirectory, 'project'), API_URL);
    await checkBundles(path.join(temporaryDirectory, 'bundles'), API_URL);
  } finally {
    await rm(temporaryDirectory, { recursive: true });
  }
});
