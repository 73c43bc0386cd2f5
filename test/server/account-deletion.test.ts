import { beforeAll, expect, test } from 'vitest';

import { startTestServer, type TestServer } from '../support/test-server';
import { createAccount } from './support/api-client';
import { blockWrites } from './support/block-writes';
import { dumpDatabase } from './support/dump-database';
import { requestResetLink } from './support/reset-links';
import { buildClassRow, createAccountWithRoster } from './support/roster-fixtures';

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
  return server.stop;
});

// The counter of an IP address belongs to no account: a whole school shares it.
async function dumpAccountRows() {
  const lines = await dumpDatabase(server.database);
  return lines.filter((line) => !line.startsWith('rate_limits (ip:'));
}

test('restores every table to its state before the sign-up', async () => {
  await createAccountWithRoster(server.url);
  const rowsBeforeSignUp = await dumpAccountRows();
  const account = await createAccountWithRoster(server.url);
  await requestResetLink(server, account.email);
  await account.signIn(account.email, 'wrong password');

  await account.deleteAccount();

  expect(await dumpAccountRows()).toEqual(rowsBeforeSignUp);
});

test('revokes the token', async () => {
  const account = await createAccount(server.url);

  await account.deleteAccount();

  expect(await account.listRows()).toMatchObject({ status: 401, body: { code: 'invalid_token' } });
});

test('makes the email available for a new account', async () => {
  const account = await createAccount(server.url);

  await account.deleteAccount();

  expect((await account.signUp(account.email)).status).toBe(201);
});

test('refuses a wrong password', async () => {
  const account = await createAccount(server.url);

  const response = await account.deleteAccount('wrong password');

  expect(response).toMatchObject({ status: 403, body: { message: 'Wrong password' } });
});

test('keeps the roster after a wrong password', async () => {
  const account = await createAccountWithRoster(server.url);

  await account.deleteAccount('wrong password');

  expect((await account.getSnapshot()).students).toHaveLength(1);
});

test('refuses a mutation that arrives during the deletion', async () => {
  const account = await createAccount(server.url);
  const lock = await blockWrites(server.database, 'reset_tokens');
  const pendingDeletion = account.deleteAccount();
  await lock.waitUntilBlocked(1);

  const pendingMutation = account.createRows('classes', [buildClassRow()]);
  await lock.waitUntilBlocked(2);
  await lock.release();
  await pendingDeletion;

  expect(await pendingMutation).toMatchObject({ status: 401, body: { code: 'invalid_token' } });
});
