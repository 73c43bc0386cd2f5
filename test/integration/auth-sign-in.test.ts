import { createInMemoryStorage } from '@classroom/dev/src/fakes/in-memory-storage';
import { RequestError } from '@classroom/domain/request-error';
import { describe, expect, test, vi } from 'vitest';

import { setUpAuth, TEACHER } from './support/set-up-auth';

const SIGNED_OUT = { status: 'signedOut', isExpired: false };
const SIGNED_IN = { status: 'signedIn', authSession: { account: { email: TEACHER.email } } };

describe('sign-in', () => {
  test('signs in after a sign-up', async () => {
    const { auth } = setUpAuth();

    await auth.signUp(TEACHER);

    expect(auth.store.getState()).toMatchObject(SIGNED_IN);
  });

  test('returns the message of a refusal', async () => {
    const { auth } = setUpAuth();

    expect(await auth.signIn(TEACHER)).toMatchObject({
      failure: { message: 'Wrong email or password' },
    });
  });

  test('fails when the token cannot be stored', async () => {
    const { auth, tokenStorage } = setUpAuth();
    tokenStorage.setItem.mockRejectedValue(new Error('Keychain error'));

    expect(await auth.signUp(TEACHER)).toEqual({ status: 'failure', failure: { kind: 'storage' } });
  });

  test('keeps the token out of unencrypted storage', async () => {
    const { auth, storage, getToken } = setUpAuth();

    await auth.signUp(TEACHER);

    expect(await storage.readAllText()).not.toContain(getToken());
  });

  test('returns the failure of a password reset request', async () => {
    const { auth, authService } = setUpAuth();
    vi.spyOn(authService, 'requestPasswordReset').mockRejectedValue(
      new RequestError({ kind: 'timeout' }),
    );

    const result = await auth.requestPasswordReset(TEACHER.email);

    expect(result).toEqual({ status: 'failure', failure: { kind: 'timeout' } });
  });
});

describe('launch', () => {
  test('is signed out on a fresh install', async () => {
    expect(await setUpAuth().relaunchApp()).toEqual(SIGNED_OUT);
  });

  test('restores the auth session without the auth service', async () => {
    const { auth, relaunchApp } = setUpAuth();
    await auth.signUp(TEACHER);

    expect(await relaunchApp({ authService: {} })).toMatchObject(SIGNED_IN);
  });

  test('is signed out after a reinstall that kept the keychain', async () => {
    const { auth, relaunchApp } = setUpAuth();
    await auth.signUp(TEACHER);

    expect(await relaunchApp({ storage: createInMemoryStorage() })).toEqual(SIGNED_OUT);
  });

  test('removes the token of a previous installation', async () => {
    const { auth, tokenStorage, relaunchApp } = setUpAuth();
    await auth.signUp(TEACHER);

    await relaunchApp({ storage: createInMemoryStorage() });

    expect(await tokenStorage.readAllText()).toBe('');
  });

  test('is signed out when the stored token is corrupt', async () => {
    const { auth, tokenStorage, relaunchApp } = setUpAuth();
    await auth.signUp(TEACHER);
    tokenStorage.getItem.mockResolvedValue('{"token":');

    expect(await relaunchApp()).toEqual(SIGNED_OUT);
  });

  test('restores the auth session on the launch after a failed keychain read', async () => {
    const { auth, tokenStorage, relaunchApp } = setUpAuth();
    await auth.signUp(TEACHER);
    tokenStorage.getItem.mockRejectedValueOnce(new Error('Keychain locked'));
    await relaunchApp();

    expect(await relaunchApp()).toMatchObject(SIGNED_IN);
  });
});
