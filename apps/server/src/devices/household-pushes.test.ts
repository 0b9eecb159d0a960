import { DAY_MS, HOUR_MS, MINUTE_MS } from '@daily-routine/domain/common/dates';
import { updateNotificationPreferencesEndpoint } from '@daily-routine/domain/devices/endpoints';
import type { PushData } from '@daily-routine/domain/devices/push';
import { buildPlaceFields } from '@daily-routine/domain/places/testing/build-place';
import { gameTimeFields } from '@daily-routine/domain/rewards/testing/builders';
import {
  buildEnvelope,
  buildPinInput,
  buildTaskFields,
} from '@daily-routine/domain/testing/household-fixture';
import { describe, expect } from 'vitest';
import { insertSession, type TestHousehold } from '../testing/accounts';
import { test as baseTest } from '../testing/fixtures';
import { applyAs, syncAs } from '../testing/sync';
import { registerPushToken } from './testing/phones';

const key = 'a'.repeat(64);
const date = '2027-01-11';
const firstTask = { taskId: crypto.randomUUID(), date };
const secondTask = { taskId: crypto.randomUUID(), date };

/** Advances the clock, runs the due jobs, and returns every push of `type` sent so far. */
const test = baseTest.extend(
  'collectPushes',
  ({ clock, pushSender, runCronJobs, runJobs }) =>
    async (type: PushData['type'], elapsedMs = MINUTE_MS) => {
      clock.advanceBy(elapsedMs);
      await runCronJobs();
      await runJobs();
      return pushSender.sentMessages.filter(({ data }) => data.type === type);
    },
);

function buildTaskEnvelope(taskId: string, title: string, options?: { key: string }) {
  return buildEnvelope('createTask', { taskId, fields: buildTaskFields({ title }) }, options);
}

function turnOffOptionalPushes({ parent, params }: TestHousehold) {
  const body = { receivesRedemptions: false, receivesAwaitingTasks: false };
  return parent.call(updateNotificationPreferencesEndpoint, { params, body });
}

test.beforeEach(async ({ household }) => {
  await registerPushToken(household.parent, { pushToken: 'parent-token' });
  await registerPushToken(household.child, { pushToken: 'child-token' });
  await applyAs(
    household,
    'parent',
    buildEnvelope('setPin', buildPinInput(key)),
    buildTaskEnvelope(firstTask.taskId, 'Brush teeth'),
    buildTaskEnvelope(secondTask.taskId, 'Feed the dog'),
  );
});

describe('sync hint', () => {
  test("several changes cause one data-only push to the child's phone", async ({
    household,
    collectPushes,
  }) => {
    await applyAs(household, 'parent', buildTaskEnvelope(crypto.randomUUID(), 'Shower'));

    const pushes = await collectPushes('sync_hint');

    expect(pushes.map(({ token, notification }) => [token, notification])).toEqual([
      ['child-token', undefined],
    ]);
  });

  test('a phone that has synced gets none', async ({ household, collectPushes }) => {
    await syncAs(household, 'child');

    expect(await collectPushes('sync_hint')).toEqual([]);
  });
});

describe('redemption', () => {
  const swap = {
    redemptionId: crypto.randomUUID(),
    rewardId: crypto.randomUUID(),
    expectedCost: 8,
  };

  test.beforeEach(({ household }) =>
    applyAs(
      household,
      'parent',
      buildEnvelope('validateTask', { ...firstTask, stars: 10 }),
      buildEnvelope('createReward', { rewardId: swap.rewardId, fields: gameTimeFields }),
    ),
  );

  test('a request is pushed to the parents', async ({ household, collectPushes }) => {
    await applyAs(household, 'child', buildEnvelope('redeemReward', swap));

    expect(await collectPushes('redemption')).toMatchObject([
      {
        token: 'parent-token',
        notification: { title: 'Sam asked for a reward', body: 'Game time, for 8 stars.' },
      },
    ]);
  });

  test('a decision adds no push', async ({ household, collectPushes }) => {
    await applyAs(household, 'child', buildEnvelope('redeemReward', swap));

    await applyAs(household, 'parent', buildEnvelope('approveRedemption', { ...swap, date }));

    expect(await collectPushes('redemption')).toHaveLength(1);
  });

  test('a parent can turn the push off', async ({ household, collectPushes }) => {
    await turnOffOptionalPushes(household);

    await applyAs(household, 'child', buildEnvelope('redeemReward', swap));

    expect(await collectPushes('redemption')).toEqual([]);
  });
});

describe('awaiting tasks', () => {
  test.beforeEach(({ household }) =>
    applyAs(household, 'child', buildEnvelope('completeTask', firstTask)),
  );

  test('nothing is pushed before 15 minutes', async ({ collectPushes }) => {
    expect(await collectPushes('awaiting_tasks', 14 * MINUTE_MS)).toEqual([]);
  });

  test('tasks finished minutes apart share one push', async ({
    household,
    clock,
    collectPushes,
  }) => {
    clock.advanceBy(10 * MINUTE_MS);
    await applyAs(
      household,
      'child',
      buildEnvelope('completeTask', secondTask, { createdAt: clock.getNow() }),
    );
    await collectPushes('awaiting_tasks', 5 * MINUTE_MS);

    expect(await collectPushes('awaiting_tasks', HOUR_MS)).toMatchObject([
      {
        token: 'parent-token',
        notification: {
          title: '2 tasks are waiting for your check',
          body: 'Sam finished: Brush teeth and Feed the dog.',
        },
      },
    ]);
  });

  test('a task that is checked in time causes no push', async ({ household, collectPushes }) => {
    await applyAs(household, 'parent', buildEnvelope('validateTask', { ...firstTask, stars: 3 }));

    expect(await collectPushes('awaiting_tasks', HOUR_MS)).toEqual([]);
  });

  test('a parent can turn the push off', async ({ household, collectPushes }) => {
    await turnOffOptionalPushes(household);

    expect(await collectPushes('awaiting_tasks', HOUR_MS)).toEqual([]);
  });
});

describe("settings changed on the child's phone", () => {
  test('one push names what was changed', async ({ household, collectPushes }) => {
    await applyAs(household, 'child', buildTaskEnvelope(crypto.randomUUID(), 'Play', { key }));
    await applyAs(
      household,
      'child',
      buildEnvelope('updateHouseholdSettings', { countryCode: 'IE' }, { key }),
    );

    expect(await collectPushes('settings_changed')).toMatchObject([
      {
        token: 'parent-token',
        notification: { body: expect.stringContaining('change tasks and the country.') },
      },
    ]);
  });

  test('checking a task with the PIN is not a change of settings', async ({
    household,
    collectPushes,
  }) => {
    await applyAs(
      household,
      'child',
      buildEnvelope('validateTask', { ...firstTask, stars: 3 }, { key }),
    );

    expect(await collectPushes('settings_changed')).toEqual([]);
  });

  test('a parent who cannot receive a push is emailed', async ({
    household,
    emailSender,
    collectPushes,
  }) => {
    await registerPushToken(household.parent, { notificationStatus: 'denied' });
    await applyAs(household, 'child', buildTaskEnvelope(crypto.randomUUID(), 'Play', { key }));

    await collectPushes('settings_changed');

    expect(emailSender.sentEmails).toMatchObject([
      { to: household.parent.email, subject: "Settings were changed on Sam's phone" },
    ]);
  });
});

describe('silent phone', () => {
  function addPlace(household: TestHousehold) {
    return applyAs(
      household,
      'parent',
      buildEnvelope('createPlace', { placeId: crypto.randomUUID(), fields: buildPlaceFields() }),
    );
  }

  test('parents are not told before 24 hours', async ({ household, collectPushes }) => {
    await addPlace(household);

    expect(await collectPushes('phone_silent', 23 * HOUR_MS)).toEqual([]);
  });

  test('parents are told once', async ({ household, collectPushes }) => {
    await addPlace(household);
    await collectPushes('phone_silent', DAY_MS);

    expect(await collectPushes('phone_silent', DAY_MS)).toMatchObject([{ token: 'parent-token' }]);
  });

  test('a second silence is reported too', async ({ household, collectPushes }) => {
    await addPlace(household);
    await collectPushes('phone_silent', DAY_MS);

    await syncAs(household, 'child');

    expect(await collectPushes('phone_silent', DAY_MS)).toHaveLength(2);
  });

  test('a phone that watches no place is not reported', async ({ collectPushes }) => {
    expect(await collectPushes('phone_silent', DAY_MS)).toEqual([]);
  });

  test('a phone that the child has replaced is not reported', async ({
    server,
    clock,
    household,
    collectPushes,
  }) => {
    await addPlace(household);
    clock.advanceBy(DAY_MS);

    await insertSession(server, household.child.id, 'phone');

    expect(await collectPushes('phone_silent')).toEqual([]);
  });
});
