import { API_ERRORS, type ApiError } from './api-error';

export type RequestFailure =
  | { kind: 'offline' }
  | { kind: 'timeout' }
  /** A 5xx response, or a body that is not this API's JSON, such as a captive portal's page. */
  | { kind: 'unavailable' }
  /** A 4xx response with this API's error body. */
  | ({ kind: 'refused' } & ApiError);

/** The only error with which `AuthService` and `DataStore` methods reject. */
export class RequestError extends Error {
  readonly failure: RequestFailure;

  constructor(failure: RequestFailure) {
    super(`Request failed: ${failure.kind === 'refused' ? failure.code : failure.kind}`);
    this.name = 'RequestError';
    this.failure = failure;
  }
}

/** Returns the failure that `error` carries. Any other error counts as `unavailable`. */
export function getRequestFailure(error: unknown): RequestFailure {
  return error instanceof RequestError ? error.failure : { kind: 'unavailable' };
}

export function isInvalidTokenFailure(failure: RequestFailure): boolean {
  const { status, code } = API_ERRORS.invalidToken;
  return failure.kind === 'refused' && failure.status === status && failure.code === code;
}
