import { beforeAll, describe, expect, test } from 'vitest';

import { startTestServer, type TestServer } from '../support/test-server';
import { createAccount, createApiClient, generateEmail, PASSWORD } from './support/api-client';
import { dumpDatabase } from './support/dump-database';

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
  return server.stop;
});

function simulateInactivity(accountId: string, interval: string) {
  return server.database.query(
    'update auth_sessions set expires_at = expires_at - $2::interval where account_id = $1',
    [accountId, interval],
  );
}

describe('sign-up', () => {
  test('returns a token for an empty account', async () => {
    const account = await createAccount(server.url);

    expect(await account.getSnapshot()).toEqual({ classes: [], students: [], watches: [] });
  });

  test('normalizes a pasted email', async () => {
    const response = await createApiClient(server.url).signUp(' Room.4@School.Example\n');

    expect(response.body.account.email).toBe('room.4@school.example');
  });

  test('refuses an email that differs from an existing one only in case', async () => {
    const account = await createAccount(server.url);

    const response = await account.signUp(account.email.toUpperCase());

    expect(response).toMatchObject({ status: 409, body: { code: 'email_taken' } });
  });

  test('accepts one of two concurrent requests for the same email', async () => {
    const client = createApiClient(server.url);
    const email = generateEmail();

    const responses = await Promise.all([client.signUp(email), client.signUp(email)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409]);
  });

  test.each([8, 128])('accepts a password of %i characters', async (length) => {
    const response = await createApiClient(server.url).signUp(generateEmail(), 'x'.repeat(length));

    expect(response.status).toBe(201);
  });

  test.each([
    ['Enter an email like name@school.org.', 'teacher', PASSWORD],
    ['Use at least 8 characters.', 'teacher@school.example', 'x'.repeat(7)],
    ['Use 128 characters or fewer.', 'teacher@school.example', 'x'.repeat(129)],
  ])('returns a message for inline display: %s', async (message, email, password) => {
    const response = await createApiClient(server.url).signUp(email, password);

    expect(response).toMatchObject({ status: 400, body: { message } });
  });

  test('stores the password as an argon2id hash', async () => {
    const { id } = await createAccount(server.url);

    const [row] = await server.database.query('select * from accounts where id = $1', [id]);

    expect(row.password_hash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
  });
});

describe('sign-in', () => {
  test('returns the account for the correct password', async () => {
    const { id, email } = await createAccount(server.url);

    const response = await createApiClient(server.url).signIn(email);

    expect(response).toMatchObject({ status: 200, body: { account: { id, email } } });
  });

  test('refuses a wrong password', async () => {
    const account = await createAccount(server.url);

    const response = await account.signIn(account.email, 'wrong password');

    expect(response).toMatchObject({ status: 401, body: { message: 'Wrong email or password' } });
  });

  test('refuses an unknown email with the message for a wrong password', async () => {
    const response = await createApiClient(server.url).signIn(generateEmail());

    expect(response).toMatchObject({ status: 401, body: { message: 'Wrong email or password' } });
  });

  test('accepts a password in another Unicode normalization form', async () => {
    const client = createApiClient(server.url);
    const email = generateEmail();
    await client.signUp(email, 'caf\u00E9 au lait');

    const response = await client.signIn(email, 'cafe\u0301 au lait');

    expect(response.status).toBe(200);
  });
});

describe('auth session', () => {
  test.each(['', 'Bearer', 'Bearer unknown', 'Basic dXNlcg=='])(
    'refuses the Authorization header "%s"',
    async (authorization) => {
      const client = createApiClient(server.url);

      const response = await client.sendRequest('GET', '/v1/snapshot', {
        headers: { authorization },
      });

      expect(response).toMatchObject({ status: 401, body: { code: 'invalid_token' } });
    },
  );

  test('is stored without its token', async () => {
    const { token } = await createAccount(server.url);
    const tokenPattern = new RegExp(`${token}|${Buffer.from(token).toString('hex')}`);

    const lines = await dumpDatabase(server.database);

    expect(lines.join('\n')).not.toMatch(tokenPattern);
  });

  test('ends at sign-out', async () => {
    const account = await createAccount(server.url);

    await account.signOut();

    expect((await account.listRows()).status).toBe(401);
  });

  test('continues when another device signs out', async () => {
    const account = await createAccount(server.url);
    const { token } = (await account.signIn(account.email)).body;

    await createApiClient(server.url, { token }).signOut();

    expect((await account.listRows()).status).toBe(200);
  });

  test('accepts a repeated sign-out', async () => {
    const account = await createAccount(server.url);
    await account.signOut();

    expect((await account.signOut()).status).toBe(204);
  });

  test.each([
    [200, '119 days 23 hours'],
    [401, '120 days'],
  ])('gets status %i after %s without use', async (expectedStatus, interval) => {
    const account = await createAccount(server.url);

    await simulateInactivity(account.id, interval);

    expect((await account.listRows()).status).toBe(expectedStatus);
  });

  test('is extended by a request', async () => {
    const account = await createAccount(server.url);
    await simulateInactivity(account.id, '100 days');

    await account.listRows();
    await simulateInactivity(account.id, '100 days');

    expect((await account.listRows()).status).toBe(200);
  });
});
