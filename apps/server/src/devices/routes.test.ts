import {
  getDeviceSummaryEndpoint,
  getNotificationPreferencesEndpoint,
  listDevicesEndpoint,
  reportDeviceStatusEndpoint,
  signOutDeviceEndpoint,
  updateNotificationPreferencesEndpoint,
} from '@daily-routine/domain/devices/endpoints';
import { buildEnvelope } from '@daily-routine/domain/testing/household-fixture';
import { describe, expect } from 'vitest';
import {
  insertHousehold,
  insertSession,
  insertUser,
  type TestHousehold,
  type TestSession,
} from '../testing/accounts';
import { test } from '../testing/fixtures';
import { openAuthenticatedSocket } from '../testing/sockets';
import { applyAs, syncAs } from '../testing/sync';
import { registerPushToken } from './testing/phones';

function getSummary({ parent, params }: TestHousehold) {
  return parent.call(getDeviceSummaryEndpoint, { params });
}

async function listSessionIds({ parent, params }: TestHousehold) {
  const { devices } = await parent.call(listDevicesEndpoint, { params });
  return devices.map(({ sessionId }) => sessionId);
}

function signOutDevice({ parent, params }: TestHousehold, { sessionId }: TestSession) {
  return parent.send(signOutDeviceEndpoint, { params: { ...params, sessionId } });
}

describe('device status', () => {
  test("parents see the permissions of the child's phone", async ({ household }) => {
    await registerPushToken(household.child, {
      notificationStatus: 'denied',
      locationStatus: 'approximate',
    });

    expect((await getSummary(household)).childPhone).toMatchObject({
      notificationStatus: 'denied',
      locationStatus: 'approximate',
    });
  });

  test('a report is announced on the socket', async ({ server, household }) => {
    const socket = await openAuthenticatedSocket(server, household.parent);

    await registerPushToken(household.child);

    expect(await socket.waitForMessage('devices_changed')).toMatchObject(household.params);
  });

  test('a report without a token keeps the stored token', async ({ household }) => {
    await registerPushToken(household.parent);

    await household.parent.call(reportDeviceStatusEndpoint, {
      body: { notificationStatus: 'granted', locationStatus: 'denied' },
    });

    expect((await getSummary(household)).canParentReceivePush).toBe(true);
  });

  test('a token leaves the session that held it before', async ({ household }) => {
    const pushToken = await registerPushToken(household.parent);

    await registerPushToken(household.child, { pushToken });

    expect((await getSummary(household)).canParentReceivePush).toBe(false);
  });

  test('a parent who denied notifications cannot receive a push', async ({ household }) => {
    await registerPushToken(household.parent, { notificationStatus: 'denied' });

    expect((await getSummary(household)).canParentReceivePush).toBe(false);
  });

  test('the device list holds no push token', async ({ household }) => {
    const pushToken = await registerPushToken(household.child);

    const response = await household.parent.send(listDevicesEndpoint, { params: household.params });

    expect(response.body).not.toContain(pushToken);
  });

  test('a phone that has synced has the latest changes', async ({ household }) => {
    await syncAs(household, 'child');

    expect((await getSummary(household)).childPhone?.hasLatestChanges).toBe(true);
  });

  test("a phone lacks a parent's change until it syncs", async ({ household }) => {
    await syncAs(household, 'child');

    await applyAs(
      household,
      'parent',
      buildEnvelope('updateHouseholdSettings', { countryCode: 'IE' }),
    );

    expect((await getSummary(household)).childPhone?.hasLatestChanges).toBe(false);
  });
});

describe('signing a device out', () => {
  test("ends the session of the child's phone", async ({ household }) => {
    await signOutDevice(household, household.child);

    const response = await household.child.send(getDeviceSummaryEndpoint, {
      params: household.params,
    });

    expect(response.json().code).toBe('session_ended');
  });

  test("ends the caller's own other session", async ({ server, household }) => {
    const phone = await insertSession(server, household.parent.id, 'phone');

    await signOutDevice(household, phone);

    expect(await listSessionIds(household)).not.toContain(phone.sessionId);
  });

  test("is refused for another parent's device", async ({ server, household }) => {
    const otherParent = await insertUser(server, { role: 'parent', householdId: household.id });

    expect((await signOutDevice(household, otherParent)).statusCode).toBe(403);
  });

  test("has no effect on another household's device", async ({ server, household }) => {
    const otherHousehold = await insertHousehold(server);

    await signOutDevice(household, otherHousehold.child);

    expect(await listSessionIds(otherHousehold)).toContain(otherHousehold.child.sessionId);
  });
});

test("one parent's notification preferences do not change another's", async ({
  server,
  household,
}) => {
  const { params, parent } = household;
  const otherParent = await insertUser(server, { role: 'parent', householdId: household.id });
  const body = { receivesRedemptions: false, receivesAwaitingTasks: false };

  await parent.call(updateNotificationPreferencesEndpoint, { params, body });

  expect(await otherParent.call(getNotificationPreferencesEndpoint, { params })).toEqual({
    receivesRedemptions: true,
    receivesAwaitingTasks: true,
  });
});
