import { afterEach, beforeAll, expect, test, vi } from 'vitest';

import { startTestServer, type TestServer } from '../support/test-server';
import { createAccount } from './support/api-client';
import { NEW_PASSWORD, requestResetLink } from './support/reset-links';
import { buildClassRow } from './support/roster-fixtures';

// Normalization sorts combining marks in quadratic time.
const OVERLONG_TEXT = `a${'\u0301'.repeat(1000)}${'\u0316'.repeat(1000)}`;

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
  return server.stop;
});

afterEach(() => {
  vi.restoreAllMocks();
});

test('does not normalize an overlong name', async () => {
  const account = await createAccount(server.url);
  const normalize = vi.spyOn(String.prototype, 'normalize');

  await account.createRows('classes', [buildClassRow({ name: OVERLONG_TEXT })]);

  expect(normalize.mock.contexts).not.toContain(OVERLONG_TEXT);
});

test('does not normalize an overlong password', async () => {
  const account = await createAccount(server.url);
  const normalize = vi.spyOn(String.prototype, 'normalize');

  await account.signIn(account.email, OVERLONG_TEXT);

  expect(normalize.mock.contexts).not.toContain(OVERLONG_TEXT);
});

test('does not normalize an overlong password confirmation', async () => {
  const { email } = await createAccount(server.url);
  const resetLink = await requestResetLink(server, email);
  const normalize = vi.spyOn(String.prototype, 'normalize');

  await resetLink.submitForm(NEW_PASSWORD, OVERLONG_TEXT);

  expect(normalize.mock.contexts).not.toContain(OVERLONG_TEXT);
});
