import type { AuthSession, Credentials } from '@classroom/domain/account';
import type { RequestFailure } from '@classroom/domain/request-error';

import type { ReadonlyStore } from '../device/readonly-store';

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
