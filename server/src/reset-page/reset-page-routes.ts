import { newPasswordSchema } from '@classroom/domain/account';
import { rawLengthCheck } from '@classroom/domain/names';
import formBody from '@fastify/formbody';
import type { FastifyError, FastifyReply } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { findAccountByResetToken, resetPassword } from '../auth/password-reset';
import type { RateLimiter } from '../auth/rate-limiter';
import type { Database } from '../database/database';
import { resolveHttpError } from '../http/error-responses';
import { renderFormPage } from './render-form-page';
import { renderErrorPage, renderExpiredLinkPage, renderSuccessPage } from './result-pages';

// A link that lost its token gets the same page as an expired one.
const tokenSchema = z.looseObject({ token: z.string().catch('') });

const passwordFormSchema = z
  .object({
    password: newPasswordSchema,
    confirmation: z.string().check(rawLengthCheck).normalize('NFC'),
  })
  .refine(({ password, confirmation }) => password === confirmation, {
    path: ['confirmation'],
    error: 'The two passwords don’t match.',
  });

interface ResetPageOptions {
  database: Database;
  rateLimiter: RateLimiter;
}

function sendPage(reply: FastifyReply, status: number, html: string): FastifyReply {
  return reply.code(status).type('text/html; charset=utf-8').send(html);
}

export const resetPageRoutes: FastifyPluginAsyncZod<ResetPageOptions> = async (app, options) => {
  const { database, rateLimiter } = options;
  await app.register(formBody);

  app.setErrorHandler<FastifyError>((error, request, reply) => {
    const { status, headers, message } = resolveHttpError(error, request);
    return sendPage(reply.headers(headers), status, renderErrorPage(message));
  });

  // Mail scanners open links, so only the POST consumes the token.
  app.get(
    '/reset-password',
    { schema: { hide: true, querystring: tokenSchema } },
    async (request, reply) => {
      const { token } = request.query;
      const account = await findAccountByResetToken(database, token);
      return account
        ? sendPage(reply, 200, renderFormPage({ email: account.email, token }))
        : sendPage(reply, 410, renderExpiredLinkPage());
    },
  );

  app.post(
    '/reset-password',
    { schema: { hide: true, body: tokenSchema } },
    async (request, reply) => {
      await rateLimiter.consumeRequest(request.ip);
      const { token } = request.body;
      const account = await findAccountByResetToken(database, token);
      if (!account) {
        return sendPage(reply, 410, renderExpiredLinkPage());
      }

      const form = passwordFormSchema.safeParse(request.body);
      if (!form.success) {
        const { fieldErrors } = z.flattenError(form.error);
        return sendPage(reply, 400, renderFormPage({ email: account.email, token, fieldErrors }));
      }

      const { password } = form.data;
      const isPasswordChanged = await resetPassword(database, { account, token, password });
      return isPasswordChanged
        ? sendPage(reply, 200, renderSuccessPage())
        : sendPage(reply, 410, renderExpiredLinkPage());
    },
  );
};
