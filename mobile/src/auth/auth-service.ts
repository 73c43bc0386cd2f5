import type { AuthSession, Credentials } from '@classroom/domain/account';

/** The backend's account operations. Each method rejects with a `RequestError`. */
export interface AuthService {
  signUp: (credentials: Credentials) => Promise<AuthSession>;
  signIn: (credentials: Credentials) => Promise<AuthSession>;
  signOut: (token: string) => Promise<void>;
  requestPasswordReset: (email: string) => Promise<void>;
  deleteAccount: (request: { token: string; password: string }) => Promise<void>;
}
