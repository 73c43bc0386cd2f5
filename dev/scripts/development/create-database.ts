import { createPool, verifyConnection } from '@classroom/server/src/database/pool';
import { DatabaseError, escapeIdentifier, type Pool } from 'pg';

const MISSING_DATABASE_CODE = '3D000';

async function runWithPool(url: string, action: (pool: Pool) => Promise<unknown>): Promise<void> {
  const pool = createPool(url, console.error);
  await action(pool).finally(() => pool.end());
}

function isMissingDatabaseError(error: unknown): boolean {
  const cause = error instanceof Error ? error.cause : undefined;
  return cause instanceof DatabaseError && cause.code === MISSING_DATABASE_CODE;
}

async function createDatabase(databaseUrl: string): Promise<void> {
  const url = new URL(databaseUrl);
  const identifier = escapeIdentifier(decodeURIComponent(url.pathname.slice(1)));
  url.pathname = '/postgres';
  try {
    await runWithPool(url.href, (pool) => pool.query(`create database ${identifier}`));
  } catch (error) {
    throw new Error(`Cannot create the database ${identifier} in DATABASE_URL (${String(error)})`);
  }
  console.log(`Created the database ${identifier}.`);
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await runWithPool(databaseUrl, verifyConnection);
  } catch (error) {
    if (!isMissingDatabaseError(error)) throw error;
    await createDatabase(databaseUrl);
  }
}
