import type { ApiError } from '@classroom/domain/api-error';
import { RequestError } from '@classroom/domain/request-error';
import type { z } from 'zod';

/** Runs `handler` asynchronously, so that a thrown error becomes a rejection. */
export function handleRequest<Result>(handler: () => Result): Promise<Result> {
  return Promise.resolve().then(handler);
}

export function createRefusal(apiError: ApiError): RequestError {
  return new RequestError({ kind: 'refused', ...apiError });
}

/** Returns `body` as parsed by `schema`, or throws the 400 refusal that the server would send. */
export function parseRequestBody<Body>(schema: z.ZodType<Body>, body: unknown): Body {
  const result = schema.safeParse(body);
  if (result.success) return result.data;
  const message = result.error.issues.map((issue) => issue.message).join(' ');
  throw createRefusal({ status: 400, code: 'invalid_request', message });
}
