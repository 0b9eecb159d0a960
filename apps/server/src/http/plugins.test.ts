import { refreshSessionEndpoint } from '@daily-routine/domain/accounts/endpoints';
import { defineEndpoint } from '@daily-routine/domain/api/endpoint';
import * as v from 'valibot';
import { describe, expect } from 'vitest';
import { test } from '../testing/fixtures';
import { registerEndpoint } from './register-endpoint';

const endpoint = defineEndpoint({
  method: 'GET',
  path: '/api/example',
  summary: 'An example.',
  access: 'signed_in',
  response: v.object({ text: v.string() }),
});

describe('with a limit of one request a minute', () => {
  test.override('configOverrides', { maxRequestsPerMinute: 1 });

  test('the second request is refused', async ({ server, admin }) => {
    registerEndpoint(server, endpoint, async () => ({ text: '' }));
    await admin.send(endpoint);

    expect((await admin.send(endpoint)).json().code).toBe('rate_limited');
  });

  test('sessions that share an IP address are counted separately', async ({
    server,
    household,
  }) => {
    registerEndpoint(server, endpoint, async () => ({ text: '' }));
    await household.parent.send(endpoint);

    expect((await household.child.send(endpoint)).statusCode).toBe(200);
  });

  test('a token refresh is exempt', async ({ household: { child } }) => {
    const request = { body: { refreshToken: child.refreshToken } };
    await child.send(refreshSessionEndpoint, request);

    expect((await child.send(refreshSessionEndpoint, request)).statusCode).toBe(200);
  });
});

describe('with a trusted proxy', () => {
  test.override('configOverrides', { trustedProxies: ['10.0.0.0/8'] });

  test.for([
    ['10.0.0.1', '203.0.113.9'],
    ['198.51.100.1', '198.51.100.1'],
  ])(
    'a request forwarded by %s comes from %s',
    async ([remoteAddress, expectedIp], { server, admin }) => {
      registerEndpoint(server, endpoint, async ({ request }) => ({ text: request.ip }));

      const response = await admin.send(endpoint, {
        remoteAddress,
        headers: { 'x-forwarded-for': '203.0.113.9' },
      });

      expect(response.json().text).toBe(expectedIp);
    },
  );
});

test.for([
  [100, undefined],
  [5000, 'gzip'],
] as const)(
  'a response of %i bytes has the encoding %s',
  async ([length, expectedEncoding], { server, admin }) => {
    registerEndpoint(server, endpoint, async () => ({ text: 'x'.repeat(length) }));

    const response = await admin.send(endpoint, { headers: { 'accept-encoding': 'gzip' } });

    expect(response.headers['content-encoding']).toBe(expectedEncoding);
  },
);

test('browsers store no API response', async ({ server }) => {
  expect((await server.inject('/api/health/live')).headers['cache-control']).toBe('no-store');
});

test('the content security policy allows the socket and the map tiles', async ({
  server,
  mapsClient,
}) => {
  const tileOrigin = new URL(mapsClient.getTileConfig().tileUrl).origin;

  const { headers } = await server.inject('/');

  expect(headers['content-security-policy']).toContain(
    `connect-src 'self' wss://routine.example.org ${tileOrigin}`,
  );
});
