import type { FastifyReply, FastifyRequest } from 'fastify';
import { type DestinationStream, type Level, type Logger, pino } from 'pino';

/** Logs the route pattern instead of the URL, which can hold a reset token. */
function serializeRequest(request: FastifyRequest): object {
  return { method: request.method, route: request.routeOptions.url };
}

/** Omits the message: PostgreSQL quotes row values in it, and SMTP servers quote recipients. */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) {
    return { type: typeof error };
  }
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    stack: error.stack?.match(/(?<=^ {4}at ).+/gm),
  };
}

/** Returns a JSON logger whose `req` and `err` fields hold no personal data. */
export function createLogger(destination: DestinationStream, level: Level = 'info'): Logger {
  const serializers = { req: serializeRequest, err: serializeError };
  return pino({ level, serializers }, destination);
}

/** An `onResponse` hook that logs one line for a request, where Fastify's default logs two. */
export function logResponse(request: FastifyRequest, reply: FastifyReply, done: () => void): void {
  const durationMs = Math.round(reply.elapsedTime);
  request.log.info({ req: request, status: reply.statusCode, durationMs }, 'Request completed');
  done();
}
