import { SECOND_MS } from '@daily-routine/domain/common/dates';
import {
  clientMessageSchema,
  SOCKET_CLOSE_REAUTHENTICATE,
  type ServerMessage,
} from '@daily-routine/domain/realtime/messages';
import type { WebSocket } from '@fastify/websocket';
import * as v from 'valibot';
import { listHouseholdIds } from '../accounts/memberships';
import { loadSession } from '../auth/session';
import type { ServerContext } from '../context';
import { UnauthorizedError } from '../http/errors';
import type { SocketRegistry } from './socket-registry';

const SOCKET_CLOSE_POLICY_VIOLATION = 1008;
export const SOCKET_CLOSE_TRY_AGAIN_LATER = 1013;

const AUTHENTICATION_TIMEOUT_MS = 10 * SECOND_MS;
const PING_INTERVAL_MS = 30 * SECOND_MS;

const clientFrameSchema = v.pipe(v.string(), v.parseJson(), clientMessageSchema);

/** Runs the protocol of `domain/realtime/messages` on a newly opened socket. */
export function handleConnection(
  context: ServerContext,
  registry: SocketRegistry,
  socket: WebSocket,
): void {
  let hasReceivedToken = false;
  const authenticationTimer = setTimeout(
    () => socket.close(SOCKET_CLOSE_POLICY_VIOLATION),
    AUTHENTICATION_TIMEOUT_MS,
  );
  // The registry adds a close listener per household, and a parent may have any number of them.
  socket.setMaxListeners(0);
  socket.once('close', () => clearTimeout(authenticationTimer));
  terminateWhenUnresponsive(socket);

  socket.on('message', (data: Buffer) => {
    const { success, output: message } = v.safeParse(clientFrameSchema, data.toString());
    if (!success) {
      socket.close(SOCKET_CLOSE_POLICY_VIOLATION);
    } else if (message.type === 'ping') {
      sendMessage(socket, { type: 'pong' });
    } else if (!hasReceivedToken) {
      hasReceivedToken = true;
      clearTimeout(authenticationTimer);
      void authenticateSocket(context, registry, socket, message.accessToken);
    }
  });
}

async function authenticateSocket(
  { accessTokens, database, logger }: ServerContext,
  registry: SocketRegistry,
  socket: WebSocket,
  accessToken: string,
): Promise<void> {
  try {
    const { userId, sessionId } = await accessTokens.verify(accessToken);
    // Subscribing first means that a revocation which commits during the queries closes the socket.
    registry.subscribe(socket, `session:${sessionId}`);
    registry.subscribe(socket, `user:${userId}`);
    await loadSession(database, sessionId, null);
    for (const householdId of await listHouseholdIds(database, userId)) {
      registry.subscribe(socket, `household:${householdId}`);
    }
    sendMessage(socket, { type: 'ready' });
  } catch (error) {
    if (error instanceof UnauthorizedError) {
      socket.close(SOCKET_CLOSE_REAUTHENTICATE);
    } else {
      logger.error({ err: error }, 'Socket authentication failed');
      socket.close(SOCKET_CLOSE_TRY_AGAIN_LATER);
    }
  }
}

function terminateWhenUnresponsive(socket: WebSocket): void {
  let isAwaitingPong = false;
  const pingTimer = setInterval(() => {
    if (isAwaitingPong) {
      socket.terminate();
    } else {
      isAwaitingPong = true;
      socket.ping();
    }
  }, PING_INTERVAL_MS);
  socket.on('pong', () => {
    isAwaitingPong = false;
  });
  socket.once('close', () => clearInterval(pingTimer));
}

function sendMessage(socket: WebSocket, message: ServerMessage): void {
  socket.send(JSON.stringify(message));
}
