import type { ApiError } from '@classroom/domain/api-error';

/** An error whose status, code, message and headers are sent to the client. */
export class HttpError extends Error {
  readonly status: number;
  readonly code: string;
  readonly headers: Record<string, number>;

  constructor({ status, code, message }: ApiError, headers: Record<string, number> = {}) {
    super(message);
    this.status = status;
    this.code = code;
    this.headers = headers;
  }
}
