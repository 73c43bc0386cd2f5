import { authSessionSchema } from '@classroom/domain/account';

import type { AuthService } from '../auth/auth-service';
import { type ApiRequest, requestJson, requestStatus } from './api-request';

export function createHttpAuthService(apiUrl: string): AuthService {
  return {
    signUp: (body) => requestJson(apiUrl, buildRequest('sign-up', { body }), authSessionSchema),
    signIn: (body) => requestJson(apiUrl, buildRequest('sign-in', { body }), authSessionSchema),
    signOut: (token) => requestStatus(apiUrl, buildRequest('sign-out', { token }), 204),
    requestPasswordReset: (email) =>
      requestStatus(apiUrl, buildRequest('password-reset', { body: { email } }), 202),
    deleteAccount: ({ token, password }) =>
      requestStatus(apiUrl, buildRequest('delete-account', { token, body: { password } }), 204),
  };
}

function buildRequest(route: string, content: Pick<ApiRequest, 'token' | 'body'>): ApiRequest {
  return { method: 'POST', path: `/v1/auth/${route}`, ...content };
}
