import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';

import { startServerInstance, startTestServer, type TestServer } from '../support/test-server';
import {
  type ApiClient,
  createAccount,
  createApiClient,
  generateEmail,
} from './support/api-client';
import { NEW_PASSWORD, requestResetLink } from './support/reset-links';

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
  return server.stop;
});

async function repeatRequest(count: number, sendRequest: () => Promise<{ status: number }>) {
  const responses = await Promise.all(Array.from({ length: count }, sendRequest));
  return responses.map(({ status }) => status);
}

function failSignIn(client: ApiClient, email: string, attemptCount: number) {
  return repeatRequest(attemptCount, () => client.signIn(email, 'wrong password'));
}

async function createRateLimitedAccount() {
  const account = await createAccount(server.url);
  await failSignIn(account, account.email, 10);
  return account;
}

describe('password limit', () => {
  test('allows the 10th attempt', async () => {
    const account = await createAccount(server.url);

    await failSignIn(account, account.email, 9);

    expect((await account.signIn(account.email)).status).toBe(200);
  });

  test('refuses the 11th attempt with the time to wait', async () => {
    const account = await createRateLimitedAccount();

    expect(await account.signIn(account.email)).toMatchObject({
      status: 429,
      headers: { 'retry-after': expect.stringMatching(/^\d{3}$/) },
      body: { code: 'too_many_attempts', message: 'Too many attempts. Try again in 15 minutes.' },
    });
  });

  test('expires after 15 minutes', async () => {
    const account = await createRateLimitedAccount();

    await server.database.query('update rate_limits set expire = expire - 15 * 60 * 1000');

    expect((await account.signIn(account.email)).status).toBe(200);
  });

  test('is cleared by a successful sign-in', async () => {
    const account = await createAccount(server.url);
    await failSignIn(account, account.email, 9);

    await account.signIn(account.email);

    expect((await account.signIn(account.email)).status).toBe(200);
  });

  test('is cleared by a password reset', async () => {
    const account = await createRateLimitedAccount();
    const resetLink = await requestResetLink(server, account.email);

    await resetLink.submitForm();

    expect((await account.signIn(account.email, NEW_PASSWORD)).status).toBe(200);
  });

  test('applies to account deletion', async () => {
    const account = await createRateLimitedAccount();

    expect((await account.deleteAccount()).status).toBe(429);
  });

  test('allows another email from the same IP address', async () => {
    const account = await createRateLimitedAccount();
    const otherAccount = await createAccount(server.url);

    expect((await account.signIn(otherAccount.email)).status).toBe(200);
  });

  test.each([
    ['192.0.2.1', '192.0.2.2', 200],
    ['::ffff:192.0.2.1', '::ffff:192.0.2.2', 200],
    ['2001:db8:a:a::1', '2001:db8:a:a::2', 429],
  ])('when reached from %s gives %s status %i', async (firstAddress, secondAddress, status) => {
    const { email } = await createAccount(server.url);
    await failSignIn(createApiClient(server.url, { ipAddress: firstAddress }), email, 10);

    const response = await createApiClient(server.url, { ipAddress: secondAddress }).signIn(email);

    expect(response.status).toBe(status);
  });
});

describe('reset link limit', () => {
  test('refuses the 6th request', async () => {
    const client = createApiClient(server.url);
    const email = generateEmail();

    const statuses = await repeatRequest(6, () => client.requestPasswordReset(email));

    expect(statuses.sort()).toEqual([202, 202, 202, 202, 202, 429]);
  });

  test('is shared between server instances', async () => {
    const otherInstance = await startServerInstance(server.databaseUrl);
    onTestFinished(otherInstance.stop);
    const email = generateEmail();
    const options = { ipAddress: '192.0.2.1' };
    await repeatRequest(5, () => createApiClient(server.url, options).requestPasswordReset(email));

    const response = await createApiClient(otherInstance.url, options).requestPasswordReset(email);

    expect(response.status).toBe(429);
  });

  test('ignores X-Forwarded-For without TRUST_PROXY', async () => {
    const instance = await startServerInstance(server.databaseUrl, { TRUST_PROXY: undefined });
    onTestFinished(instance.stop);
    const email = generateEmail();

    const statuses = await repeatRequest(6, () =>
      createApiClient(instance.url).requestPasswordReset(email),
    );

    expect(statuses).toContain(429);
  });
});

describe('IP address limit', () => {
  test('allows 60 teachers of one school to sign up together', async () => {
    const client = createApiClient(server.url);

    const statuses = await repeatRequest(60, () => client.signUp(generateEmail()));

    expect(new Set(statuses)).toEqual(new Set([201]));
  });

  test.each([
    [299, 201],
    [300, 429],
  ])('after %i requests gives status %i', async (requestCount, expectedStatus) => {
    const client = createApiClient(server.url);
    await client.signUp(generateEmail());
    await server.database.query("update rate_limits set points = $1 where key like 'ip:%'", [
      requestCount,
    ]);

    const response = await client.signUp(generateEmail());

    expect(response.status).toBe(expectedStatus);
  });
});
