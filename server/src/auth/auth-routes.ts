import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';

import type { Database } from '../database/database';
import { formatFormValidationError } from '../http/validation-errors';
import { deleteAccount, signIn, signUp } from './accounts';
import { AUTH_ROUTE_SCHEMAS as SCHEMAS } from './auth-route-schemas';
import { authenticateToken, deleteAuthSession } from './auth-sessions';
import type { RateLimiter } from './rate-limiter';
import type { ResetLinkSender } from './reset-link-sender';
import { getBearerToken } from './tokens';

interface AuthRouteOptions {
  database: Database;
  rateLimiter: RateLimiter;
  resetLinkSender: ResetLinkSender;
}

export const authRoutes: FastifyPluginCallbackZod<AuthRouteOptions> = (app, options, done) => {
  const { database, rateLimiter, resetLinkSender } = options;
  app.setSchemaErrorFormatter(formatFormValidationError);

  app.post('/sign-up', { schema: SCHEMAS.signUp }, async ({ body, ip }, reply) => {
    await rateLimiter.consumeRequest(ip);
    return reply.code(201).send(await signUp(database, body));
  });

  app.post('/sign-in', { schema: SCHEMAS.signIn }, async ({ body, ip }) => {
    await rateLimiter.consumeRequest(ip);
    await rateLimiter.consumePasswordAttempt(body.email, ip);
    const authSession = await signIn(database, body);
    await rateLimiter.clearPasswordAttempts(body.email, ip);
    return authSession;
  });

  app.post('/sign-out', { schema: SCHEMAS.signOut }, async (request, reply) => {
    await deleteAuthSession(database, getBearerToken(request));
    return reply.code(204).send();
  });

  app.post('/password-reset', { schema: SCHEMAS.passwordReset }, async ({ body, ip }, reply) => {
    await rateLimiter.consumeRequest(ip);
    await rateLimiter.consumeResetLinkRequest(body.email, ip);
    resetLinkSender.sendInBackground(body.email);
    return reply.code(202).send();
  });

  app.post('/delete-account', { schema: SCHEMAS.deleteAccount }, async (request, reply) => {
    const account = await authenticateToken(database, getBearerToken(request));
    await rateLimiter.consumePasswordAttempt(account.email, request.ip);
    await deleteAccount(database, account, request.body.password);
    return reply.code(204).send();
  });

  done();
};
