import { randomUUID } from 'node:crypto';
import {
  acknowledgeAlertsEndpoint,
  replyToAlertEndpoint,
} from '@daily-routine/domain/alerts/endpoints';
import { describe, expect } from 'vitest';
import { registerPushToken } from '../devices/testing/phones';
import { insertUser } from '../testing/accounts';
import { test as alertTest } from './testing/fixtures';

/** A "Stay there" reply to an alert that has been sent. */
const test = alertTest.extend('replyRequest', async ({ alerts, lostRequest, household }) => {
  await alerts.sendRequest(lostRequest);
  return {
    params: { ...household.params, alertId: lostRequest.id },
    body: { replyId: randomUUID(), choice: { kind: 'stay' as const } },
  };
});

describe('acknowledging', () => {
  test('records the first parent who did it', async ({
    alerts,
    lostRequest,
    server,
    household,
  }) => {
    const dad = await insertUser(server, {
      role: 'parent',
      displayName: 'Dad',
      householdId: household.id,
    });
    await alerts.sendRequest(lostRequest);

    await dad.call(acknowledgeAlertsEndpoint, {
      params: household.params,
      body: { alertIds: [lostRequest.id] },
    });
    await alerts.acknowledgeAlert(lostRequest.id);

    expect(await alerts.listAlerts()).toMatchObject([{ acknowledgedByName: 'Dad' }]);
  });

  test("is forbidden to the child's session", async ({ household, lostRequest }) => {
    const response = await household.child.send(acknowledgeAlertsEndpoint, {
      params: household.params,
      body: { alertIds: [lostRequest.id] },
    });

    expect(response.statusCode).toBe(403);
  });
});

describe('replying', () => {
  test('acknowledges the alert', async ({ alerts, household, replyRequest }) => {
    await household.parent.call(replyToAlertEndpoint, replyRequest);

    expect(await alerts.listAlerts()).toMatchObject([{ acknowledgedByName: 'Alex' }]);
  });

  test('pushes a repeated reply to the child once', async ({
    alerts,
    household,
    replyRequest,
    pushSender,
  }) => {
    const childToken = await registerPushToken(household.child);

    await household.parent.call(replyToAlertEndpoint, replyRequest);
    await household.parent.call(replyToAlertEndpoint, replyRequest);
    await alerts.runAfter(0);

    expect(pushSender.sentMessages.filter(({ token }) => token === childToken)).toMatchObject([
      { notification: { title: 'Alex says:', body: 'Stay there. I am coming.' } },
    ]);
  });

  test("is forbidden to the child's session", async ({ household, replyRequest }) => {
    const response = await household.child.send(replyToAlertEndpoint, replyRequest);

    expect(response.statusCode).toBe(403);
  });

  test('is not pushed to a phone that stays offline for more than an hour', async ({
    alerts,
    household,
    replyRequest,
    pushSender,
  }) => {
    const childToken = await registerPushToken(household.child);

    await household.parent.call(replyToAlertEndpoint, replyRequest);
    await alerts.runAfter(0);

    expect(pushSender.sentMessages.find(({ token }) => token === childToken)?.ttlSeconds).toBe(
      3600,
    );
  });

  test('is refused once the child is safe', async ({
    alerts,
    household,
    replyRequest,
    lostRequest,
    clock,
  }) => {
    await alerts.sendRequest({ ...lostRequest, safeAt: clock.getNow() });

    const response = await household.parent.send(replyToAlertEndpoint, replyRequest);

    expect(response.json()).toMatchObject({ code: 'alert_closed' });
  });

  test('is refused for a place that does not exist', async ({ household, replyRequest }) => {
    const body = { ...replyRequest.body, choice: { kind: 'go_to_place', placeId: randomUUID() } };

    const response = await household.parent.send(replyToAlertEndpoint, { ...replyRequest, body });

    expect(response.json()).toMatchObject({ code: 'place_deleted' });
  });
});
