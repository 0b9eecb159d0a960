import { test } from '@daily-routine/server/src/testing/fixtures';
import { expect, onTestFinished } from 'vitest';
import { startDevServer } from './server';

const PREVIEW_ORIGIN = 'http://localhost:8081';

test('the preview can read the 401 of an expired token', async ({ config, clock }) => {
  const server = await startDevServer({ config, clock, ports: { api: 0, inbox: 0, maps: 0 } });
  onTestFinished(server.close);

  const response = await server.apiServer.inject({
    url: `/api/households/${crypto.randomUUID()}/alerts`,
    headers: { origin: PREVIEW_ORIGIN, authorization: 'Bearer expired' },
  });

  expect(response).toMatchObject({
    statusCode: 401,
    headers: { 'access-control-allow-origin': PREVIEW_ORIGIN },
  });
});
