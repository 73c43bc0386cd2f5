import { userInfo } from 'node:os';

import { Client } from 'pg';
import { afterEach, expect, test, vi } from 'vitest';

import { addDefaultUser } from './add-default-user';

afterEach(() => {
  vi.unstubAllEnvs();
});

test('adds the operating system user to a URL without one', () => {
  vi.stubEnv('PGUSER', undefined);

  const url = new URL(addDefaultUser('postgres://localhost/classroom'));

  expect(url.searchParams.get('user')).toBe(userInfo().username);
});

test.each([
  ['postgres://from_url@localhost/classroom', 'from_url'],
  ['postgres:///classroom?user=from_query', 'from_query'],
  ['postgres://localhost/classroom', 'from_environment'],
])('with PGUSER set, %s connects as %s', (databaseUrl, expectedUser) => {
  vi.stubEnv('PGUSER', 'from_environment');

  const client = new Client({ connectionString: addDefaultUser(databaseUrl) });

  expect(client.user).toBe(expectedUser);
});
