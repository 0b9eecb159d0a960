import { SOCKET_CLOSE_REAUTHENTICATE } from '@daily-routine/domain/realtime/messages';
import type { WebSocket } from '@fastify/websocket';
import type { Notification } from './notifications';

type Topic = `${'household' | 'session' | 'user'}:${string}`;

/** The sockets of this process, indexed by the notifications that concern them. */
export interface SocketRegistry {
  /** Subscribes `socket` until it closes. Does nothing if it is no longer open. */
  subscribe(socket: WebSocket, topic: Topic): void;
  dispatch(notification: Notification): void;
}

export function createSocketRegistry(): SocketRegistry {
  const socketsByTopic = new Map<Topic, Set<WebSocket>>();

  function closeSockets(topic: Topic): void {
    socketsByTopic.get(topic)?.forEach((socket) => socket.close(SOCKET_CLOSE_REAUTHENTICATE));
  }

  function sendText(topic: Topic, text: string): void {
    socketsByTopic.get(topic)?.forEach((socket) => socket.send(text));
  }

  return {
    subscribe(socket, topic) {
      if (socket.readyState !== socket.OPEN) {
        return;
      }
      const sockets = socketsByTopic.get(topic) ?? new Set();
      socketsByTopic.set(topic, sockets.add(socket));
      socket.once('close', () => {
        sockets.delete(socket);
        if (sockets.size === 0) {
          socketsByTopic.delete(topic);
        }
      });
    },

    dispatch(notification) {
      switch (notification.type) {
        case 'close_session_sockets':
          return closeSockets(`session:${notification.sessionId}`);
        case 'close_user_sockets':
          return closeSockets(`user:${notification.userId}`);
        default:
          return sendText(`household:${notification.householdId}`, JSON.stringify(notification));
      }
    },
  };
}
