import { MINUTE_MS, SECOND_MS } from '@daily-routine/domain/common/dates';
import { sql } from 'kysely';
import { describe, expect, onTestFinished, vi } from 'vitest';
import { registerPushToken } from '../../devices/testing/phones';
import { insertSession } from '../../testing/accounts';
import { retryQueuedJobs } from '../../testing/jobs';
import { test } from '../testing/fixtures';
import { leaseDelivery } from './queries';

const LOST_TITLE = 'Sam needs help getting home';

describe('reminders', () => {
  test('repeat every 2 minutes for 30 minutes', async ({
    alerts,
    lostRequest,
    pushSender,
    clock,
  }) => {
    const pushMinutes: number[] = [];
    pushSender.subscribe(() => pushMinutes.push(new Date(clock.getNow()).getUTCMinutes()));
    await alerts.sendRequest(lostRequest);

    await alerts.runAfter(0);
    for (let minute = 1; minute <= 34; minute += 1) {
      await alerts.runAfter(MINUTE_MS);
    }

    expect(pushMinutes).toEqual(Array.from({ length: 16 }, (_, index) => index * 2));
  });

  test('stop when a parent acknowledges', async ({ alerts, lostRequest }) => {
    await alerts.sendRequest(lostRequest);
    await alerts.runAfter(0);

    await alerts.acknowledgeAlert(lostRequest.id);
    await alerts.runAfter(2 * MINUTE_MS);

    expect(alerts.listPushTitles()).toEqual([LOST_TITLE]);
  });

  test('are replaced by one notice when the child is safe', async ({
    alerts,
    lostRequest,
    clock,
  }) => {
    await alerts.sendRequest(lostRequest);
    await alerts.runAfter(0);

    await alerts.sendRequest({ ...lostRequest, safeAt: clock.getNow() });
    await alerts.runAfter(0);
    await alerts.runAfter(2 * MINUTE_MS);

    expect(alerts.listPushTitles()).toEqual([LOST_TITLE, 'Sam is safe now']);
  });

  test('start again when the child asks again long after the acknowledgement', async ({
    alerts,
    lostRequest,
    clock,
  }) => {
    await alerts.sendRequest(lostRequest);
    await alerts.acknowledgeAlert(lostRequest.id);
    await alerts.runAfter(40 * MINUTE_MS);

    await alerts.sendRequest({ ...lostRequest, requestedAt: clock.getNow() });
    await alerts.runAfter(0);
    await alerts.runAfter(2 * MINUTE_MS);

    expect(alerts.listPushTitles()).toHaveLength(3);
  });

  test('of a practice stop when a real alert follows it', async ({ alerts, lostRequest }) => {
    await alerts.sendRequest({ ...lostRequest, id: crypto.randomUUID(), isPractice: true });
    await alerts.runAfter(MINUTE_MS);

    await alerts.sendRequest(lostRequest);
    await alerts.runAfter(MINUTE_MS);

    expect(alerts.listPushTitles()).toEqual([`Practice: ${LOST_TITLE}`, LOST_TITLE]);
  });

  test('are not sent for "I\'m OK"', async ({ alerts, lostRequest }) => {
    await alerts.sendRequest({ ...lostRequest, kind: 'message', message: 'ok' });
    await alerts.runAfter(0);
    await alerts.runAfter(2 * MINUTE_MS);

    expect(alerts.listPushTitles()).toEqual(["Sam says: “I'm OK”"]);
  });
});

describe('faults', () => {
  test('a failed push leaves the alert in the inbox', async ({
    alerts,
    lostRequest,
    pushSender,
  }) => {
    pushSender.setMode('failing');

    await alerts.sendRequest(lostRequest);
    await alerts.runAfter(0);

    expect(await alerts.listAlerts()).toMatchObject([{ id: lostRequest.id }]);
  });

  test('the push follows an outage that outlasted the reminders', async ({
    alerts,
    lostRequest,
    pushSender,
  }) => {
    pushSender.setMode('failing');
    await alerts.sendRequest(lostRequest);
    await alerts.runAfter(60 * MINUTE_MS);

    pushSender.setMode('working');
    await alerts.runAfter(20 * SECOND_MS);

    expect(alerts.listPushTitles()).toEqual([LOST_TITLE]);
  });

  test('a retry skips the phones that already have the push', async ({
    alerts,
    lostRequest,
    pushSender,
    server,
    household,
  }) => {
    const secondToken = await registerPushToken(
      await insertSession(server, household.parent.id, 'phone'),
    );
    vi.spyOn(pushSender, 'sendMessages').mockImplementationOnce(async (messages) =>
      messages.map(({ token }) => ({
        token,
        status: 'failed',
        reason: 'HTTP 429',
        isRetryable: true,
      })),
    );

    await alerts.sendRequest(lostRequest);
    await alerts.runAfter(0);
    await alerts.runAfter(20 * SECOND_MS);

    expect(pushSender.sentMessages.map(({ token }) => token).sort()).toEqual(
      [alerts.parentToken, secondToken].sort(),
    );
  });

  test('the sweep timer takes over the job of a killed process', async ({
    alerts,
    lostRequest,
    server,
    household,
    database,
    clock,
  }) => {
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
    onTestFinished(() => void vi.useRealTimers());
    await server.listen({ host: '127.0.0.1', port: 0 });
    await alerts.sendRequest(lostRequest);
    await sql`update graphile_worker._private_jobs set locked_at = now(), locked_by = 'killed'`.execute(
      database,
    );
    await leaseDelivery(
      database,
      { householdId: household.id, alertId: lostRequest.id },
      clock.getNow(),
    );

    clock.advanceBy(20 * SECOND_MS);
    vi.advanceTimersByTime(10 * SECOND_MS);

    await expect
      .poll(() => server.jobRunner.drainQueue().then(alerts.listPushTitles), { timeout: 20_000 })
      .toEqual([LOST_TITLE]);
  });

  test('failing email and maps services do not stop the push', async ({
    alerts,
    lostRequest,
    emailSender,
    mapsClient,
    server,
  }) => {
    server.log.level = 'silent';
    emailSender.setMode('failing');
    mapsClient.setMode('failing');

    await alerts.sendRequest(lostRequest);
    await alerts.runAfter(0);

    expect(alerts.listPushTitles()).toEqual([LOST_TITLE]);
  });
});

describe('email', () => {
  test('goes to the parent once, however often the push is retried', async ({
    alerts,
    lostRequest,
    emailSender,
    pushSender,
    household,
  }) => {
    pushSender.setMode('failing');
    await alerts.sendRequest(lostRequest);

    await alerts.runAfter(0);
    await alerts.runAfter(2 * MINUTE_MS);

    expect(emailSender.sentEmails).toMatchObject([
      { to: household.parent.email, subject: LOST_TITLE },
    ]);
  });

  test('holds no coordinates or address, and neither does the push', async ({
    alerts,
    lostRequest,
    emailSender,
    pushSender,
    clock,
  }) => {
    await alerts.sendRequest(lostRequest);
    await alerts.runAfter(0);
    await alerts.sendRequest({ ...lostRequest, safeAt: clock.getNow() });
    await alerts.runAfter(0);

    expect(JSON.stringify([emailSender.sentEmails, pushSender.sentMessages])).not.toMatch(
      /51\.5|-0\.12|Millbrook/,
    );
  });

  test('is still retried after 30 failed attempts', async ({
    alerts,
    lostRequest,
    emailSender,
    server,
  }) => {
    server.log.level = 'silent';
    emailSender.setMode('failing');
    await alerts.sendRequest(lostRequest);
    for (let attemptIndex = 0; attemptIndex < 30; attemptIndex += 1) {
      await retryQueuedJobs(server);
    }

    emailSender.setMode('working');
    await retryQueuedJobs(server);

    expect(emailSender.sentEmails).toMatchObject([{ subject: LOST_TITLE }]);
  });

  test('marks a practice', async ({ alerts, lostRequest, emailSender }) => {
    await alerts.sendRequest({ ...lostRequest, isPractice: true });
    await alerts.runAfter(0);

    expect(emailSender.sentEmails).toMatchObject([{ subject: `Practice: ${LOST_TITLE}` }]);
  });
});
