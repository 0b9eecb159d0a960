import { afterAll, beforeEach, expect, test, vi } from 'vitest';
import { createMixpanelClient } from './mixpanel-client';
import { startStubServer } from './testing/stub-server';

// The library sends even loopback requests through a configured proxy.
vi.stubEnv('HTTP_PROXY', '');
vi.stubEnv('HTTPS_PROXY', '');

const now = '2027-01-11T10:00:00.000Z';
const mixpanel = await startStubServer();
const client = createMixpanelClient({
  token: 'project-token',
  host: new URL(mixpanel.url).host,
  protocol: 'http',
  clock: { getNow: () => now },
});

async function waitForQuery() {
  const request = await vi.waitUntil(() => mixpanel.requests[0], { timeout: 30_000 });
  return request.url.searchParams;
}

async function waitForEvent() {
  return JSON.parse(atob((await waitForQuery()).get('data') ?? ''));
}

beforeEach(() => mixpanel.setHandler(() => ({ body: '1' })));
afterAll(() => mixpanel.close());

test('sends the event name with no identifier', async () => {
  client.trackEvent('task_validated');

  expect(await waitForEvent()).toEqual({
    event: 'task_validated',
    properties: {
      token: 'project-token',
      distinct_id: '',
      time: Date.parse(now),
      $insert_id: expect.stringMatching(/^[0-9a-f-]{36}$/),
      mp_lib: 'node',
      $lib_version: expect.any(String),
    },
  });
});

test('turns off geolocation by IP address', async () => {
  client.trackEvent('log_saved');

  expect((await waitForQuery()).get('ip')).toBe('0');
});

test('keeps sending after a failure', async () => {
  mixpanel.setHandler(() => 'disconnect');
  client.trackEvent('log_saved');
  await waitForEvent();
  mixpanel.setHandler(() => ({ body: '1' }));

  client.trackEvent('alert_sent');

  expect(await waitForEvent()).toMatchObject({ event: 'alert_sent' });
});
