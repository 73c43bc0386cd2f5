import type { TestDatabase } from '../../support/test-database';

/** Returns every row of every table as a line of text that starts with the table's name. */
export async function dumpDatabase(database: TestDatabase): Promise<string[]> {
  const tables = await database.query(
    "select tablename from pg_tables where schemaname = 'public'",
  );
  const statements = tables.map(
    ({ tablename }) => `select '${tablename} ' || ${tablename}::text as line from ${tablename}`,
  );
  const rows = await database.query(`${statements.join(' union all ')} order by line`);
  return rows.map(({ line }) => line);
}
