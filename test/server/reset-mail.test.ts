import getPort from 'get-port';
import { beforeAll, expect, onTestFinished, test } from 'vitest';

import { startServerInstance, startTestServer, type TestServer } from '../support/test-server';
import { createAccount, createApiClient, generateEmail } from './support/api-client';
import { requestResetLink } from './support/reset-links';

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
  return server.stop;
});

/** Sends the request to an instance of its own, whose shutdown waits for any mail. */
async function requestResetBeforeShutdown(email: string, environment = {}) {
  const instance = await startServerInstance(server.databaseUrl, environment);
  const response = await createApiClient(instance.url).requestPasswordReset(email);
  await instance.stop();
  return { ...instance, response };
}

test('accepts a request for a known email', async () => {
  const account = await createAccount(server.url);

  const response = await account.requestPasswordReset(account.email);

  expect(response).toMatchObject({ status: 202, body: '' });
});

test('accepts a request for an unknown email with the same response', async () => {
  const response = await createApiClient(server.url).requestPasswordReset(generateEmail());

  expect(response).toMatchObject({ status: 202, body: '' });
});

test('delivers a pending mail before shutdown', async () => {
  const { email } = await createAccount(server.url);

  const { mails } = await requestResetBeforeShutdown(email);

  expect(mails).toMatchObject([{ to: email, subject: 'Reset your Class Glance password' }]);
});

test('sends no mail to an unknown email', async () => {
  const { mails } = await requestResetBeforeShutdown(generateEmail());

  expect(mails).toEqual([]);
});

test('logs an unreachable SMTP server', async () => {
  const { email } = await createAccount(server.url);
  const environment = { SMTP_URL: `smtp://127.0.0.1:${await getPort()}` };

  const { logLines } = await requestResetBeforeShutdown(email, environment);

  expect(logLines.join('')).toContain('Failed to send a reset link');
});

test('refuses an SMTP server without TLS when SMTP_URL has a password', async () => {
  const { email } = await createAccount(server.url);
  const environment = { SMTP_URL: server.smtpUrl.replace('//', '//user:password@') };

  const { logLines } = await requestResetBeforeShutdown(email, environment);

  expect(logLines.join('')).toContain('"code":"ETLS"');
});

test('has the link of its text part in its HTML part', async () => {
  const { email } = await createAccount(server.url);

  const { mail } = await requestResetLink(server, email);

  expect(mail.html).toContain(`href="${mail.link}"`);
});

test('builds the link from PUBLIC_URL, not from request headers', async () => {
  const { email } = await createAccount(server.url);
  const environment = { PUBLIC_URL: 'https://school.example/classroom/' };
  const instance = await startServerInstance(server.databaseUrl, environment);
  onTestFinished(instance.stop);

  await createApiClient(instance.url).sendRequest('POST', '/v1/auth/password-reset', {
    body: { email },
    headers: { 'x-forwarded-host': 'other.example' },
  });

  const { link } = await instance.waitForMail(email);
  expect(link).toContain('https://school.example/classroom/reset-password?token=');
});
