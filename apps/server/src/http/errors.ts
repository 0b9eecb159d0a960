/** An expected refusal. `handleError` sends it as an `ErrorResponse` and does not log it. */
export class HttpError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
    readonly field?: string,
  ) {
    super(message);
  }
}

/** Forms show `message` beside `field`, so it is written for the user. */
export class InvalidInputError extends HttpError {
  constructor(field: string, message: string) {
    super(400, 'invalid_input', message, field);
  }
}

export class UnauthorizedError extends HttpError {
  constructor(message: string, code: 'invalid_token' | 'session_ended') {
    super(401, code, message);
  }
}

export class ForbiddenError extends HttpError {
  constructor(message: string, code = 'forbidden') {
    super(403, code, message);
  }
}

export class NotFoundError extends HttpError {
  constructor(message: string) {
    super(404, 'not_found', message);
  }
}

export class ConflictError extends HttpError {
  constructor(message: string, code: string) {
    super(409, code, message);
  }
}

export class RateLimitedError extends HttpError {
  constructor(message: string) {
    super(429, 'rate_limited', message);
  }
}

export class UnavailableError extends HttpError {
  constructor(message: string, code = 'unavailable') {
    super(503, code, message);
  }
}
