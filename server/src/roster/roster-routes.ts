import {
  createBodySchemas,
  mutationMetadataSchema,
  mutationSchema,
  tableNameSchema,
  updateBodySchemas,
  uuidSchema,
} from '@classroom/domain/mutation';
import { syncResponseSchema } from '@classroom/domain/sync-response';
import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { getBearerToken } from '../auth/tokens';
import type { Database } from '../database/database';
import { ERROR_RESPONSE_SCHEMAS } from '../http/error-responses';
import { BEARER_SECURITY } from '../http/register-open-api';
import { commitMutation } from './commit-mutation';
import { readSnapshot } from './read-snapshot';

const SHARED_SCHEMA = {
  security: BEARER_SECURITY,
  response: { 200: syncResponseSchema, ...ERROR_RESPONSE_SCHEMAS },
};

const WRITE_OPERATIONS = [
  { method: 'POST', operation: 'create', verb: 'Create', bodySchemas: createBodySchemas },
  { method: 'PATCH', operation: 'update', verb: 'Update', bodySchemas: updateBodySchemas },
] as const;

interface RosterRouteOptions {
  database: Database;
}

export const rosterRoutes: FastifyPluginCallbackZod<RosterRouteOptions> = (app, options, done) => {
  const { database } = options;
  // The response schemas only type and document these routes: validating every row is slow.
  app.setSerializerCompiler(() => JSON.stringify);

  app.route({
    method: 'GET',
    url: '/snapshot',
    schema: { ...SHARED_SCHEMA, summary: 'List all rows of the account' },
    handler: (request) => readSnapshot(database, getBearerToken(request)),
  });

  for (const table of tableNameSchema.options) {
    for (const { method, operation, verb, bodySchemas } of WRITE_OPERATIONS) {
      app.route({
        method,
        url: `/${table}`,
        schema: { ...SHARED_SCHEMA, summary: `${verb} ${table}`, body: bodySchemas[table] },
        handler: (request) => {
          // The body is already valid. Parsing narrows its type to this operation and table.
          const mutation = mutationSchema.parse({ ...request.body, operation, table });
          return commitMutation(database, getBearerToken(request), mutation);
        },
      });
    }

    app.route({
      method: 'DELETE',
      url: `/${table}/:id`,
      schema: {
        ...SHARED_SCHEMA,
        summary: `Delete one of the ${table}`,
        params: z.strictObject({ id: uuidSchema }),
        querystring: mutationMetadataSchema,
      },
      handler: (request) =>
        commitMutation(database, getBearerToken(request), {
          ...request.query,
          operation: 'delete',
          table,
          rowId: request.params.id,
        }),
    });
  }

  done();
};
