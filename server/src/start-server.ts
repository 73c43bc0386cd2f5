import type { FastifyBaseLogger } from 'fastify';

import { createRateLimiter } from './auth/rate-limiter';
import { createResetLinkSender } from './auth/reset-link-sender';
import { buildApp } from './build-app';
import type { Config } from './config';
import { createDatabase } from './database/database';
import { scheduleExpiredRowDeletion } from './database/expired-rows';
import { migrateDatabase } from './database/migrate-database';
import { createPool, verifyConnection } from './database/pool';
import { verifyRowLevelSecurity } from './database/verify-row-level-security';
import { createMailer } from './mail/mailer';

export interface RunningServer {
  url: string;
  /** Finishes the requests and mail in progress, then closes the database connections. */
  stop: () => Promise<void>;
}

/** Migrates and verifies the database, then listens on `config.HOST` and `config.PORT`. */
export async function startServer(
  config: Config,
  logger: FastifyBaseLogger,
): Promise<RunningServer> {
  const pool = createPool(config.DATABASE_URL, (err) => {
    logger.warn({ err }, 'Database connection lost');
  });
  const database = createDatabase(pool);

  try {
    await verifyConnection(pool);
    await migrateDatabase(database);
    await verifyRowLevelSecurity(database);

    const rateLimiter = createRateLimiter(pool);
    const resetLinkSender = createResetLinkSender({
      database,
      mailer: createMailer(config),
      publicUrl: config.PUBLIC_URL,
      logger,
    });
    const app = await buildApp({ config, logger, database, rateLimiter, resetLinkSender });
    const url = await app.listen({ host: config.HOST, port: config.PORT });
    const cancelExpiredRowDeletion = scheduleExpiredRowDeletion(database, logger);

    return {
      url,
      async stop() {
        await app.close();
        await resetLinkSender.waitUntilIdle();
        await cancelExpiredRowDeletion();
        await pool.end();
      },
    };
  } catch (error) {
    await pool.end();
    throw error;
  }
}
