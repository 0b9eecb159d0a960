import { SECOND_MS } from '@daily-routine/domain/common/dates';
import {
  SOCKET_CLOSE_REAUTHENTICATE,
  SOCKET_PATH,
  type ClientMessage,
  type ServerMessage,
} from '@daily-routine/domain/realtime/messages';
import type { ClientDependencies, Socket } from '../dependencies';
import type { Session } from '../session/session';
import { getBackoffDelayMs } from '../sync/retry-loop';

const PING_INTERVAL_MS = 20 * SECOND_MS;
const RESPONSE_TIMEOUT_MS = 10 * SECOND_MS;

/**
 * Keeps an authenticated WebSocket open, with a heartbeat and reconnection.
 * @returns The function that closes it permanently.
 */
export function openConnection(
  { network, apiUrl }: Pick<ClientDependencies, 'network' | 'apiUrl'>,
  session: Pick<Session, 'getAccessToken' | 'refreshAccessToken'>,
  onMessage: (message: ServerMessage) => void,
): () => void {
  let socket: Socket | null = null;
  /** The single pending step: the next ping, the response deadline or the reconnection. */
  let timer: ReturnType<typeof setTimeout> | undefined;
  /** Incremented when an attempt is abandoned, so that its late events are ignored. */
  let generation = 0;
  let failureCount = 0;
  let isTokenRefused = false;

  function scheduleStep(step: () => void, delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(step, delayMs);
  }

  function sendMessage(message: ClientMessage): void {
    socket?.send(JSON.stringify(message));
    scheduleStep(scheduleReconnection, RESPONSE_TIMEOUT_MS);
  }

  function closeSocket(): void {
    generation += 1;
    clearTimeout(timer);
    socket?.close();
    socket = null;
  }

  function scheduleReconnection(): void {
    closeSocket();
    failureCount += 1;
    scheduleStep(connectSocket, getBackoffDelayMs(failureCount));
  }

  function handleMessage(text: string): void {
    failureCount = 0;
    scheduleStep(() => sendMessage({ type: 'ping' }), PING_INTERVAL_MS);
    onMessage(JSON.parse(text) as ServerMessage);
  }

  function handleClose(code: number): void {
    isTokenRefused = code === SOCKET_CLOSE_REAUTHENTICATE;
    scheduleReconnection();
  }

  /** Wraps `callback` so that it does nothing once the current attempt has been abandoned. */
  function bindToAttempt<Args extends unknown[]>(
    callback: (...args: Args) => void,
  ): (...args: Args) => void {
    const attemptGeneration = generation;
    return (...args) => {
      if (attemptGeneration === generation) {
        callback(...args);
      }
    };
  }

  function openSocket(accessToken: string): void {
    isTokenRefused = false;
    socket = network.openSocket(apiUrl.replace(/^http/, 'ws') + SOCKET_PATH, {
      onOpen: bindToAttempt(() => sendMessage({ type: 'authenticate', accessToken })),
      onMessage: bindToAttempt(handleMessage),
      onClose: bindToAttempt(handleClose),
    });
    scheduleStep(scheduleReconnection, RESPONSE_TIMEOUT_MS);
  }

  function connectSocket(): void {
    const accessToken = isTokenRefused ? session.refreshAccessToken() : session.getAccessToken();
    accessToken.then(bindToAttempt(openSocket)).catch(bindToAttempt(scheduleReconnection));
  }

  connectSocket();
  return closeSocket;
}
