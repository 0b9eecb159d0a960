import { SECOND_MS } from '@daily-routine/domain/common/dates';
import pg from 'pg';

export type ConnectionErrorListener = (error: Error) => void;

export const CONNECTION_TIMEOUT_MS = 10 * SECOND_MS;

/** Creates a pool that replaces terminated connections instead of crashing the process. */
export function createPool(
  config: pg.PoolConfig,
  onConnectionError?: ConnectionErrorListener,
): pg.Pool {
  const pool = new pg.Pool({
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    ...config,
  });
  const handleError = (error: Error): void => onConnectionError?.(error);
  // The pool emits the errors of idle clients only. A checked-out client emits its own.
  pool.on('error', handleError);
  pool.on('connect', (client) => client.on('error', handleError));
  return pool;
}
