import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { sql } from 'kysely';
import { z } from 'zod';

import type { Database } from '../database/database';
import { ERROR_RESPONSE_SCHEMAS } from './error-responses';
import { HttpError } from './http-error';

const schema = {
  summary: 'Check that the server can reach its database',
  response: { 200: z.object({ status: z.literal('ok') }), ...ERROR_RESPONSE_SCHEMAS },
};

export const healthRoutes: FastifyPluginCallbackZod<{ database: Database }> = (
  app,
  { database },
  done,
) => {
  app.get('/health', { schema, logLevel: 'warn' }, async (request, reply) => {
    try {
      await sql`select 1`.execute(database);
    } catch (err) {
      request.log.error({ err }, 'Health check failed');
      throw new HttpError({
        status: 503,
        code: 'database_unavailable',
        message: 'The server cannot reach its database.',
      });
    }
    return reply.send({ status: 'ok' });
  });

  done();
};
