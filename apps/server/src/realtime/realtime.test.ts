import { SOCKET_CLOSE_REAUTHENTICATE } from '@daily-routine/domain/realtime/messages';
import { expect, vi } from 'vitest';
import { endSession } from '../auth/session-lifecycle';
import { createServer } from '../create-server';
import { insertHousehold, insertSession } from '../testing/accounts';
import { terminateConnections } from '../testing/connections';
import { test } from '../testing/fixtures';
import { openAuthenticatedSocket, openSocket } from '../testing/sockets';
import { closeSessionSockets, publishHouseholdMessage } from './notifications';
import { SOCKET_CLOSE_TRY_AGAIN_LATER } from './socket-connection';

function buildChange(householdId: string, version = 'next') {
  return { type: 'household_changed', householdId, version } as const;
}

test('a message reaches a socket on another server', async ({
  dependencies,
  database,
  household,
  onTestFinished,
}) => {
  const otherServer = await createServer(dependencies);
  onTestFinished(() => otherServer.close());
  const socket = await openAuthenticatedSocket(otherServer, household.parent);

  await publishHouseholdMessage(database, buildChange(household.id));

  expect(await socket.waitForMessage('household_changed')).toEqual(buildChange(household.id));
});

test("a socket receives no other household's message", async ({ server, database, household }) => {
  const otherHousehold = await insertHousehold(server);
  const socket = await openAuthenticatedSocket(server, household.parent);

  await publishHouseholdMessage(database, buildChange(otherHousehold.id));
  await publishHouseholdMessage(database, buildChange(household.id));

  expect(await socket.waitForMessage('household_changed')).toEqual(buildChange(household.id));
});

test('a transaction that rolls back publishes nothing', async ({ server, database, household }) => {
  const socket = await openAuthenticatedSocket(server, household.parent);
  const transaction = await database.startTransaction().execute();

  await publishHouseholdMessage(transaction, buildChange(household.id, 'rolled-back'));
  await transaction.rollback().execute();
  await publishHouseholdMessage(database, buildChange(household.id));

  expect(await socket.waitForMessage('household_changed')).toEqual(buildChange(household.id));
});

test('a ping is answered', async ({ server, household }) => {
  const socket = await openAuthenticatedSocket(server, household.child);

  socket.sendMessage({ type: 'ping' });

  expect(await socket.waitForMessage('pong')).toEqual({ type: 'pong' });
});

test('an invalid token is refused', async ({ server }) => {
  const socket = await openSocket(server);

  socket.sendMessage({ type: 'authenticate', accessToken: 'invalid' });

  expect(await socket.closeCode).toBe(SOCKET_CLOSE_REAUTHENTICATE);
});

test('the token of an ended session is refused', async ({
  server,
  database,
  household: { child },
}) => {
  await endSession(database, child.sessionId);
  const socket = await openSocket(server);

  socket.sendMessage({ type: 'authenticate', accessToken: await child.getAccessToken() });

  expect(await socket.closeCode).toBe(SOCKET_CLOSE_REAUTHENTICATE);
});

test("closing one session's sockets keeps the user's other sockets", async ({
  server,
  database,
  household,
}) => {
  const phone = await insertSession(server, household.parent.id, 'phone');
  const phoneSocket = await openAuthenticatedSocket(server, phone);
  const portalSocket = await openAuthenticatedSocket(server, household.parent);

  await closeSessionSockets(database, phone.sessionId);
  await publishHouseholdMessage(database, buildChange(household.id));

  expect(await phoneSocket.closeCode).toBe(SOCKET_CLOSE_REAUTHENTICATE);
  expect(await portalSocket.waitForMessage('household_changed')).toBeDefined();
});

test('a socket that never authenticates is closed', async ({ server, onTestFinished }) => {
  vi.useFakeTimers({ toFake: ['setTimeout'] });
  onTestFinished(() => void vi.useRealTimers());
  const socket = await openSocket(server);

  vi.advanceTimersByTime(10_000);

  expect(await socket.closeCode).toBe(1008);
});

test('a socket that misses a ping is terminated', async ({ server, household, onTestFinished }) => {
  vi.useFakeTimers({ toFake: ['setInterval'] });
  onTestFinished(() => void vi.useRealTimers());
  const socket = await openAuthenticatedSocket(server, household.child);

  // Both intervals pass synchronously, so no pong can arrive between them.
  vi.advanceTimersByTime(60_000);

  expect(await socket.closeCode).toBe(1006);
});

test('sockets close when the LISTEN connection drops', async ({
  server,
  databaseUrl,
  household,
}) => {
  const socket = await openAuthenticatedSocket(server, household.parent);

  await terminateConnections(databaseUrl);

  expect(await socket.closeCode).toBe(SOCKET_CLOSE_TRY_AGAIN_LATER);
});

test('messages are delivered again once the LISTEN connection is restored', async ({
  server,
  database,
  databaseUrl,
  household,
}) => {
  const firstSocket = await openAuthenticatedSocket(server, household.parent);
  await terminateConnections(databaseUrl);
  await firstSocket.closeCode;
  await expect.poll(() => server.isReceivingNotifications()).toBe(true);
  const socket = await openAuthenticatedSocket(server, household.parent);

  await publishHouseholdMessage(database, buildChange(household.id));

  expect(await socket.waitForMessage('household_changed')).toBeDefined();
});

test('new sockets are refused without a LISTEN connection', async ({ serverWithoutDatabase }) => {
  const socket = await openSocket(serverWithoutDatabase);

  expect(await socket.closeCode).toBe(SOCKET_CLOSE_TRY_AGAIN_LATER);
});
