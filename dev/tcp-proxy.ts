import { once } from 'node:events';
import {
  connect,
  createServer,
  type AddressInfo,
  type NetConnectOpts,
  type Socket,
} from 'node:net';
import pg from 'pg';
import { LOOPBACK_HOST } from './environment';
import type { ServiceMode } from './fakes/services/service-mode';

export interface TcpProxy {
  port: number;
  /**
   * `failing` resets new connections. `hanging` silently drops the traffic of open and new ones,
   * which stay silent after the mode changes, as when a host loses power.
   */
  setMode(mode: ServiceMode): void;
  close(): void;
}

/** Forwards an ephemeral loopback port to `target`. */
export async function startTcpProxy(target: NetConnectOpts): Promise<TcpProxy> {
  const sockets = new Set<Socket>();
  let mode: ServiceMode = 'working';

  function trackSocket(socket: Socket): Socket {
    sockets.add(socket);
    // A killed peer resets its connections, and an error with no listener would be thrown.
    socket.on('error', () => undefined);
    return socket.once('close', () => sockets.delete(socket)).setNoDelay();
  }

  const server = createServer((socket) => {
    trackSocket(socket);
    if (mode === 'working') {
      const targetSocket = trackSocket(connect(target));
      socket.on('error', () => targetSocket.destroy());
      targetSocket.on('error', () => socket.destroy());
      socket.pipe(targetSocket).pipe(socket);
    } else if (mode === 'failing') {
      socket.resetAndDestroy();
    }
  });
  await once(server.listen(0, LOOPBACK_HOST), 'listening');

  return {
    port: (server.address() as AddressInfo).port,
    setMode(nextMode) {
      mode = nextMode;
      if (mode === 'hanging') {
        sockets.forEach((socket) => socket.unpipe());
      }
    },
    close() {
      server.close();
      sockets.forEach((socket) => socket.destroy());
    },
  };
}

/** Starts a proxy for the database at `databaseUrl`, which is then also reachable at `url`. */
export async function startDatabaseProxy(databaseUrl: string): Promise<TcpProxy & { url: string }> {
  const { host, port } = new pg.Client(databaseUrl);
  const isSocketDirectory = host.startsWith('/');
  const proxy = await startTcpProxy(
    isSocketDirectory ? { path: `${host}/.s.PGSQL.${port}` } : { host, port },
  );
  const url = new URL(databaseUrl);
  url.host = `${LOOPBACK_HOST}:${proxy.port}`;
  url.searchParams.delete('host');
  return { ...proxy, url: url.href };
}
