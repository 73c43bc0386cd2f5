import { type ApiError, apiErrorSchema } from '@classroom/domain/api-error';
import { MAX_REQUEST_BYTES } from '@classroom/domain/limits';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { HttpError } from './http-error';

/** The entries that every route's `response` schema has besides its success status. */
export const ERROR_RESPONSE_SCHEMAS = { '4xx': apiErrorSchema, '5xx': apiErrorSchema };

const INTERNAL_ERROR: ApiError = {
  status: 500,
  code: 'internal_error',
  message: 'Something went wrong on our side. Try again in a moment.',
};

const API_ERRORS_BY_FASTIFY_CODE: Record<string, ApiError> = {
  FST_ERR_CTP_BODY_TOO_LARGE: {
    status: 413,
    code: 'body_too_large',
    message: `The request body is larger than ${MAX_REQUEST_BYTES / 1024} KB.`,
  },
  FST_ERR_CTP_INVALID_MEDIA_TYPE: {
    status: 415,
    code: 'unsupported_media_type',
    message: 'Content-Type must be application/json.',
  },
};

/** Returns what the client may see of `error`. Logs it if the request is not at fault. */
export function resolveHttpError(error: FastifyError, request: FastifyRequest): HttpError {
  if (error instanceof HttpError) {
    return error;
  }
  const { statusCode: status = 500, code, message } = error;
  if (status < 500) {
    return new HttpError(
      API_ERRORS_BY_FASTIFY_CODE[code] ?? { status, code: 'invalid_request', message },
    );
  }
  request.log.error({ req: request, err: error }, 'Request failed');
  return new HttpError(INTERNAL_ERROR);
}

export function sendErrorResponse(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { status, headers, code, message } = resolveHttpError(error, request);
  reply.code(status).headers(headers).send({ code, message });
}

export function sendNotFoundResponse(_request: FastifyRequest, reply: FastifyReply): void {
  reply.code(404).send({ code: 'not_found', message: 'No route has this method and path.' });
}
