import { Migrator } from 'kysely';

import type { Database } from './database';
import * as accounts from './migrations/001-accounts';
import * as rosterTables from './migrations/002-roster-tables';
import * as rosterFunctions from './migrations/003-roster-functions';

const MIGRATIONS = {
  '001-accounts': accounts,
  '002-roster-tables': rosterTables,
  '003-roster-functions': rosterFunctions,
};

/** Applies pending migrations in one transaction. An advisory lock serializes server instances. */
export async function migrateDatabase(database: Database): Promise<void> {
  const provider = { getMigrations: () => Promise.resolve(MIGRATIONS) };
  const { error } = await new Migrator({ db: database, provider }).migrateToLatest();
  if (error) {
    const reason = error instanceof Error ? error.message : 'unknown error';
    throw new Error(`Database migration failed (${reason})`, { cause: error });
  }
}
