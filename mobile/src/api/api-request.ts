import { apiErrorSchema } from '@classroom/domain/api-error';
import { RequestError } from '@classroom/domain/request-error';
import { parseJson } from '@classroom/domain/parse-json';
import type { z } from 'zod';

const REQUEST_TIMEOUT_MS = 15_000;

export interface ApiRequest {
  method: 'GET' | 'POST' | 'PATCH' | 'DELETE';
  path: string;
  token?: string;
  body?: object;
}

interface ApiResponse {
  status: number;
  text: string;
}

/** Resolves to the body of a 2xx response that matches `schema`, or rejects with a `RequestError`. */
export async function requestJson<Body>(
  apiUrl: string,
  request: ApiRequest,
  schema: z.ZodType<Body>,
): Promise<Body> {
  const response = await sendRequest(apiUrl, request);
  const isSuccess = response.status >= 200 && response.status < 300;
  const body = isSuccess ? parseJson(response.text, schema) : null;
  if (body === null) throw createResponseError(response);
  return body;
}

/**
 * Resolves if the response has `expectedStatus`, or rejects with a `RequestError`. The status must
 * match exactly, because a captive portal answers any request with 200.
 */
export async function requestStatus(
  apiUrl: string,
  request: ApiRequest,
  expectedStatus: 202 | 204,
): Promise<void> {
  const response = await sendRequest(apiUrl, request);
  if (response.status !== expectedStatus) throw createResponseError(response);
}

async function sendRequest(apiUrl: string, request: ApiRequest): Promise<ApiResponse> {
  const abortController = new AbortController();
  const { signal } = abortController;
  const timeoutTimer = setTimeout(() => abortController.abort(), REQUEST_TIMEOUT_MS);
  // In Expo 57 on Android, `response.text()` never settles once the request is aborted or its
  // connection drops. The race can be removed when it rejects instead.
  const timeout = new Promise<never>((_resolve, reject) =>
    signal.addEventListener('abort', reject),
  );
  try {
    return await Promise.race([fetchResponse(apiUrl, request, signal), timeout]);
  } catch {
    throw new RequestError({ kind: signal.aborted ? 'timeout' : 'offline' });
  } finally {
    clearTimeout(timeoutTimer);
  }
}

async function fetchResponse(
  apiUrl: string,
  { method, path, token, body }: ApiRequest,
  signal: AbortSignal,
): Promise<ApiResponse> {
  const headers: Record<string, string> = { Accept: 'application/json' };
  if (token !== undefined) headers.Authorization = `Bearer ${token}`;
  if (body) headers['Content-Type'] = 'application/json';

  const response = await fetch(apiUrl.replace(/\/$/, '') + path, {
    method,
    headers,
    body: body && JSON.stringify(body),
    // A followed redirect turns a POST into a GET, whose 404 would discard the mutation.
    redirect: 'manual',
    signal,
  });
  return { status: response.status, text: await response.text() };
}

function createResponseError({ status, text }: ApiResponse): RequestError {
  const apiError = status >= 400 && status < 500 ? parseJson(text, apiErrorSchema) : null;
  return new RequestError(
    apiError ? { kind: 'refused', status, ...apiError } : { kind: 'unavailable' },
  );
}
