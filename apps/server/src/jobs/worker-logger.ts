import type { FastifyBaseLogger } from 'fastify';
import { Logger } from 'graphile-worker';
import { redactText } from '../logging/serializers';

/** Forwards graphile-worker's log to `logger` without its metadata, which holds job payloads. */
export function createWorkerLogger(logger: FastifyBaseLogger): Logger {
  return new Logger(() => (level: string, message, metadata) => {
    // The message of a failed job ends with the unredacted error.
    const summary = redactText(message.replace(/ with error '.*/s, ''));
    if (level === 'error' || level === 'warning') {
      logger.error({ err: metadata?.error }, summary);
    } else {
      logger.debug(summary);
    }
  });
}
