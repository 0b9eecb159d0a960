import type { ErrorResponse } from '@daily-routine/domain/api/endpoint';

/** The server answered with a 4xx or 5xx status and an error body. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly status: number;
  readonly code: string;
  readonly field: string | undefined;

  constructor(status: number, { code, message, field }: ErrorResponse) {
    super(message);
    this.status = status;
    this.code = code;
    this.field = field;
  }
}

/** No answer came from our server: no connection, a timeout, or a response from a proxy. */
export class NetworkError extends Error {
  override readonly name = 'NetworkError';
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}
