import { randomInt } from 'node:crypto';
import { probePort } from './runner/ports';

const MIN_PORT = 20_000;
const FIRST_EPHEMERAL_PORT = 32_768;

/**
 * Returns a free port for a server that must know its URL before it listens. The port is below the
 * ephemeral range, so the system cannot assign it to another socket in the meantime.
 */
export async function findFreePort(): Promise<number> {
  try {
    return await probePort(randomInt(MIN_PORT, FIRST_EPHEMERAL_PORT));
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') {
      throw error;
    }
    return findFreePort();
  }
}
