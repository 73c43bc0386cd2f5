import { z } from 'zod';

/** The body of every error response. `code` is open-ended, so that a server can add codes. */
export const apiErrorSchema = z.strictObject({ code: z.string(), message: z.string() });

export interface ApiError extends z.infer<typeof apiErrorSchema> {
  status: number;
}

/** The refusals that the server and the in-memory fakes share. The app shows `message` inline. */
export const API_ERRORS = {
  invalidCredentials: {
    status: 401,
    code: 'invalid_credentials',
    message: 'Wrong email or password',
  },
  invalidToken: { status: 401, code: 'invalid_token', message: 'Sign in again.' },
  wrongPassword: { status: 403, code: 'wrong_password', message: 'Wrong password' },
  emailTaken: {
    status: 409,
    code: 'email_taken',
    message: 'This email already has an account. Sign in instead.',
  },
} as const satisfies Record<string, ApiError>;
