import { beforeAll, beforeEach, expect, onTestFinished, test } from 'vitest';

import { createTestDatabase, createTestRole, type TestDatabase } from '../support/test-database';
import { startServerInstance } from '../support/test-server';

let role: Awaited<ReturnType<typeof createTestRole>>;
let database: TestDatabase;

beforeAll(async () => {
  role = await createTestRole();
  return role.drop;
});

beforeEach(async () => {
  database = await createTestDatabase();
  return database.drop;
});

async function runStartup(databaseUrl: string) {
  const instance = await startServerInstance(databaseUrl);
  await instance.stop();
}

test('instances that start together on an empty database all succeed', async () => {
  const pendingStartups = Array.from({ length: 3 }, () => runStartup(database.url));

  await expect(Promise.all(pendingStartups)).resolves.toHaveLength(3);
});

test.each([
  'alter table students disable row level security',
  'revoke all on students from pg_database_owner',
])('fails after %s', async (statement) => {
  await runStartup(database.url);
  await database.query(statement);

  await expect(runStartup(database.url)).rejects.toThrow(
    'These tables lack row-level security or their grant to pg_database_owner: students',
  );
});

test('fails if the user does not own the database', async () => {
  await database.query(`grant create on schema public to ${role.name}`);

  await expect(runStartup(role.getDatabaseUrl(database.url))).rejects.toThrow(
    'The user in DATABASE_URL must own the database',
  );
});

test('fails if the encoding of the database cannot store every name', async () => {
  const latin1Database = await createTestDatabase(
    "encoding 'LATIN1' locale 'C' template template0",
  );
  onTestFinished(latin1Database.drop);

  await expect(runStartup(latin1Database.url)).rejects.toThrow('LATIN1');
});
