import { refreshSessionEndpoint, signOutEndpoint } from '@daily-routine/domain/accounts/endpoints';
import { DAY_MS, HOUR_MS } from '@daily-routine/domain/common/dates';
import { describe, expect } from 'vitest';
import { insertSession, insertUser, type TestSession } from '../testing/accounts';
import { test as authTest } from './testing/fixtures';

const test = authTest.extend('refreshSession', ({ anonymous }) => {
  return ({ refreshToken }: TestSession) =>
    anonymous.send(refreshSessionEndpoint, { body: { refreshToken } });
});

test('two tabs can refresh at once', async ({ household, refreshSession }) => {
  const responses = await Promise.all([
    refreshSession(household.parent),
    refreshSession(household.parent),
  ]);

  expect(responses.map((response) => response.statusCode)).toEqual([200, 200]);
});

test('a refresh whose reply was lost can be repeated', async ({
  household,
  clock,
  refreshSession,
}) => {
  await refreshSession(household.child);
  clock.advanceBy(30_000);

  expect((await refreshSession(household.child)).statusCode).toBe(200);
});

test('a tab that wakes after 6 hours renews its cookie', async ({
  household,
  clock,
  anonymous,
}) => {
  const { refreshToken } = household.parent;
  clock.advanceBy(6 * HOUR_MS);

  const response = await anonymous.send(refreshSessionEndpoint, {
    body: {},
    cookies: { refresh_token: refreshToken },
  });

  expect(response.cookies).toMatchObject([{ value: refreshToken, maxAge: 30 * 24 * 60 * 60 }]);
});

test('a disabled account is signed out', async ({ household, database, refreshSession }) => {
  await database.updateTable('users').set({ active: false }).execute();

  expect((await refreshSession(household.child)).json().code).toBe('session_ended');
});

test('a request without a refresh token has no session', async ({ anonymous }) => {
  expect((await anonymous.send(refreshSessionEndpoint, { body: {} })).json().code).toBe(
    'session_ended',
  );
});

describe.for([
  { role: 'child', clientKind: 'phone', limitMs: 90 * DAY_MS },
  { role: 'parent', clientKind: 'portal', limitMs: 30 * DAY_MS },
  { role: 'admin', clientKind: 'portal', limitMs: 12 * HOUR_MS },
] as const)('a $role session in the $clientKind', ({ role, clientKind, limitMs }) => {
  test('lasts while it is used within its inactivity limit', async ({
    server,
    clock,
    refreshSession,
  }) => {
    const user = await insertUser(server, { role, clientKind });
    clock.advanceBy(limitMs - 1);
    await refreshSession(user);
    clock.advanceBy(limitMs - 1);

    expect((await refreshSession(user)).statusCode).toBe(200);
  });

  test('expires at its inactivity limit', async ({ server, clock, refreshSession }) => {
    const user = await insertUser(server, { role, clientKind });
    clock.advanceBy(limitMs);

    expect((await refreshSession(user)).json().code).toBe('session_ended');
  });
});

test('signing out ends only that session', async ({
  server,
  household,
  anonymous,
  refreshSession,
}) => {
  const phone = await insertSession(server, household.parent.id, 'phone');

  await anonymous.call(signOutEndpoint, { body: { refreshToken: phone.refreshToken } });

  expect((await refreshSession(phone)).statusCode).toBe(401);
  expect((await refreshSession(household.parent)).statusCode).toBe(200);
});

test('signing out of the portal clears its cookie', async ({ household, anonymous }) => {
  const cookies = { refresh_token: household.parent.refreshToken };

  const response = await anonymous.send(signOutEndpoint, { body: {}, cookies });

  expect(response.cookies).toMatchObject([{ name: 'refresh_token', value: '' }]);
});
