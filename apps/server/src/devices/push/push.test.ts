import { DAY_MS, MINUTE_MS } from '@daily-routine/domain/common/dates';
import { sql } from 'kysely';
import { describe, expect } from 'vitest';
import { endSession } from '../../auth/session-lifecycle';
import { insertHousehold, insertSession } from '../../testing/accounts';
import { test } from '../../testing/fixtures';
import { registerPushToken } from '../testing/phones';
import { enqueuePush } from './enqueue-push';
import { listPushRecipients } from './household-push';
import { sendPush } from './send-push';

function buildPush({ id: householdId }) {
  return {
    recipientRole: 'parent',
    data: { type: 'alert', householdId, alertId: crypto.randomUUID() },
    notification: { title: 'Sam needs help', body: 'Open the alert.', channelId: 'alerts' },
  };
}

test.beforeEach(({ household }) => registerPushToken(household.parent, { pushToken: 'first' }));

describe('sendPush', () => {
  test("reaches every phone of the household's parents and no other", async ({
    server,
    context,
    household,
    pushSender,
  }) => {
    await registerPushToken(await insertSession(server, household.parent.id, 'phone'), {
      pushToken: 'second',
    });
    await registerPushToken(household.child);
    await registerPushToken((await insertHousehold(server)).parent);

    await sendPush(context, buildPush(household));

    expect(pushSender.sentMessages.map(({ token }) => token).sort()).toEqual(['first', 'second']);
  });

  test('leaves out a disabled parent', async ({ context, database, household }) => {
    await database
      .updateTable('users')
      .set({ active: false })
      .where('id', '=', household.parent.id)
      .execute();

    expect(await sendPush(context, buildPush(household))).toEqual({
      acceptedCount: 0,
      shouldRetry: false,
    });
  });

  test('asks for a retry during an outage', async ({ context, household, pushSender }) => {
    pushSender.setMode('failing');

    expect(await sendPush(context, buildPush(household))).toEqual({
      acceptedCount: 0,
      shouldRetry: true,
    });
  });

  test('clears a token that its ticket reports as invalid', async ({
    context,
    database,
    household,
    pushSender,
  }) => {
    pushSender.invalidateToken('first');

    await sendPush(context, buildPush(household));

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
    database,
    household,
    pushSender,
    runJobs,
  }) => {
    pushSender.setMode('failing');
    await enqueuePush(database, buildPush(household));
    await runJobs();

    pushSender.setMode('working');
    await sql`select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), run_at => now())`.execute(
      database,
    );
    await runJobs();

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
    await sendPush(context, buildPush(household));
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
    await sendPush(context, buildPush(household));

    clock.advanceBy(2 * DAY_MS);
    await runCronJobs();

    expect(await database.selectFrom('pushTickets').select('id').execute()).toEqual([]);
  });
});
