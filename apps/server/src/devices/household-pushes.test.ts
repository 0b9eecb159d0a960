import { DAY_MS, HOUR_MS, MINUTE_MS } from '@daily-routine/domain/common/dates';
import { updateNotificationPreferencesEndpoint } from '@daily-routine/domain/devices/endpoints';
import { putRow } from '@daily-routine/domain/household/changes';
import { buildPlaceFields } from '@daily-routine/domain/places/testing/build-place';
import {
  buildEnvelope,
  buildPinInput,
  buildState,
  buildTaskFields,
} from '@daily-routine/domain/testing/household-fixture';
import { describe, expect } from 'vitest';
import { insertSession } from '../testing/accounts';
import { test as baseTest } from '../testing/fixtures';
import { deviceMutationEffects } from './mutation-effects';
import { registerPushToken, syncAs } from './testing/phones';

const key = 'a'.repeat(64);
const date = '2027-01-11';
const firstTask = { taskId: crypto.randomUUID(), date };
const secondTask = { taskId: crypto.randomUUID(), date };

/** Advances the clock, runs the due jobs, and returns every push of `type` sent so far. */
const test = baseTest.extend(
  'collectPushes',
  ({ clock, pushSender, runCronJobs, runJobs }) =>
    async (type, elapsedMs = MINUTE_MS) => {
      clock.advanceBy(elapsedMs);
      await runCronJobs();
      await runJobs();
      return pushSender.sentMessages.filter(({ data }) => data.type === type);
    },
);

function buildTaskEnvelope(taskId, title, options) {
  return buildEnvelope('createTask', { taskId, fields: buildTaskFields({ title }) }, options);
}

function turnOffOptionalPushes({ parent, params }) {
  const body = { receivesRedemptions: false, receivesAwaitingTasks: false };
  return parent.call(updateNotificationPreferencesEndpoint, { params, body });
}

test.beforeEach(async ({ household }) => {
  await registerPushToken(household.parent, { pushToken: 'parent-token' });
  await registerPushToken(household.child, { pushToken: 'child-token' });
  await syncAs(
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
    await syncAs(household, 'parent', buildTaskEnvelope(crypto.randomUUID(), 'Shower'));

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
  async function runRedemptionEffects({ database, clock }, household, state) {
    const redemption = { id: crypto.randomUUID(), title: 'Game time', cost: 8, state };
    const batch = {
      actor: { householdId: household.id, userId: household.child.id, role: 'child' },
      now: clock.getNow(),
      mutations: [{ authority: 'child', changes: [putRow('redemptions', redemption)] }],
      state: buildState({ redemptions: [redemption] }),
    };
    await Promise.all(deviceMutationEffects.map((runEffect) => runEffect(database, batch)));
  }

  test('a request is pushed to the parents', async ({ context, household, collectPushes }) => {
    await runRedemptionEffects(context, household, 'pending');

    expect(await collectPushes('redemption')).toMatchObject([
      {
        token: 'parent-token',
        notification: { title: 'Sam asked for a reward', body: 'Game time, for 8 stars.' },
      },
    ]);
  });

  test('a decision is not pushed', async ({ context, household, collectPushes }) => {
    await runRedemptionEffects(context, household, 'approved');

    expect(await collectPushes('redemption')).toEqual([]);
  });

  test('a parent can turn the push off', async ({ context, household, collectPushes }) => {
    await turnOffOptionalPushes(household);

    await runRedemptionEffects(context, household, 'pending');

    expect(await collectPushes('redemption')).toEqual([]);
  });
});

describe('awaiting tasks', () => {
  test.beforeEach(({ household }) =>
    syncAs(household, 'child', buildEnvelope('completeTask', firstTask)),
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
    await syncAs(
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
    await syncAs(household, 'parent', buildEnvelope('validateTask', { ...firstTask, stars: 3 }));

    expect(await collectPushes('awaiting_tasks', HOUR_MS)).toEqual([]);
  });

  test('a parent can turn the push off', async ({ household, collectPushes }) => {
    await turnOffOptionalPushes(household);

    expect(await collectPushes('awaiting_tasks', HOUR_MS)).toEqual([]);
  });
});

describe("settings changed on the child's phone", () => {
  test('one push names what was changed', async ({ household, collectPushes }) => {
    await syncAs(household, 'child', buildTaskEnvelope(crypto.randomUUID(), 'Play', { key }));
    await syncAs(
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
    await syncAs(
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
    await syncAs(household, 'child', buildTaskEnvelope(crypto.randomUUID(), 'Play', { key }));

    await collectPushes('settings_changed');

    expect(emailSender.sentEmails).toMatchObject([
      { to: household.parent.email, subject: 'Settings were changed on Sam’s phone' },
    ]);
  });
});

describe('silent phone', () => {
  function addPlace(household) {
    return syncAs(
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
