import type { FastifyBaseLogger } from 'fastify';
import { sql } from 'kysely';

import type { Database } from './database';

const DELETION_INTERVAL_MS = 60 * 60 * 1000;

async function deleteExpiredRows(database: Database): Promise<void> {
  const statements = [
    sql`delete from auth_sessions where expires_at < now()`,
    sql`delete from reset_tokens where expires_at < now()`,
    sql`delete from rate_limits where to_timestamp(expire / 1000.0) < now()`,
    // A device that lost a response retries when it is next online, which can be a school year later.
    sql`delete from applied_mutations where applied_at < now() - interval '400 days'`,
  ];
  for (const statement of statements) {
    await statement.execute(database);
  }
}

/**
 * Deletes expired rows now and then hourly. Returns a function that cancels the schedule and waits
 * for a deletion in progress.
 */
export function scheduleExpiredRowDeletion(
  database: Database,
  logger: FastifyBaseLogger,
): () => Promise<void> {
  function startDeletion(): Promise<void> {
    return deleteExpiredRows(database).catch((err: unknown) => {
      logger.error({ err }, 'Failed to delete expired rows');
    });
  }

  let latestDeletion = startDeletion();
  const timer = setInterval(() => {
    latestDeletion = startDeletion();
  }, DELETION_INTERVAL_MS);

  return () => {
    clearInterval(timer);
    return latestDeletion;
  };
}
