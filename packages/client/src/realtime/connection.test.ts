import { SOCKET_CLOSE_REAUTHENTICATE } from '@daily-routine/domain/realtime/messages';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { openConnection } from './connection';

let sockets;
let closeConnection;

beforeEach(async () => {
  vi.useFakeTimers();
  sockets = [];
  const network = {
    openSocket(_url, listeners) {
      sockets.push({ ...listeners, send: vi.fn(), close: vi.fn() });
      return sockets.at(-1);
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
  sockets[0].onOpen();
  sockets[0].onMessage('{"type":"ready"}');
});

afterEach(() => {
  vi.useRealTimers();
});

test('a closed socket is reopened', async () => {
  sockets[0].onClose(1006);

  await vi.advanceTimersByTimeAsync(1000);

  expect(sockets).toHaveLength(2);
});

test('a socket that does not answer a ping is replaced', async () => {
  await vi.advanceTimersByTimeAsync(31_000);

  expect(sockets).toHaveLength(2);
});

test('a refused token is refreshed before the next attempt', async () => {
  sockets[0].onClose(SOCKET_CLOSE_REAUTHENTICATE);
  await vi.advanceTimersByTimeAsync(1000);

  sockets[1].onOpen();

  expect(sockets[1].send).toHaveBeenCalledWith(expect.stringContaining('second-token'));
});

test('a connection that was closed on purpose stays closed', async () => {
  closeConnection();
  sockets[0].onClose(1000);

  await vi.advanceTimersByTimeAsync(60_000);

  expect(sockets).toHaveLength(1);
});
