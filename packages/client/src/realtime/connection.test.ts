import { SOCKET_CLOSE_REAUTHENTICATE } from '@daily-routine/domain/realtime/messages';
import { afterEach, assert, beforeEach, expect, test, vi } from 'vitest';
import type { Network, Socket, SocketListeners } from '../dependencies';
import { openConnection } from './connection';

let sockets: (Socket & SocketListeners)[];
let closeConnection: () => void;

function getSocket(index: number) {
  const socket = sockets[index];
  assert(socket !== undefined, `No socket was opened: index=${index}`);
  return socket;
}

beforeEach(async () => {
  vi.useFakeTimers();
  sockets = [];
  const network: Network = {
    fetch: vi.fn(),
    subscribeToStatus: vi.fn(),
    openSocket(_url, listeners) {
      const socket = { ...listeners, send: vi.fn(), close: vi.fn() };
      sockets.push(socket);
      return socket;
    },
  };
  const session = {
    getAccessToken: async () => 'first-token',
    refreshAccessToken: async () => 'second-token',
  };
  closeConnection = openConnection(
    { network, apiUrl: 'https://routine.example.org' },
    session,
    vi.fn(),
  );
  await vi.advanceTimersByTimeAsync(0);
  getSocket(0).onOpen();
  getSocket(0).onMessage('{"type":"ready"}');
});

afterEach(() => {
  vi.useRealTimers();
});

test('a closed socket is reopened', async () => {
  getSocket(0).onClose(1006);

  await vi.advanceTimersByTimeAsync(1000);

  expect(sockets).toHaveLength(2);
});

test('a socket that does not answer a ping is replaced', async () => {
  await vi.advanceTimersByTimeAsync(31_000);

  expect(sockets).toHaveLength(2);
});

test('a refused token is refreshed before the next attempt', async () => {
  getSocket(0).onClose(SOCKET_CLOSE_REAUTHENTICATE);
  await vi.advanceTimersByTimeAsync(1000);

  getSocket(1).onOpen();

  expect(getSocket(1).send).toHaveBeenCalledWith(expect.stringContaining('second-token'));
});

test('a connection that was closed on purpose stays closed', async () => {
  closeConnection();
  getSocket(0).onClose(1000);

  await vi.advanceTimersByTimeAsync(60_000);

  expect(sockets).toHaveLength(1);
});
