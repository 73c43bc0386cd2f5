import { loadEnvironmentFile } from '@classroom/dev/scripts/environment-file';
import which from 'which';

const COMMAND_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns the path of the executable in `CHROMIUM_PATH`, or else of Chromium on `PATH`. */
export function findChromium(): string {
  loadEnvironmentFile();
  const configuredPath = process.env.CHROMIUM_PATH;
  const executablePath = (configuredPath ? [configuredPath] : COMMAND_NAMES)
    .map((command) => which.sync(command, { nothrow: true }))
    .find(Boolean);
  if (executablePath) return executablePath;
  throw new Error(
    configuredPath
      ? `CHROMIUM_PATH must be an executable file, received "${configuredPath}".`
      : 'Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.',
  );
}
