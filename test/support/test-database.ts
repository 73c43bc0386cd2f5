import { randomBytes } from 'node:crypto';

import { loadEnvironmentFile } from '@classroom/dev/scripts/environment-file';
import { addDefaultUser } from '@classroom/server/src/database/add-default-user';
import { Client } from 'pg';

/** Returns the URL of `databaseName` on the PostgreSQL server in DATABASE_URL. */
function buildDatabaseUrl(databaseName: string) {
  loadEnvironmentFile();
  const url = new URL(addDefaultUser(process.env.DATABASE_URL || 'postgres://localhost:5432'));
  url.pathname = `/${databaseName}`;
  return url.href;
}

/** The connection through which tests create and drop their own databases. */
export const ADMIN_DATABASE_URL = buildDatabaseUrl('postgres');

export type TestDatabase = Awaited<ReturnType<typeof createTestDatabase>>;

export async function connectToDatabase(databaseUrl: string) {
  const client = new Client({ connectionString: databaseUrl });
  await client.connect();
  return client;
}

/** Runs `text` on a connection of its own, and returns the rows of its last statement. */
export async function runQuery(databaseUrl: string, text: string, values?: unknown[]) {
  const client = await connectToDatabase(databaseUrl);
  try {
    const results = [await client.query(text, values)].flat();
    return results.at(-1)?.rows ?? [];
  } finally {
    await client.end();
  }
}

function generateIdentifier() {
  return `classroom_test_${randomBytes(8).toString('hex')}`;
}

/** Creates a role that can log in and has no other privilege. */
export async function createTestRole() {
  const name = generateIdentifier();
  const password = randomBytes(16).toString('hex');
  await runQuery(ADMIN_DATABASE_URL, `create role ${name} login password '${password}'`);

  return {
    name,
    /** Returns `databaseUrl` with this role's credentials. */
    getDatabaseUrl(databaseUrl: string) {
      const url = new URL(databaseUrl);
      url.searchParams.set('user', name);
      url.searchParams.set('password', password);
      return url.href;
    },
    async drop() {
      await runQuery(ADMIN_DATABASE_URL, `drop role ${name}`);
    },
  };
}

/** Creates an empty database, with `sqlOptions` appended to the CREATE DATABASE statement. */
export async function createTestDatabase(sqlOptions = '') {
  const name = generateIdentifier();
  await runQuery(ADMIN_DATABASE_URL, `create database ${name} ${sqlOptions}`);
  const url = buildDatabaseUrl(name);

  return {
    url,
    query: (text: string, values?: unknown[]) => runQuery(url, text, values),
    async drop() {
      await runQuery(ADMIN_DATABASE_URL, `drop database ${name} with (force)`);
    },
  };
}
