import { existsSync } from 'node:fs';
import path from 'node:path';

import { ROOT_DIRECTORY } from './project-paths';

/** Adds the variables of the optional `.env` to `process.env`. The shell's values take precedence. */
export function loadEnvironmentFile(): void {
  const filePath = path.join(ROOT_DIRECTORY, '.env');
  if (existsSync(filePath)) process.loadEnvFile(filePath);
}
