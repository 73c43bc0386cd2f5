import { loadEnvironmentFile } from '@classroom/dev/scripts/environment-file';
import which from 'which';

const COMMAND_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns the path of the executable in `CHROMIUM_PATH`, or else of Chromium on `PATH`. */
export function findChromium(): string {
  loadEnvironmentFile();
  const { CHROMIUM_PATH } = process.env;
  const executablePath = (CHROMIUM_PATH ? [CHROMIUM_PATH] : COMMAND_NAMES)
    .map((command) => which.sync(command, { nothrow: true }))
    .find(Boolean);
  if (executablePath) return executablePath;
  throw new Error(
    CHROMIUM_PATH
      ? `CHROMIUM_PATH must be an executable file, received "${CHROMIUM_PATH}".`
      : 'Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.',
  );
}
