import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { createAccount, TEST_BACKENDS, type TestBackend } from './support/test-backends';

const UNKNOWN_EMAIL = 'unknown@school.example';
const INVALID_TOKEN = { failure: { status: 401, code: 'invalid_token' } };
const INVALID_CREDENTIALS = {
  failure: { status: 401, code: 'invalid_credentials', message: 'Wrong email or password' },
};

describe.each(TEST_BACKENDS)('AuthService of $backendName', ({ startBackend }) => {
  let backend: TestBackend;
  beforeAll(async () => {
    backend = await startBackend();
  });
  afterAll(() => backend.stop());

  test('signs in with a differently typed form of the email', async () => {
    const { credentials, account } = await createAccount(backend);
    const email = ` ${credentials.email.toUpperCase()} `;

    expect(await backend.authService.signIn({ ...credentials, email })).toMatchObject({ account });
  });

  test('refuses a second account for one email', async () => {
    const { credentials } = await createAccount(backend);

    await expect(backend.authService.signUp(credentials)).rejects.toMatchObject({
      failure: { status: 409, code: 'email_taken' },
    });
  });

  test('refuses a short password', async () => {
    const request = backend.authService.signUp({ email: UNKNOWN_EMAIL, password: '1234567' });

    await expect(request).rejects.toMatchObject({
      failure: { status: 400, code: 'invalid_request' },
    });
  });

  test.each([
    { kind: 'a wrong password', changes: { password: 'wrong password' } },
    { kind: 'an unknown email', changes: { email: UNKNOWN_EMAIL } },
  ])('refuses a sign-in with $kind', async ({ changes }) => {
    const { credentials } = await createAccount(backend);

    const request = backend.authService.signIn({ ...credentials, ...changes });

    await expect(request).rejects.toMatchObject(INVALID_CREDENTIALS);
  });

  test('revokes the token at sign-out', async () => {
    const { token, dataStore } = await createAccount(backend);

    await backend.authService.signOut(token);

    await expect(dataStore.listRows()).rejects.toMatchObject(INVALID_TOKEN);
  });

  test('keeps the token of another device at sign-out', async () => {
    const { credentials, dataStore } = await createAccount(backend);
    const { token } = await backend.authService.signIn(credentials);

    await backend.authService.signOut(token);

    expect(await dataStore.listRows()).toMatchObject({ rejections: [] });
  });

  test('accepts a password reset for an unknown email', async () => {
    await expect(backend.authService.requestPasswordReset(UNKNOWN_EMAIL)).resolves.toBeUndefined();
  });

  test('refuses an account deletion with a wrong password', async () => {
    const { token } = await createAccount(backend);

    const request = backend.authService.deleteAccount({ token, password: 'wrong password' });

    await expect(request).rejects.toMatchObject({
      failure: { status: 403, code: 'wrong_password' },
    });
  });

  test('refuses a sign-in to a deleted account', async () => {
    const { token, credentials } = await createAccount(backend);

    await backend.authService.deleteAccount({ token, password: credentials.password });

    await expect(backend.authService.signIn(credentials)).rejects.toMatchObject(
      INVALID_CREDENTIALS,
    );
  });

  test('revokes the token of another device when the account is deleted', async () => {
    const { credentials, dataStore } = await createAccount(backend);
    const { token } = await backend.authService.signIn(credentials);

    await backend.authService.deleteAccount({ token, password: credentials.password });

    await expect(dataStore.listRows()).rejects.toMatchObject(INVALID_TOKEN);
  });
});
