import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { LOOPBACK_HOST } from '../environment';
import { StartupError } from './startup-error';

const MAX_PORT_OFFSET = 50_000;

export type DevPorts = Record<'api' | 'portal' | 'preview' | 'inbox' | 'maps', number>;

/** Returns the default ports plus `offsetText`, the value of `DEV_PORT_OFFSET`. */
export function getDevPorts(offsetText = '0'): DevPorts {
  const offset = Number(offsetText);
  if (!Number.isInteger(offset) || offset < 0 || offset > MAX_PORT_OFFSET) {
    throw new StartupError(
      `DEV_PORT_OFFSET must be an integer from 0 to ${MAX_PORT_OFFSET}, received "${offsetText}".`,
    );
  }
  return {
    api: 3000 + offset,
    portal: 5173 + offset,
    preview: 8081 + offset,
    inbox: 8025 + offset,
    maps: 8026 + offset,
  };
}

export async function assertPortsAvailable(ports: DevPorts): Promise<void> {
  for (const [name, port] of Object.entries(ports)) {
    try {
      await probePort(port);
    } catch (error) {
      throw new StartupError(
        `Port ${port} (${name}) is in use. Stop the program that uses it, or move every port with DEV_PORT_OFFSET=100 in .env.`,
        { cause: error },
      );
    }
  }
}

/** Binds `port`, releases it and returns it. A `port` of 0 selects an ephemeral port. */
export async function probePort(port: number): Promise<number> {
  const server = createServer().listen(port, LOOPBACK_HOST);
  await once(server, 'listening');
  const address = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return address.port;
}
