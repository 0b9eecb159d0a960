import { SECOND_MS } from '@daily-routine/domain/common/dates';
import { SOCKET_PATH } from '@daily-routine/domain/realtime/messages';
import fastifyWebsocket from '@fastify/websocket';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../context';
import { startNotificationListener } from './notification-listener';
import { handleConnection, SOCKET_CLOSE_TRY_AGAIN_LATER } from './socket-connection';
import { createSocketRegistry } from './socket-registry';

declare module 'fastify' {
  interface FastifyInstance {
    isReceivingNotifications(): boolean;
  }
}

/** Per IP address, because a socket authenticates later. A whole school can reconnect at once. */
const MAX_CONNECTIONS_PER_MINUTE = 10_000;

const socketServerOptions = {
  maxPayload: 4096,
  // A phone that has lost its signal never answers a close frame, and shutdown waits for it.
  closeTimeout: 5 * SECOND_MS,
};

/**
 * Serves the WebSocket. A socket stays open only while this process receives notifications, so a
 * client that syncs on every `ready` message misses no change.
 */
export async function registerRealtime(
  server: FastifyInstance,
  context: ServerContext,
): Promise<void> {
  await server.register(fastifyWebsocket, { options: socketServerOptions });

  const registry = createSocketRegistry();
  const listener = await startNotificationListener({
    databaseUrl: context.config.databaseUrl,
    onNotification: registry.dispatch,
    onDisconnect(error) {
      context.logger.warn({ err: error }, 'The LISTEN connection failed');
      for (const socket of server.websocketServer.clients) {
        socket.close(SOCKET_CLOSE_TRY_AGAIN_LATER);
      }
    },
  });
  server.decorate('isReceivingNotifications', listener.isListening);
  server.addHook('onClose', () => listener.stop());

  const rateLimit = { max: MAX_CONNECTIONS_PER_MINUTE };
  server.get(
    SOCKET_PATH,
    { websocket: true, config: { access: 'public', rateLimit } },
    (socket) => {
      if (listener.isListening()) {
        handleConnection(context, registry, socket);
      } else {
        socket.close(SOCKET_CLOSE_TRY_AGAIN_LATER);
      }
    },
  );
}
