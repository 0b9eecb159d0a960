import { SECOND_MS } from '@daily-routine/domain/common/dates';
import pg from 'pg';

export type ConnectionErrorListener = (error: Error) => void;

export const CONNECTION_TIMEOUT_MS = 10 * SECOND_MS;

/** For the pools of a running server. Migrations and scripts may take longer. */
export const SERVER_QUERY_TIMEOUTS: pg.PoolConfig = {
  // Releases the household locks of a process that has frozen or lost its network.
  idle_in_transaction_session_timeout: 10 * SECOND_MS,
  statement_timeout: 15 * SECOND_MS,
  // Detects a connection that was dropped silently, as in a failover. Only in pipeline mode does pg
  // then destroy the connection. Otherwise it returns to the pool, and every query on it times out.
  query_timeout: 20 * SECOND_MS,
  pipeline: true,
};

/** Creates a pool that replaces terminated connections instead of crashing the process. */
export function createPool(
  config: pg.PoolConfig,
  onConnectionError?: ConnectionErrorListener,
): pg.Pool {
  const pool = new pg.Pool({
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    // The operating system's default is two hours.
    keepAliveInitialDelayMillis: 10 * SECOND_MS,
    ...config,
  });
  function handleError(error: Error): void {
    // `end` resolves before the connections have closed, and their errors no longer matter.
    if (!pool.ending) {
      onConnectionError?.(error);
    }
  }
  // The pool emits the errors of idle clients only. A checked-out client emits its own.
  pool.on('error', handleError);
  pool.on('connect', (client) => client.on('error', handleError));
  return pool;
}
