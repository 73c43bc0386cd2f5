import closeWithGrace from 'close-with-grace';

import { parseConfig } from './config';
import { createLogger } from './logger';
import { startServer } from './start-server';

const SHUTDOWN_TIMEOUT_MS = 20_000;

const logger = createLogger(process.stdout);

try {
  const server = await startServer(parseConfig(process.env), logger);
  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: false }, async ({ err, signal }) => {
    if (err) {
      logger.fatal({ err }, 'Uncaught error');
    }
    logger.info({ signal }, 'Shutting down');
    await server.stop();
  });
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
