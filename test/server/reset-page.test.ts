import { beforeAll, describe, expect, test } from 'vitest';

import { startTestServer, type TestServer } from '../support/test-server';
import { createAccount, createApiClient, PASSWORD } from './support/api-client';
import { blockWrites } from './support/block-writes';
import { NEW_PASSWORD, requestResetLink } from './support/reset-links';
import { buildClassRow } from './support/roster-fixtures';

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
  return server.stop;
});

async function createAccountWithResetLink(email?: string) {
  const account = await createAccount(server.url, email);
  return { account, resetLink: await requestResetLink(server, account.email) };
}

describe('reset link', () => {
  test('stays valid after a mail scanner opens it', async () => {
    const { resetLink } = await createAccountWithResetLink();
    await resetLink.openPage();

    const response = await resetLink.submitForm();

    expect(response.body).toContain('<h1>Password changed</h1>');
  });

  test.each([
    ['Choose a new password', '29 minutes'],
    ['This link has expired', '30 minutes'],
  ])('shows "%s" after %s', async (heading, interval) => {
    const { account, resetLink } = await createAccountWithResetLink();
    await server.database.query(
      'update reset_tokens set expires_at = expires_at - $2::interval where account_id = $1',
      [account.id, interval],
    );

    const response = await resetLink.openPage();

    expect(response.body).toContain(`<h1>${heading}</h1>`);
  });

  test.each(['', '?token=', '?token=%00', '?token=a&token=b'])(
    'counts as expired with the query "%s"',
    async (query) => {
      const response = await createApiClient(server.url).sendRequest(
        'GET',
        `/reset-password${query}`,
      );

      expect(response.body).toContain('<h1>This link has expired</h1>');
    },
  );

  test('works once', async () => {
    const { resetLink } = await createAccountWithResetLink();
    await resetLink.submitForm();

    expect((await resetLink.submitForm()).status).toBe(410);
  });

  test('works for one of two concurrent submissions', async () => {
    const { resetLink } = await createAccountWithResetLink();
    const lock = await blockWrites(server.database, 'reset_tokens');

    const pendingResponses = Promise.all([resetLink.submitForm(), resetLink.submitForm()]);
    await lock.waitUntilBlocked(2);
    await lock.release();

    expect((await pendingResponses).map(({ status }) => status).sort()).toEqual([200, 410]);
  });
});

describe('form', () => {
  test.each([
    ['Use at least 8 characters.', 'short', 'short'],
    ['The two passwords don’t match.', NEW_PASSWORD, 'a mistyped password'],
  ])('shows the error "%s"', async (message, password, confirmation) => {
    const { resetLink } = await createAccountWithResetLink();

    const response = await resetLink.submitForm(password, confirmation);

    expect(response.body).toContain(message);
  });

  test('can be submitted again after an invalid password', async () => {
    const { resetLink } = await createAccountWithResetLink();
    await resetLink.submitForm('short');

    expect((await resetLink.submitForm()).status).toBe(200);
  });

  test('escapes the email', async () => {
    const { resetLink } = await createAccountWithResetLink("teacher's.aide@school.example");

    const response = await resetLink.openPage();

    expect(response.body).toContain('<b>teacher&#39;s.aide@school.example</b>');
  });

  test.each([
    ['/assets/page.css', 'text/css; charset=utf-8'],
    ['/assets/figtree.woff2', 'font/woff2'],
    ['/assets/icon.svg', 'image/svg+xml'],
  ])('gets %s from this server', async (path, contentType) => {
    const response = await createApiClient(server.url).sendRequest('GET', path);

    expect(response).toMatchObject({ status: 200, headers: { 'content-type': contentType } });
  });

  test('answers a malformed request with a page', async () => {
    const response = await createApiClient(server.url).sendRequest('POST', '/reset-password');

    expect(response.body).toContain('<h1>That didn’t work</h1>');
  });
});

describe('completed reset', () => {
  test.each([
    [200, NEW_PASSWORD],
    [401, PASSWORD],
  ])('gives status %i to a sign-in with "%s"', async (expectedStatus, password) => {
    const { account, resetLink } = await createAccountWithResetLink();

    await resetLink.submitForm();

    expect((await account.signIn(account.email, password)).status).toBe(expectedStatus);
  });

  test('revokes the auth sessions', async () => {
    const { account, resetLink } = await createAccountWithResetLink();

    await resetLink.submitForm();

    expect((await account.listRows()).status).toBe(401);
  });

  test('revokes the other reset links', async () => {
    const { account, resetLink } = await createAccountWithResetLink();
    const otherResetLink = await requestResetLink(server, account.email);

    await resetLink.submitForm();

    expect((await otherResetLink.openPage()).status).toBe(410);
  });

  test('keeps the auth sessions of other accounts', async () => {
    const { resetLink } = await createAccountWithResetLink();
    const otherAccount = await createAccount(server.url);

    await resetLink.submitForm();

    expect((await otherAccount.listRows()).status).toBe(200);
  });
});

describe('reset in progress', () => {
  /** Submits the form, and sends a second request while the reset holds the account's lock. */
  async function sendDuringReset<Response>(
    submitForm: () => Promise<Response>,
    sendRequest: () => Promise<Response>,
  ) {
    const lock = await blockWrites(server.database, 'reset_tokens');
    const pendingReset = submitForm();
    await lock.waitUntilBlocked(1);
    const pendingRequest = sendRequest();
    await lock.waitUntilBlocked(2);
    await lock.release();
    return Promise.all([pendingReset, pendingRequest]);
  }

  test('refuses a sign-in that has already verified the old password', async () => {
    const { account, resetLink } = await createAccountWithResetLink();

    const [, response] = await sendDuringReset(resetLink.submitForm, () =>
      account.signIn(account.email),
    );

    expect(response.status).toBe(401);
  });

  test('does not deadlock with a mutation that extends its auth session', async () => {
    const { account, resetLink } = await createAccountWithResetLink();
    await server.database.query("update auth_sessions set expires_at = now() + interval '1 day'");

    const responses = await sendDuringReset(resetLink.submitForm, () =>
      account.createRows('classes', [buildClassRow()]),
    );

    expect(responses.map(({ status }) => status)).not.toContain(500);
  });
});
