import closeWithGrace from 'close-with-grace';

import { parseConfig } from './config';
import { createLogger } from './logger';
import { startServer } from './start-server';

const SHUTDOWN_TIMEOUT_MS = 20_000;

async function main(): Promise<void> {
  const config = parseConfig(process.env);
  const logger = createLogger(process.stdout, config.LOG_LEVEL);
  const server = await startServer(config, logger);
  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: false }, async ({ err, signal }) => {
    if (err) {
      logger.fatal({ err }, 'Uncaught error');
    }
    logger.info({ signal }, 'Shutting down');
    await server.stop();
  });
}

main().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
