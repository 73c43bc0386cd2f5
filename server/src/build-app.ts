import { MAX_REQUEST_BYTES } from '@classroom/domain/limits';
import Fastify, { type FastifyBaseLogger, type FastifyInstance, LogController } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';

import { authRoutes } from './auth/auth-routes';
import type { RateLimiter } from './auth/rate-limiter';
import type { ResetLinkSender } from './auth/reset-link-sender';
import type { Config } from './config';
import type { Database } from './database/database';
import { sendErrorResponse, sendNotFoundResponse } from './http/error-responses';
import { healthRoutes } from './http/health-routes';
import { registerOpenApi } from './http/register-open-api';
import { registerResponseHeaders } from './http/register-response-headers';
import { formatValidationError } from './http/validation-errors';
import { logResponse } from './logger';
import { resetPageRoutes } from './reset-page/reset-page-routes';
import { staticAssetRoutes } from './reset-page/static-asset-routes';
import { rosterRoutes } from './roster/roster-routes';

const REQUEST_TIMEOUT_MS = 30_000;

interface AppDependencies {
  config: Config;
  logger: FastifyBaseLogger;
  database: Database;
  rateLimiter: RateLimiter;
  resetLinkSender: ResetLinkSender;
}

export async function buildApp(dependencies: AppDependencies): Promise<FastifyInstance> {
  const { config, logger, database, rateLimiter, resetLinkSender } = dependencies;
  const app = Fastify({
    loggerInstance: logger,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_REQUEST_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: config.TRUST_PROXY,
    schemaErrorFormatter: formatValidationError,
    frameworkErrors: sendErrorResponse,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendErrorResponse);
  app.setNotFoundHandler(sendNotFoundResponse);
  app.removeContentTypeParser('text/plain');
  app.addHook('onResponse', logResponse);

  await registerResponseHeaders(app, config.CORS_ORIGIN);
  await registerOpenApi(app);
  await app.register(healthRoutes, { database });
  await app.register(authRoutes, { prefix: '/v1/auth', database, rateLimiter, resetLinkSender });
  await app.register(rosterRoutes, { prefix: '/v1', database });
  await app.register(resetPageRoutes, { database, rateLimiter });
  await app.register(staticAssetRoutes);
  return app;
}
