import { type Generated, Kysely, PostgresDialect } from 'kysely';
import type { Pool } from 'pg';

/**
 * The roster tables are absent on purpose: requests reach them only through the SQL functions that
 * activate row-level security.
 */
interface Tables {
  accounts: { id: Generated<string>; email: string; password_hash: string };
  auth_sessions: { token_hash: Buffer; account_id: string; expires_at: Generated<Date> };
  reset_tokens: { token_hash: Buffer; account_id: string; expires_at: Date };
  rate_limits: { key: string };
}

export type Database = Kysely<Tables>;

export function createDatabase(pool: Pool): Database {
  return new Kysely({ dialect: new PostgresDialect({ pool }) });
}
