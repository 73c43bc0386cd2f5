import { beforeAll, expect, onTestFinished, test } from 'vitest';

import { createTestDatabase, type TestDatabase } from '../support/test-database';
import { startServerInstance } from '../support/test-server';
import { createMutationMetadata } from './support/api-client';
import { blockWrites } from './support/block-writes';
import { startDatabaseProxy } from './support/database-proxy';
import { buildClassRow, createAccountWithRoster } from './support/roster-fixtures';

let database: TestDatabase;

beforeAll(async () => {
  database = await createTestDatabase();
  return database.drop;
});

async function startServerBehindProxy() {
  const proxy = await startDatabaseProxy(database.url);
  onTestFinished(proxy.stop);
  const instance = await startServerInstance(proxy.databaseUrl);
  onTestFinished(instance.stop);
  return { proxy, account: await createAccountWithRoster(instance.url) };
}

test('the health check fails during an outage', async () => {
  const { proxy, account } = await startServerBehindProxy();

  await proxy.stop();

  expect((await account.sendRequest('GET', '/health')).status).toBe(503);
});

test('a request during an outage gets a server error, not invalid_token', async () => {
  const { proxy, account } = await startServerBehindProxy();

  await proxy.stop();

  expect(await account.listRows()).toMatchObject({ status: 500, body: { code: 'internal_error' } });
});

test('a sign-in during an outage gets a server error, not too_many_attempts', async () => {
  const { proxy, account } = await startServerBehindProxy();

  await proxy.stop();

  expect((await account.signIn(account.email)).status).toBe(500);
});

test('requests succeed after a restart', async () => {
  const { proxy, account } = await startServerBehindProxy();
  await proxy.stop();
  await account.listRows();

  await proxy.start();

  expect((await account.listRows()).status).toBe(200);
});

test('a mutation that a restart interrupted succeeds on retry', async () => {
  const { proxy, account } = await startServerBehindProxy();
  const rows = [buildClassRow({ name: 'Room 5' })];
  const metadata = createMutationMetadata();
  const lock = await blockWrites(database, 'applied_mutations');
  const interruptedRequest = account.createRows('classes', rows, metadata);
  await lock.waitUntilBlocked();
  await proxy.stop();
  await interruptedRequest;
  await lock.release();
  await proxy.start();

  await account.createRows('classes', rows, metadata);

  expect((await account.getSnapshot()).classes).toHaveLength(2);
});
