import type { FastifyRequest } from 'fastify';
import pg from 'pg';
import * as v from 'valibot';

const EMAIL_ADDRESS = /[^\s<>"'(,;]{1,64}@[^\s<>"'),;]+/g;
/** The path and query of a URL may hold coordinates, a searched address or an API key. */
const URL_PATH = /(https?:\/\/[^\s/]+)\/\S*/g;
/** The SQLSTATE class whose messages quote the refused value. */
const DATA_EXCEPTION_CLASS = '22';

type SerializedError = {
  type: string;
  message: string;
  stack: string;
  code?: unknown;
  cause?: SerializedError;
};

export function redactText(text: string): string {
  return text.replace(URL_PATH, '$1/[redacted]').replace(EMAIL_ADDRESS, '[email]');
}

function getSafeMessage(error: Error): string {
  if (v.isValiError(error)) {
    return `Validation failed at ${v.getDotPath(error.issues[0]) ?? 'the root'}`;
  }
  if (error instanceof pg.DatabaseError && error.code?.startsWith(DATA_EXCEPTION_CLASS)) {
    return `Data exception in ${error.routine}`;
  }
  // JSON.parse quotes its input.
  return error instanceof SyntaxError ? 'Invalid syntax' : redactText(error.message);
}

/** Keeps only listed properties. Others, such as PostgreSQL's `detail`, hold personal data. */
function serializeError(error: unknown): SerializedError {
  if (!(error instanceof Error)) {
    return { type: typeof error, message: 'The thrown value is not an Error', stack: '' };
  }
  const stackFrames = (error.stack ?? '').split('\n').filter((line) => line.startsWith('    at '));
  return {
    type: error.constructor.name,
    message: getSafeMessage(error),
    stack: stackFrames.join('\n'),
    code: 'code' in error ? error.code : undefined,
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

/** Logs the route's pattern, because the URL's query may hold an address or coordinates. */
function serializeRequest(request: FastifyRequest): { method: string; url?: string } {
  return { method: request.method, url: request.routeOptions.url };
}

/** Log an error as `logger.error({ err: error }, 'A fixed message')`, so that it is redacted. */
export const logSerializers = { err: serializeError, req: serializeRequest };
