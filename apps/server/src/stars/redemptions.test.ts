import { DAY_MS } from '@daily-routine/domain/common/dates';
import { gameTimeFields } from '@daily-routine/domain/rewards/testing/builders';
import { buildEnvelope, buildTaskFields } from '@daily-routine/domain/testing/household-fixture';
import { describe, expect } from 'vitest';
import { insertSession } from '../testing/accounts';
import { test } from '../testing/fixtures';
import { syncAs } from '../testing/sync';

const date = '2027-01-11';
const rewardId = crypto.randomUUID();
const redemptionId = crypto.randomUUID();
const swap = { redemptionId, rewardId, expectedCost: 8 };
const decision = { redemptionId, date, reason: '' };

test.beforeEach(async ({ household }) => {
  const taskId = crypto.randomUUID();
  await syncAs(
    household,
    'parent',
    buildEnvelope('createTask', { taskId, fields: buildTaskFields({ startDate: date }) }),
    buildEnvelope('validateTask', { taskId, date, stars: 10 }),
    buildEnvelope('createReward', { rewardId, fields: gameTimeFields }),
  );
});

test('two devices that swap at once cannot make the balance negative', async ({
  household,
  server,
}) => {
  const devices = [household.child, await insertSession(server, household.child.id, 'phone')];

  await Promise.all(
    devices.map((device) =>
      syncAs(
        { ...household, child: { ...household.child, ...device } },
        'child',
        buildEnvelope('redeemReward', { ...swap, redemptionId: crypto.randomUUID() }),
      ),
    ),
  );

  const { state } = await syncAs(household, 'child');
  expect(state).toMatchObject({ household: { starBalance: 2 }, redemptions: [{ cost: 8 }] });
});

test('two declines at once refund once', async ({ household }) => {
  await syncAs(household, 'child', buildEnvelope('redeemReward', swap));

  await Promise.all([
    syncAs(household, 'parent', buildEnvelope('declineRedemption', decision)),
    syncAs(household, 'parent', buildEnvelope('declineRedemption', decision)),
  ]);

  expect((await syncAs(household, 'child')).state.household.starBalance).toBe(10);
});

describe('rewards with the costs "abc", "", -5, 0, 1.5, 501, 1 and 500', () => {
  const costs = ['abc', '', -5, 0, 1.5, 501, 1, 500] as number[];
  const creations = costs.map((cost) =>
    buildEnvelope('createReward', {
      rewardId: crypto.randomUUID(),
      fields: { ...gameTimeFields, cost },
    }),
  );

  test('are saved only for 1 and 500', async ({ household }) => {
    const { state } = await syncAs(household, 'parent', ...creations);

    const newRewards = state.rewards.filter(({ id }) => id !== rewardId);
    expect(newRewards.map(({ cost }) => cost).sort()).toEqual([1, 500]);
  });

  test('leave the balance unchanged', async ({ household }) => {
    const { state } = await syncAs(household, 'parent', ...creations);

    expect(state.household.starBalance).toBe(10);
  });
});

describe('a redemption older than the snapshot', () => {
  test.beforeEach(async ({ household }) => {
    await syncAs(household, 'child', buildEnvelope('redeemReward', swap));
  });

  test('is refunded by a late decline', async ({ household, clock }) => {
    clock.advanceBy(25 * DAY_MS);
    await syncAs(household, 'parent', buildEnvelope('deleteReward', { rewardId }));

    const { state } = await syncAs(
      household,
      'parent',
      buildEnvelope('declineRedemption', decision),
    );

    expect(state).toMatchObject({
      household: { starBalance: 10 },
      redemptions: [{ state: 'declined' }],
    });
  });

  test.for([
    ['declineRedemption', { status: 'applied' }, 10],
    ['approveRedemption', { code: 'already_decided' }, 2],
  ] as const)(
    'is not refunded by a late decline after %s',
    async ([firstDecision, outcome, starBalance], { household, clock, runCronJobs }) => {
      await syncAs(household, 'parent', buildEnvelope(firstDecision, decision));
      clock.advanceBy(25 * DAY_MS);
      await runCronJobs();

      const response = await syncAs(
        household,
        'parent',
        buildEnvelope('declineRedemption', decision),
      );

      expect(response).toMatchObject({
        results: [{ outcome }],
        state: { household: { starBalance }, redemptions: [] },
      });
    },
  );
});
