import {
  defineEndpoint,
  householdParamsSchema,
  type EndpointAccess,
} from '@daily-routine/domain/api/endpoint';
import { MINUTE_MS } from '@daily-routine/domain/common/dates';
import type { FastifyInstance } from 'fastify';
import * as v from 'valibot';
import { expect } from 'vitest';
import { registerEndpoint } from '../http/register-endpoint';
import { insertHousehold } from '../testing/accounts';
import { createApiCaller } from '../testing/api-caller';
import { test } from '../testing/fixtures';
import { createAccessTokens } from './access-tokens';
import { endSession } from './session-lifecycle';

function registerExample(server: FastifyInstance, access: EndpointAccess) {
  const endpoint = defineEndpoint({
    method: 'POST',
    path: '/api/households/:householdId/example',
    summary: 'An example.',
    access,
    params: householdParamsSchema,
    response: v.object({}),
  });
  registerEndpoint(server, endpoint, async () => ({}));
  return endpoint;
}

test.for([
  ['public', { anonymous: 200, child: 200, parent: 200, otherParent: 200, admin: 200 }],
  ['signed_in', { anonymous: 401, child: 200, parent: 200, otherParent: 200, admin: 200 }],
  ['member', { anonymous: 401, child: 200, parent: 200, otherParent: 403, admin: 403 }],
  ['child', { anonymous: 401, child: 200, parent: 403, otherParent: 403, admin: 403 }],
  ['parent', { anonymous: 401, child: 403, parent: 200, otherParent: 403, admin: 403 }],
  ['admin', { anonymous: 401, child: 403, parent: 403, otherParent: 403, admin: 200 }],
] as const)(
  '%s access admits only its callers',
  async ([access, expected], { server, household, admin }) => {
    const endpoint = registerExample(server, access);
    const { child, parent, params } = household;
    const { parent: otherParent } = await insertHousehold(server);
    const callers = { anonymous: createApiCaller(server), child, parent, otherParent, admin };

    const statusCodes: Record<string, number> = {};
    for (const [name, caller] of Object.entries(callers)) {
      statusCodes[name] = (await caller.send(endpoint, { params })).statusCode;
    }

    expect(statusCodes).toEqual(expected);
  },
);

test('an access token expires after 15 minutes', async ({ server, household, clock }) => {
  const endpoint = registerExample(server, 'member');
  const headers = await household.child.getAuthHeaders();
  clock.advanceBy(15 * MINUTE_MS);

  const response = await household.child.send(endpoint, { params: household.params, headers });

  expect(response.json()).toMatchObject({ code: 'invalid_token' });
});

test('a token signed with another secret is refused', async ({ server, household, clock }) => {
  const endpoint = registerExample(server, 'member');
  const otherTokens = await createAccessTokens('another-secret', clock);
  const claims = { userId: household.child.id, sessionId: household.child.sessionId };
  const caller = createApiCaller(server, () => otherTokens.sign(claims));

  const response = await caller.send(endpoint, { params: household.params });

  expect(response.json()).toMatchObject({ code: 'invalid_token' });
});

test('an ended session is refused at once', async ({ server, database, household }) => {
  const endpoint = registerExample(server, 'member');
  await endSession(database, household.child.sessionId);

  const response = await household.child.send(endpoint, { params: household.params });

  expect(response.json()).toMatchObject({ code: 'session_ended' });
});

test('a disabled user is refused at once', async ({ server, database, household }) => {
  const endpoint = registerExample(server, 'member');
  await database.updateTable('users').set({ active: false }).execute();

  const response = await household.child.send(endpoint, { params: household.params });

  expect(response.json()).toMatchObject({ code: 'session_ended' });
});

test('access is checked before the body is parsed', async ({ server, household }) => {
  registerExample(server, 'member');

  const response = await server.inject({
    method: 'POST',
    url: `/api/households/${household.id}/example`,
    headers: { 'content-type': 'application/json' },
    body: '{ not JSON',
  });

  expect(response.statusCode).toBe(401);
});

test('a malformed householdId is named in a 400', async ({ server, household }) => {
  const endpoint = registerExample(server, 'member');

  const response = await household.child.send(endpoint, { params: { householdId: 'abc' } });

  expect(response.json()).toMatchObject({ code: 'invalid_input', field: 'householdId' });
});

test('an API route cannot be registered without an access level', ({ server }) => {
  expect(() => server.get('/api/example', async () => ({}))).toThrow('config.access');
});
