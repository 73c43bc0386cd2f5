import { expect } from 'vitest';

import { connectToDatabase, type TestDatabase } from '../../support/test-database';

/** Locks `tableName` against writes, which pauses a request in the middle of its transaction. */
export async function blockWrites(database: TestDatabase, tableName: string) {
  const client = await connectToDatabase(database.url);
  await client.query(`begin; lock table ${tableName} in share mode`);

  function listBlockedStatements() {
    return database.query(
      "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
    );
  }

  return {
    async waitUntilBlocked(statementCount = 1) {
      await expect.poll(listBlockedStatements, { timeout: 10_000 }).toHaveLength(statementCount);
    },
    release: () => client.end(),
  };
}
