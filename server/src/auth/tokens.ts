import { createHash, randomBytes } from 'node:crypto';

import { API_ERRORS } from '@classroom/domain/api-error';
import type { FastifyRequest } from 'fastify';

import { HttpError } from '../http/http-error';

const TOKEN_BYTE_COUNT = 32;

export function generateToken(): string {
  return randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
}

/** Returns the form in which the database holds a token, so that a backup holds no usable one. */
export function hashToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}

/** Returns the token in the Authorization header, or throws `invalid_token` if there is none. */
export function getBearerToken(request: FastifyRequest): string {
  const token = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
  if (!token) {
    throw new HttpError(API_ERRORS.invalidToken);
  }
  return token;
}
