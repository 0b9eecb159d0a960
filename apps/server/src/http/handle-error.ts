import type { ErrorResponse } from '@daily-routine/domain/api/endpoint';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { HttpError } from './errors';

/** Codes for the refusals that Fastify and its plugins raise themselves. */
const codesByStatus: Record<number, string> = {
  400: 'invalid_input',
  403: 'forbidden',
  404: 'not_found',
  413: 'body_too_large',
  415: 'unsupported_media_type',
};

function convertToHttpError(error: FastifyError): HttpError {
  if (error instanceof HttpError) {
    return error;
  }
  const { statusCode = 500, message } = error;
  if (statusCode >= 400 && statusCode < 500) {
    return new HttpError(statusCode, codesByStatus[statusCode] ?? 'bad_request', message);
  }
  return new HttpError(500, 'internal_error', 'The server could not complete the request.');
}

export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { statusCode, code, message, field } = convertToHttpError(error);
  if (statusCode === 500) {
    request.log.error({ err: error, req: request }, 'Request failed');
  }
  reply.status(statusCode).send({ code, message, field } satisfies ErrorResponse);
}
