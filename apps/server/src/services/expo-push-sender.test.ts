import { afterAll, beforeEach, expect, test, vi } from 'vitest';
import type { PushMessage } from './push-sender';
import { startStubServer, type StubRequest } from './testing/stub-server';

const expo = await startStubServer();
// The SDK reads its base URL when it is first imported.
vi.stubEnv('EXPO_BASE_URL', expo.url);
const { createExpoPushSender } = await import('./expo-push-sender');

const sender = createExpoPushSender({ accessToken: 'access-token' });
const token = 'ExponentPushToken[first]';
const dataMessage: PushMessage = { token, data: { alertId: '1' }, ttlSeconds: 600 };
const notification = {
  title: 'Sam',
  body: 'Needs help',
  channelId: 'urgent',
  isTimeSensitive: true,
};

function getMessages({ body }: StubRequest) {
  return body as { to: string }[];
}

function acceptMessages(request: StubRequest) {
  const data = getMessages(request).map(({ to }) => ({ status: 'ok', id: `ticket-${to}` }));
  return { body: { data } };
}

function createMessageError(error: string) {
  return { status: 'error', message: `"${token}" failed`, details: { error } };
}

beforeEach(() => expo.setHandler(acceptMessages));
afterAll(() => expo.close());

test('sends a notification with high priority, sound and its channel', async () => {
  await sender.sendMessages([{ ...dataMessage, notification }]);

  expect(expo.requests[0]?.body).toEqual([
    {
      to: token,
      title: 'Sam',
      body: 'Needs help',
      data: { alertId: '1' },
      ttl: 600,
      channelId: 'urgent',
      priority: 'high',
      sound: 'default',
      interruptionLevel: 'time-sensitive',
    },
  ]);
});

test('sends a data-only message with nothing to display', async () => {
  await sender.sendMessages([dataMessage]);

  expect(expo.requests[0]?.body).toEqual([
    { to: token, data: { alertId: '1' }, ttl: 600, contentAvailable: true, priority: 'normal' },
  ]);
});

test('authenticates with the access token', async () => {
  await sender.sendMessages([dataMessage]);

  expect(expo.requests[0]?.headers.authorization).toBe('Bearer access-token');
});

test('sends at most 100 messages in a request', async () => {
  await sender.sendMessages(Array(101).fill(dataMessage));

  expect(expo.requests.map((request) => getMessages(request).length).sort()).toEqual([1, 100]);
});

test('returns tickets in the order of the messages across requests', async () => {
  const tokens = Array.from({ length: 250 }, (_, index) => `ExponentPushToken[${index}]`);

  const tickets = await sender.sendMessages(tokens.map((token) => ({ ...dataMessage, token })));

  expect(tickets).toEqual(
    tokens.map((token) => ({ token, status: 'accepted', ticketId: `ticket-${token}` })),
  );
});

test.each([
  ['DeviceNotRegistered', { status: 'invalid_token' }],
  ['MessageRateExceeded', { status: 'failed', isRetryable: true }],
  ['MessageTooBig', { status: 'failed', isRetryable: false }],
  ['InvalidCredentials', { status: 'failed', isRetryable: false }],
  ['MismatchSenderId', { status: 'failed', isRetryable: false }],
])('maps a %s ticket to %o', async (error, expected) => {
  expo.setHandler(() => ({ body: { data: [createMessageError(error)] } }));

  expect(await sender.sendMessages([dataMessage])).toMatchObject([expected]);
});

test.each([
  [401, false],
  [429, true],
  [503, true],
])('reports HTTP %i with isRetryable=%s', async (status, isRetryable) => {
  expo.setHandler(() => ({ status, body: { errors: [{ code: 'ERROR', message: 'Refused' }] } }));

  expect(await sender.sendMessages([dataMessage])).toEqual([
    { token, status: 'failed', reason: `HTTP ${status}`, isRetryable },
  ]);
});

test('reports a request that hangs as retryable', async () => {
  expo.setHandler(() => 'hang');

  const tickets = await createExpoPushSender({ timeoutMs: 50 }).sendMessages([dataMessage]);

  expect(tickets).toMatchObject([{ status: 'failed', isRetryable: true }]);
});

test('sends messages separately when their tokens belong to different projects', async () => {
  const errors = [{ code: 'PUSH_TOO_MANY_EXPERIENCE_IDS', message: 'Several projects' }];
  expo.setHandler((request) =>
    getMessages(request).length > 1 ? { status: 400, body: { errors } } : acceptMessages(request),
  );

  const tickets = await sender.sendMessages([dataMessage, { ...dataMessage, token: 'other' }]);

  expect(tickets).toMatchObject([{ status: 'accepted' }, { status: 'accepted' }]);
});

test('returns the receipts that exist', async () => {
  const data = { first: { status: 'ok' }, second: createMessageError('DeviceNotRegistered') };
  expo.setHandler(() => ({ body: { data } }));

  expect(await sender.getReceipts(['first', 'second', 'pending'])).toEqual([
    { ticketId: 'first', status: 'delivered' },
    { ticketId: 'second', status: 'invalid_token' },
  ]);
});

test('rejects when the receipts cannot be read', async () => {
  expo.setHandler(() => ({ status: 503, body: '' }));

  await expect(sender.getReceipts(['first'])).rejects.toThrow('503');
});
