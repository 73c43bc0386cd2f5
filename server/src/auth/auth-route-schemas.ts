import {
  authSessionSchema,
  deleteAccountSchema,
  passwordResetSchema,
  signInSchema,
  signUpSchema,
} from '@classroom/domain/account';
import { z } from 'zod';

import { ERROR_RESPONSE_SCHEMAS } from '../http/error-responses';
import { BEARER_SECURITY } from '../http/register-open-api';

const emptyBodySchema = z.undefined();

export const AUTH_ROUTE_SCHEMAS = {
  signUp: {
    summary: 'Create an account with its first auth session',
    body: signUpSchema,
    response: { 201: authSessionSchema, ...ERROR_RESPONSE_SCHEMAS },
  },
  signIn: {
    summary: 'Start an auth session',
    body: signInSchema,
    response: { 200: authSessionSchema, ...ERROR_RESPONSE_SCHEMAS },
  },
  signOut: {
    summary: 'Revoke the token',
    security: BEARER_SECURITY,
    response: { 204: emptyBodySchema, ...ERROR_RESPONSE_SCHEMAS },
  },
  passwordReset: {
    summary: 'Mail a reset link if the email has an account',
    body: passwordResetSchema,
    response: { 202: emptyBodySchema, ...ERROR_RESPONSE_SCHEMAS },
  },
  deleteAccount: {
    summary: 'Delete the account with all of its rows',
    security: BEARER_SECURITY,
    body: deleteAccountSchema,
    response: { 204: emptyBodySchema, ...ERROR_RESPONSE_SCHEMAS },
  },
};
