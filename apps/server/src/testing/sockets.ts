import { once } from 'node:events';
import {
  SOCKET_PATH,
  type ClientMessage,
  type ServerMessage,
} from '@daily-routine/domain/realtime/messages';
import type { FastifyInstance } from 'fastify';
import { WebSocket } from 'ws';
import type { TestSession } from './accounts';

export interface TestSocket {
  messages: ServerMessage[];
  closeCode: Promise<number>;
  sendMessage(message: ClientMessage): void;
  /** Resolves with the first message of `type`, which may have arrived already. */
  waitForMessage(type: ServerMessage['type']): Promise<ServerMessage>;
}

/** Opens an unauthenticated socket, after making `server` listen if it does not yet. */
export async function openSocket(server: FastifyInstance): Promise<TestSocket> {
  if (!server.server.listening) {
    await server.listen({ host: '127.0.0.1', port: 0 });
  }
  const socket = new WebSocket(server.listeningOrigin + SOCKET_PATH);
  const messages: ServerMessage[] = [];
  const closeCode = new Promise<number>((resolve) => socket.once('close', resolve));
  socket.on('message', (data: Buffer) =>
    messages.push(JSON.parse(data.toString()) as ServerMessage),
  );
  await once(socket, 'open');

  async function waitForMessage(type: ServerMessage['type']): Promise<ServerMessage> {
    const match = messages.find((message) => message.type === type);
    if (match !== undefined) {
      return match;
    }
    await once(socket, 'message');
    return waitForMessage(type);
  }

  return {
    messages,
    closeCode,
    waitForMessage,
    sendMessage: (message) => socket.send(JSON.stringify(message)),
  };
}

/** Opens a socket and waits until it is subscribed to the households of `session`. */
export async function openAuthenticatedSocket(
  server: FastifyInstance,
  session: TestSession,
): Promise<TestSocket> {
  const socket = await openSocket(server);
  socket.sendMessage({ type: 'authenticate', accessToken: await session.getAccessToken() });
  await socket.waitForMessage('ready');
  return socket;
}
