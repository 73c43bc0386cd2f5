import { beforeAll, expect, test } from 'vitest';

import { startServerInstance, startTestServer, type TestServer } from '../support/test-server';
import { dumpDatabase } from './support/dump-database';
import { requestResetLink } from './support/reset-links';
import { createAccountWithRoster } from './support/roster-fixtures';

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
  return server.stop;
});

async function insertRowsIntoEveryTable() {
  const account = await createAccountWithRoster(server.url);
  await requestResetLink(server, account.email);
}

// An instance deletes expired rows when it starts.
async function runExpiredRowDeletion() {
  const instance = await startServerInstance(server.databaseUrl);
  await instance.stop();
}

test.each([
  ['auth_sessions', 'expires_at = now()'],
  ['reset_tokens', 'expires_at = now()'],
  ['rate_limits', 'expire = expire - 15 * 60 * 1000'],
  ['applied_mutations', "applied_at = now() - interval '400 days'"],
])('deletes rows of %s with %s', async (table, assignment) => {
  await insertRowsIntoEveryTable();
  await server.database.query(`update ${table} set ${assignment}`);

  await runExpiredRowDeletion();

  expect(await server.database.query(`select from ${table}`)).toEqual([]);
});

test('keeps rows that have not expired', async () => {
  await insertRowsIntoEveryTable();
  await server.database.query(
    "update applied_mutations set applied_at = now() - interval '399 days'",
  );
  const originalRows = await dumpDatabase(server.database);

  await runExpiredRowDeletion();

  expect(await dumpDatabase(server.database)).toEqual(originalRows);
});
