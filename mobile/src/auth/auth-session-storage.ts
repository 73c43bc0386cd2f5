import { type AuthSession, authSessionSchema } from '@classroom/domain/account';
import { parseJson } from '@classroom/domain/parse-json';

import type { KeyValueStorage } from '../device/key-value-storage';
import { getAccountStorageKeys } from '../device/storage-keys';
import { removeStoredSnapshot } from '../sync/sync-document-storage';

const AUTH_SESSION_KEY = 'auth-session';
const ACCOUNT_ID_KEY = 'signed-in-account-id';

export interface AuthStorages {
  /** The keychain or keystore. On iOS it outlives the app's installation. */
  tokenStorage: KeyValueStorage;
  storage: KeyValueStorage;
}

/** Returns the stored auth session if both storages hold its account id. Otherwise removes it. */
export async function loadAuthSession(storages: AuthStorages): Promise<AuthSession | null> {
  const [authSessionText, accountId] = await Promise.all([
    storages.tokenStorage.getItem(AUTH_SESSION_KEY),
    storages.storage.getItem(ACCOUNT_ID_KEY),
  ]);
  if (authSessionText === null && accountId === null) return null;

  const authSession = parseJson(authSessionText ?? '', authSessionSchema);
  if (authSession?.account.id === accountId) return authSession;

  // A reinstall leaves only the token. A backup restored on another device leaves only the cache.
  if (accountId !== null) await removeStoredSnapshot(storages.storage, accountId);
  await removeAuthSession(storages);
  return null;
}

export async function saveAuthSession(
  { tokenStorage, storage }: AuthStorages,
  authSession: AuthSession,
): Promise<void> {
  await tokenStorage.setItem(AUTH_SESSION_KEY, JSON.stringify(authSession));
  await storage.setItem(ACCOUNT_ID_KEY, authSession.account.id);
}

export async function removeAuthSession({ tokenStorage, storage }: AuthStorages): Promise<void> {
  await Promise.all([
    tokenStorage.removeItem(AUTH_SESSION_KEY),
    storage.removeItem(ACCOUNT_ID_KEY),
  ]);
}

export async function removeAccountCache(
  storage: KeyValueStorage,
  accountId: string,
): Promise<void> {
  const keys = Object.values(getAccountStorageKeys(accountId));
  await Promise.all(keys.map((key) => storage.removeItem(key)));
}
