import { spawn } from 'node:child_process';

import { SAMPLE_CREDENTIALS } from '../src/sample/sample-data';
import { readFreePort } from './development/ports';
import { startBackend } from './development/start-backend';
import { loadEnvironmentFile } from './environment-file';
import { EXPO_CLI_PATH, EXPO_ENVIRONMENT } from './expo-cli';
import { DEV_DIRECTORY } from './project-paths';
import { runScript } from './run-script';

const NO_API_TEXT = 'in-memory fakes, reset at each reload (DATABASE_URL is not set)';

/** Expo takes over the terminal. This process, and the backend in it, exits when Expo does. */
function startExpo(port: number, apiUrl: string | null): void {
  const expoProcess = spawn(
    process.execPath,
    [EXPO_CLI_PATH, 'start', '--dev-client', '--scheme', 'classglance', '--port', String(port)],
    {
      cwd: DEV_DIRECTORY,
      env: { ...process.env, ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: apiUrl ?? '' },
      stdio: 'inherit',
    },
  );
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP', 'exit']) {
    process.on(signal, () => expoProcess.kill());
  }
  expoProcess.on('exit', (exitCode) => process.exit(exitCode ?? 0));
}

runScript(async () => {
  loadEnvironmentFile();
  const databaseUrl = process.env.DATABASE_URL;
  const previewPort = await readFreePort('PREVIEW_PORT', 8081);
  const apiUrl = databaseUrl
    ? await startBackend(databaseUrl, await readFreePort('API_PORT', 3000))
    : null;

  console.log(`
  App             http://localhost:${previewPort} (the first load takes about a minute)
  API             ${apiUrl ?? NO_API_TEXT}
  Sample account  ${SAMPLE_CREDENTIALS.email}, password ${SAMPLE_CREDENTIALS.password}
  Simulator       the tab on the left edge of the app
`);
  startExpo(previewPort, apiUrl);
});
