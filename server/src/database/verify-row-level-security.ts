import { sql } from 'kysely';

import type { Database } from './database';

/** Throws unless an account's scope activates the policies of every table with an `owner_id`. */
export async function verifyRowLevelSecurity(database: Database): Promise<void> {
  const { rows: unprotectedTables } = await database.transaction().execute(async (transaction) => {
    try {
      await sql`select set_account_scope(gen_random_uuid())`.execute(transaction);
    } catch (error) {
      const message = 'The user in DATABASE_URL must own the database to use row-level security';
      throw new Error(`${message} (${String(error)})`, { cause: error });
    }

    return sql<{ name: string }>`
      select relname as name
      from pg_class join pg_attribute on attrelid = pg_class.oid
      where relkind = 'r' and attname = 'owner_id' and pg_table_is_visible(attrelid)
        and not (row_security_active(attrelid) and has_table_privilege(attrelid, 'select'))
      order by relname
    `.execute(transaction);
  });

  if (unprotectedTables.length > 0) {
    const tableNames = unprotectedTables.map(({ name }) => name).join(', ');
    throw new Error(
      `These tables lack row-level security or their grant to pg_database_owner: ${tableNames}`,
    );
  }
}
