import type { AuthSession, Credentials } from '@classroom/domain/account';
import { API_ERRORS } from '@classroom/domain/api-error';
import {
  getRequestFailure,
  isInvalidTokenFailure,
  type RequestFailure,
} from '@classroom/domain/request-error';
import { createStore } from 'zustand/vanilla';

import type { ReadonlyStore } from '../device/readonly-store';
import type { Toast } from '../device/toast';
import { removeStoredSnapshot } from '../sync/sync-document-storage';
import type { AuthService } from './auth-service';
import {
  type AuthStorages,
  loadAuthSession,
  removeAccountCache,
  removeAuthSession,
  saveAuthSession,
} from './auth-session-storage';

export type AuthState =
  | { status: 'loading' }
  /** `isExpired` is true when the server, not the user, ended the auth session. */
  | { status: 'signedOut'; isExpired: boolean }
  | { status: 'signedIn'; authSession: AuthSession };

export type AuthFailure = RequestFailure | { kind: 'storage' };

export type AuthResult = { status: 'success' } | { status: 'failure'; failure: AuthFailure };

/** Owns the stored auth session. No method rejects. */
export interface AuthController {
  store: ReadonlyStore<AuthState>;
  /** Leaves `loading` by reading the device's storage; makes no request. */
  restoreAuthSession: () => Promise<void>;
  signUp: (credentials: Credentials) => Promise<AuthResult>;
  signIn: (credentials: Credentials) => Promise<AuthResult>;
  requestPasswordReset: (email: string) => Promise<AuthResult>;
  /** Works offline. Sets `signedOut` first, then removes the account's cache. */
  signOut: () => Promise<void>;
  deleteAccount: (password: string) => Promise<AuthResult>;
  /** Signs out after an `invalid_token` response, without removing unsent mutations. */
  expireAuthSession: () => Promise<void>;
}

interface AuthControllerOptions extends AuthStorages {
  authService: AuthService;
  showToast: (toast: Toast) => void;
}

export function createAuthController({
  authService,
  showToast,
  ...storages
}: AuthControllerOptions): AuthController {
  const store = createStore<AuthState>(() => ({ status: 'loading' }));
  // A sign-in awaits this, or the previous sign-out could remove what the sign-in has stored.
  let pendingRemoval = Promise.resolve();

  function getAuthSession(): AuthSession | null {
    const state = store.getState();
    return state.status === 'signedIn' ? state.authSession : null;
  }

  async function restoreAuthSession(): Promise<void> {
    const authSession = await loadAuthSession(storages).catch(() => null);
    if (store.getState().status !== 'loading') return;
    if (authSession) store.setState({ status: 'signedIn', authSession }, true);
    else store.setState({ status: 'signedOut', isExpired: false }, true);
  }

  async function startAuthSession(authSession: AuthSession): Promise<AuthResult> {
    await pendingRemoval;
    try {
      await saveAuthSession(storages, authSession);
    } catch {
      return { status: 'failure', failure: { kind: 'storage' } };
    }
    // With overlapping sign-ins, subscribers must release the first account before the second.
    if (getAuthSession()) store.setState({ status: 'signedOut', isExpired: false }, true);
    store.setState({ status: 'signedIn', authSession }, true);
    return { status: 'success' };
  }

  // Subscribers stop writing when the state changes, and storage operations apply in call order,
  // so a write that is still in flight cannot restore what is removed here.
  function endAuthSession(accountId: string, { isExpired }: { isExpired: boolean }): Promise<void> {
    store.setState({ status: 'signedOut', isExpired }, true);
    const removeCachedData = isExpired ? removeStoredSnapshot : removeAccountCache;
    const removals = [removeAuthSession(storages), removeCachedData(storages.storage, accountId)];
    pendingRemoval = Promise.allSettled(removals).then((results) => {
      if (results.some(({ status }) => status === 'rejected')) showRemovalFailure();
    });
    return pendingRemoval;
  }

  function showRemovalFailure(): void {
    showToast({ kind: 'error', message: 'Couldn’t remove your data from this device.' });
  }

  async function signOut(): Promise<void> {
    const authSession = getAuthSession();
    if (!authSession) return;
    // If the request fails, the token is gone from the device and expires on the server.
    authService.signOut(authSession.token).catch(() => undefined);
    await endAuthSession(authSession.account.id, { isExpired: false });
  }

  async function expireAuthSession(): Promise<void> {
    const authSession = getAuthSession();
    if (authSession) await endAuthSession(authSession.account.id, { isExpired: true });
  }

  async function deleteAccount(password: string): Promise<AuthResult> {
    const authSession = getAuthSession();
    if (!authSession) {
      return { status: 'failure', failure: { kind: 'refused', ...API_ERRORS.invalidToken } };
    }
    try {
      await authService.deleteAccount({ token: authSession.token, password });
    } catch (error) {
      const failure = getRequestFailure(error);
      if (isInvalidTokenFailure(failure) && getAuthSession() === authSession) {
        await expireAuthSession();
      }
      return { status: 'failure', failure };
    }
    await removeDeletedAccount(authSession.account.id);
    return { status: 'success' };
  }

  // The auth session can expire, and another account can sign in, before the deletion's response.
  async function removeDeletedAccount(accountId: string): Promise<void> {
    await pendingRemoval;
    const currentAccountId = getAuthSession()?.account.id ?? accountId;
    if (currentAccountId === accountId) await endAuthSession(accountId, { isExpired: false });
    else await removeAccountCache(storages.storage, accountId).catch(showRemovalFailure);
  }

  return {
    store,
    restoreAuthSession,
    signUp: (credentials) =>
      authService.signUp(credentials).then(startAuthSession, createFailureResult),
    signIn: (credentials) =>
      authService.signIn(credentials).then(startAuthSession, createFailureResult),
    requestPasswordReset: (email) =>
      authService
        .requestPasswordReset(email)
        .then(() => ({ status: 'success' }), createFailureResult),
    signOut,
    deleteAccount,
    expireAuthSession,
  };
}

function createFailureResult(error: unknown): AuthResult {
  return { status: 'failure', failure: getRequestFailure(error) };
}
