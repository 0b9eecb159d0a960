import { DAY_MS, MINUTE_MS } from '@daily-routine/domain/common/dates';
import { describe, expect } from 'vitest';
import { endSession } from '../../auth/session-lifecycle';
import { insertHousehold, insertSession, type TestHousehold } from '../../testing/accounts';
import { test } from '../../testing/fixtures';
import { retryQueuedJobs } from '../../testing/jobs';
import { registerPushToken } from '../testing/phones';
import { enqueuePush } from './enqueue-push';
import { listPushRecipients, type HouseholdPush } from './household-push';
import { sendPush } from './send-push';

function buildPush({ id: householdId }: TestHousehold): HouseholdPush {
  return {
    recipientRole: 'parent',
    data: { type: 'alert', householdId, alertId: crypto.randomUUID() },
    notification: { title: 'Sam needs help', body: 'Open the alert.', channelId: 'alerts' },
  };
}

test.beforeEach(({ household }) => registerPushToken(household.parent, { pushToken: 'first' }));

describe('listPushRecipients', () => {
  test("lists every phone of the household's parents and no other", async ({
    server,
    database,
    household,
  }) => {
    await registerPushToken(await insertSession(server, household.parent.id, 'phone'), {
      pushToken: 'second',
    });
    await registerPushToken(household.child);
    await registerPushToken((await insertHousehold(server)).parent);

    const recipients = await listPushRecipients(database, buildPush(household));

    expect(recipients.map(({ pushToken }) => pushToken).sort()).toEqual(['first', 'second']);
  });

  test('leaves out a disabled parent', async ({ database, household }) => {
    await database
      .updateTable('users')
      .set({ active: false })
      .where('id', '=', household.parent.id)
      .execute();

    expect(await listPushRecipients(database, buildPush(household))).toEqual([]);
  });
});

describe('sendPush', () => {
  test('asks for a retry during an outage', async ({ context, household, pushSender }) => {
    pushSender.setMode('failing');

    expect(await sendPush(context, buildPush(household), 'first')).toEqual({ shouldRetry: true });
  });

  test('clears a token that its ticket reports as invalid', async ({
    context,
    database,
    household,
    pushSender,
  }) => {
    pushSender.invalidateToken('first');

    await sendPush(context, buildPush(household), 'first');

    expect(await listPushRecipients(database, buildPush(household))).toEqual([]);
  });
});

describe('enqueuePush', () => {
  test('sends nothing to a session that ends before the job runs', async ({
    database,
    household,
    pushSender,
    runJobs,
  }) => {
    await enqueuePush(database, buildPush(household));

    await endSession(database, household.parent.sessionId);
    await runJobs();

    expect(pushSender.sentMessages).toEqual([]);
  });

  test('delivers the push after an outage', async ({
    server,
    database,
    household,
    pushSender,
    runJobs,
  }) => {
    server.log.level = 'silent';
    pushSender.setMode('failing');
    await enqueuePush(database, buildPush(household));
    await runJobs();

    pushSender.setMode('working');
    await retryQueuedJobs(server);

    expect(pushSender.sentMessages).toHaveLength(1);
  });
});

describe('receipts', () => {
  test('a token that its receipt reports as invalid is cleared', async ({
    context,
    clock,
    database,
    household,
    pushSender,
    runCronJobs,
  }) => {
    await sendPush(context, buildPush(household), 'first');
    pushSender.invalidateToken('first');

    clock.advanceBy(15 * MINUTE_MS);
    await runCronJobs();

    expect(await listPushRecipients(database, buildPush(household))).toEqual([]);
  });

  test('a ticket is deleted once its receipt has expired', async ({
    context,
    clock,
    database,
    household,
    runCronJobs,
  }) => {
    await sendPush(context, buildPush(household), 'first');

    clock.advanceBy(2 * DAY_MS);
    await runCronJobs();

    expect(await database.selectFrom('pushTickets').select('id').execute()).toEqual([]);
  });
});
