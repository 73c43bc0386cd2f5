import { RequestError } from '@classroom/domain/request-error';
import { describe, expect, test, vi } from 'vitest';

import { listClassNames } from '../support/mutation-factories';
import { AIDE, setUpAuth, TEACHER } from './support/set-up-auth';
import { advanceTime, flushPromises } from './support/set-up-devices';

/** The teacher is signed in, with the synced class "Room 4". */
async function setUpTeacher() {
  const app = setUpAuth();
  await app.auth.signUp(TEACHER);
  app.getRosterSync().commands.createClass({ name: 'Room 4', color: 'blue' });
  await flushPromises();
  return app;
}

describe('sign-out', () => {
  test('revokes the token', async () => {
    const { auth, createDataStore, getToken } = await setUpTeacher();

    await auth.signOut();

    await expect(createDataStore(getToken()).listRows()).rejects.toThrow('invalid_token');
  });

  test.each([
    ['fails', () => Promise.reject(new RequestError({ kind: 'offline' }))],
    ['never ends', () => new Promise<void>(() => {})],
  ])('removes the token when its request %s', async (_title, signOut) => {
    const { auth, authService, tokenStorage } = await setUpTeacher();
    vi.spyOn(authService, 'signOut').mockImplementation(signOut);

    await auth.signOut();

    expect(await tokenStorage.readAllText()).toBe('');
  });

  test('leaves the storage empty when it directly follows an edit', async () => {
    const { auth, storage, getRosterSync } = await setUpTeacher();

    getRosterSync().commands.createClass({ name: 'Art', color: 'gold' });
    await auth.signOut();
    await advanceTime(60_000);

    expect(await storage.readAllText()).toBe('');
  });

  test('reports a failed removal', async () => {
    const { auth, storage, showToast } = await setUpTeacher();
    storage.removeItem.mockRejectedValue(new Error('I/O error'));

    await auth.signOut();

    expect(showToast.mock.calls).toEqual([
      [{ kind: 'error', message: 'Couldn’t remove your data from this device.' }],
    ]);
  });

  test('persists even when the keychain refuses the removal', async () => {
    const { auth, tokenStorage, relaunchApp } = await setUpTeacher();
    tokenStorage.removeItem.mockRejectedValue(new Error('Keychain error'));

    await auth.signOut();

    expect(await relaunchApp()).toMatchObject({ status: 'signedOut' });
  });

  test('delays storing the next token until the previous one is removed', async () => {
    const { auth, tokenStorage } = await setUpTeacher();
    tokenStorage.removeItem.mockReturnValue(new Promise(() => {}));

    void auth.signOut();
    void auth.signUp(AIDE);
    await flushPromises();

    expect(await tokenStorage.readAllText()).not.toContain(AIDE.email);
  });
});

describe('an expired token', () => {
  /** The token has expired with the class "Art" unsent. */
  async function setUpExpiredToken() {
    const app = await setUpTeacher();
    await app.authService.signOut(app.getToken());
    app.getRosterSync().commands.createClass({ name: 'Art', color: 'gold' });
    await flushPromises();
    return app;
  }

  test('signs out', async () => {
    const { auth } = await setUpExpiredToken();

    expect(auth.store.getState()).toEqual({ status: 'signedOut', isExpired: true });
  });

  test('removes the cached rows', async () => {
    const { storage } = await setUpExpiredToken();

    expect(await storage.readAllText()).not.toContain('Room 4');
  });

  test('keeps unsent edits for the next sign-in of the same account', async () => {
    const { auth, createDataStore, getToken } = await setUpExpiredToken();

    await auth.signIn(TEACHER);
    await flushPromises();

    expect(listClassNames(await createDataStore(getToken()).listRows())).toEqual(['Art', 'Room 4']);
  });

  test('does not replay unsent edits for another account', async () => {
    const { auth, getRosterSync } = await setUpExpiredToken();

    await auth.signUp(AIDE);
    await flushPromises();

    expect(listClassNames(getRosterSync().store.getState())).toEqual([]);
  });
});

describe('account deletion', () => {
  test('leaves the storage empty', async () => {
    const { auth, storage } = await setUpTeacher();

    await auth.deleteAccount(TEACHER.password);

    expect(await storage.readAllText()).toBe('');
  });

  test('stays signed in after a wrong password', async () => {
    const { auth } = await setUpTeacher();

    await auth.deleteAccount('wrong password');

    expect(auth.store.getState().status).toBe('signedIn');
  });

  test('signs out when the token has expired', async () => {
    const { auth, authService, getToken } = await setUpTeacher();
    await authService.signOut(getToken());

    await auth.deleteAccount(TEACHER.password);

    expect(auth.store.getState()).toEqual({ status: 'signedOut', isExpired: true });
  });

  /** The response takes 1 s. An edit during that time has found the token invalid. */
  async function setUpSlowDeletion() {
    const app = await setUpTeacher();
    const { deleteAccount } = app.authService;
    vi.spyOn(app.authService, 'deleteAccount').mockImplementation(async (request) => {
      await deleteAccount(request);
      await new Promise((resolve) => setTimeout(resolve, 1000));
    });
    void app.auth.deleteAccount(TEACHER.password);
    app.getRosterSync().commands.createClass({ name: 'Art', color: 'gold' });
    await flushPromises();
    return app;
  }

  test('removes the unsent edits of an auth session that expired before the response', async () => {
    const { storage } = await setUpSlowDeletion();

    await advanceTime(1000);

    expect(await storage.readAllText()).toBe('');
  });

  test('does not sign out an account that signed in before the response', async () => {
    const { auth } = await setUpSlowDeletion();
    await auth.signUp(AIDE);

    await advanceTime(1000);

    expect(auth.store.getState().status).toBe('signedIn');
  });
});
