import { execSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { text } from 'node:stream/consumers';

import type { Environment } from '@classroom/server/src/config';

const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');

export function buildServer() {
  execSync('npm run build', { cwd: SERVER_DIRECTORY });
}

/** Runs the output of `buildServer` on plain Node, with no variables other than `environment`. */
export function spawnServerProcess(environment: Environment) {
  const child = spawn(process.execPath, ['dist/main.js'], {
    cwd: SERVER_DIRECTORY,
    env: { NODE_ENV: 'production', ...environment },
  });
  const exitResult = Promise.all([once(child, 'exit'), text(child.stderr)]).then(
    ([[exitCode], stderr]) => ({ exitCode, stderr }),
  );
  return { child, exitResult };
}

/** Spawns a server on a free port, and waits until it listens. It can send no mail. */
export async function startServerProcess(databaseUrl: string) {
  const { child, exitResult } = spawnServerProcess({
    ...process.env,
    DATABASE_URL: databaseUrl,
    SMTP_URL: 'smtp://mail.invalid',
    MAIL_FROM: 'no-reply@school.example',
    PUBLIC_URL: 'https://classroom.school.example',
    HOST: '127.0.0.1',
    PORT: '0',
    LOG_LEVEL: 'info',
  });

  const output = await Promise.race([
    once(child.stdout, 'data').then(String),
    exitResult.then(({ stderr }) => stderr),
  ]);
  const url = /Server listening at ([^"]+)/.exec(output)?.[1];
  if (!url) {
    child.kill();
    throw new Error(`The server process did not start: ${output}`);
  }

  return {
    url,
    pid: child.pid,
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return exitResult;
    },
  };
}
