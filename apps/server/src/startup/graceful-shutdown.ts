import { SECOND_MS } from '@daily-routine/domain/common/dates';
import type { FastifyInstance } from 'fastify';
import { exitWithError } from './exit-with-error';

/** Below the 30 seconds after which most process managers send SIGKILL. */
const SHUTDOWN_TIMEOUT_MS = 25 * SECOND_MS;
const IDLE_CHECK_INTERVAL_MS = 100;

/** On SIGTERM or SIGINT, finishes the requests and jobs in progress and then exits. */
export function registerGracefulShutdown(server: FastifyInstance): void {
  let isShuttingDown = false;

  function shutDown(signal: NodeJS.Signals): void {
    // npm forwards a signal that the terminal has already sent to the whole process group.
    if (isShuttingDown) {
      return;
    }
    isShuttingDown = true;
    server.log.info({ signal }, 'Shutting down');
    setTimeout(
      () => exitWithError('Shutdown failed', `timeoutMs=${SHUTDOWN_TIMEOUT_MS}`),
      SHUTDOWN_TIMEOUT_MS,
    );
    // `close` waits for keep-alive connections, and ends only those that are idle when it starts.
    setInterval(() => server.server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
    server.close().then(
      () => process.exit(0),
      (error: unknown) => exitWithError('Shutdown failed', error),
    );
  }

  process.on('SIGTERM', shutDown);
  process.on('SIGINT', shutDown);
}
