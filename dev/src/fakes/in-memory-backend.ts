import {
  type AuthSession,
  type Credentials,
  deleteAccountSchema,
  passwordResetSchema,
  signInSchema,
  signUpSchema,
} from '@classroom/domain/account';
import { API_ERRORS } from '@classroom/domain/api-error';
import { type Mutation, mutationSchema } from '@classroom/domain/mutation';
import type { SyncResponse } from '@classroom/domain/sync-response';
import type { AuthService } from '@classroom/mobile/src/auth/auth-service';
import type { DataStore } from '@classroom/mobile/src/sync/data-store';

import { createRefusal, handleRequest, parseRequestBody } from './fake-request';
import { createInMemoryRoster, type InMemoryRoster } from './in-memory-roster';

export interface InMemoryBackend {
  authService: AuthService;
  createDataStore: (token: string) => DataStore;
}

interface InMemoryBackendOptions {
  createUuid: () => string;
  /** The backend's clock, in epoch milliseconds. */
  getNowMs?: () => number;
}

interface AccountRecord extends Credentials {
  id: string;
  roster: InMemoryRoster;
}

/** The server's accounts and rows in memory. It sends no mail and has no rate limits. */
export function createInMemoryBackend({
  createUuid,
  getNowMs = () => Date.now(),
}: InMemoryBackendOptions): InMemoryBackend {
  const accountsByEmail = new Map<string, AccountRecord>();
  const accountsByToken = new Map<string, AccountRecord>();

  function createAuthSession(account: AccountRecord): AuthSession {
    const token = createUuid();
    accountsByToken.set(token, account);
    return { token, account: { id: account.id, email: account.email } };
  }

  function authenticateToken(token: string): AccountRecord {
    const account = accountsByToken.get(token);
    if (!account) throw createRefusal(API_ERRORS.invalidToken);
    return account;
  }

  function signUp(credentials: Credentials): AuthSession {
    const { email, password } = parseRequestBody(signUpSchema, credentials);
    if (accountsByEmail.has(email)) throw createRefusal(API_ERRORS.emailTaken);
    const account = { id: createUuid(), email, password, roster: createInMemoryRoster(getNowMs) };
    accountsByEmail.set(email, account);
    return createAuthSession(account);
  }

  function signIn(credentials: Credentials): AuthSession {
    const { email, password } = parseRequestBody(signInSchema, credentials);
    const account = accountsByEmail.get(email);
    if (account?.password !== password) throw createRefusal(API_ERRORS.invalidCredentials);
    return createAuthSession(account);
  }

  function signOut(token: string): void {
    accountsByToken.delete(token);
  }

  function requestPasswordReset(email: string): void {
    parseRequestBody(passwordResetSchema, { email });
  }

  function deleteAccount({ token, ...body }: { token: string; password: string }): void {
    const account = authenticateToken(token);
    const { password } = parseRequestBody(deleteAccountSchema, body);
    if (account.password !== password) throw createRefusal(API_ERRORS.wrongPassword);
    accountsByEmail.delete(account.email);
    for (const [accountToken, owner] of accountsByToken) {
      if (owner === account) accountsByToken.delete(accountToken);
    }
  }

  function createDataStore(token: string): DataStore {
    const commitMutation = (mutation: Mutation): Promise<SyncResponse> =>
      handleRequest(() =>
        authenticateToken(token).roster.commitMutation(parseRequestBody(mutationSchema, mutation)),
      );
    return {
      listRows: () => handleRequest(() => authenticateToken(token).roster.listRows()),
      createRows: commitMutation,
      updateRows: commitMutation,
      deleteRow: commitMutation,
    };
  }

  return {
    authService: {
      signUp: (credentials) => handleRequest(() => signUp(credentials)),
      signIn: (credentials) => handleRequest(() => signIn(credentials)),
      signOut: (token) => handleRequest(() => signOut(token)),
      requestPasswordReset: (email) => handleRequest(() => requestPasswordReset(email)),
      deleteAccount: (request) => handleRequest(() => deleteAccount(request)),
    },
    createDataStore,
  };
}
