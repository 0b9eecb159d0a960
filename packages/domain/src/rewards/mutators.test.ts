import * as v from 'valibot';
import { describe, expect, test } from 'vitest';
import { countStarsEarnedOn } from '../stars/selectors';
import { createHouseholdFixture } from '../testing/household-fixture';
import { MAX_REWARD_COUNT, rewardFormSchema } from './schemas';
import { buildReward, gameTimeFields } from './testing/builders';

const reward = buildReward();
const rewardId = reward.id;
const redemptionId = crypto.randomUUID();
const swap = { redemptionId, rewardId, expectedCost: 8 };
const decision = { redemptionId, date: '2027-01-11', reason: 'After homework' };

function createHousehold(starBalance = 10) {
  return createHouseholdFixture({ rewards: [reward], household: { starBalance } });
}

function createHouseholdWithSwap() {
  const household = createHousehold();
  household.runAsChild('redeemReward', swap);
  return household;
}

describe('reward form', () => {
  test.each(['abc', '', '-5', '0', '1.5', '501', '1e2'])('refuses the cost "%s"', (cost) => {
    const { issues } = v.safeParse(rewardFormSchema, { ...gameTimeFields, cost });

    expect(issues?.[0].message).toBe('Enter a whole number from 1 to 500.');
  });

  test.each(['1', '500', ' 8 '])('accepts the cost "%s"', (cost) => {
    expect(v.parse(rewardFormSchema, { ...gameTimeFields, cost }).cost).toBe(Number(cost));
  });
});

describe('rewards', () => {
  test('the child cannot change a cost', () => {
    const outcome = createHousehold().runAsChild('updateReward', { rewardId, fields: { cost: 1 } });

    expect(outcome).toMatchObject({ code: 'forbidden' });
  });

  test('a reward beyond the limit is refused', () => {
    const rewards = Array.from({ length: MAX_REWARD_COUNT }, () => buildReward());
    const household = createHouseholdFixture({ rewards });

    const outcome = household.runAsParent('createReward', { rewardId, fields: gameTimeFields });

    expect(outcome).toMatchObject({ code: 'limit_reached' });
  });

  test('deleting the savings goal clears it', () => {
    const household = createHouseholdFixture({
      rewards: [reward],
      household: { savingsGoalRewardId: rewardId },
    });

    household.runAsParent('deleteReward', { rewardId });

    expect(household.state.household.savingsGoalRewardId).toBeNull();
  });

  test('editing and deleting a reward leave its pending redemption unchanged', () => {
    const household = createHouseholdWithSwap();

    household.runAsParent('updateReward', { rewardId, fields: { title: 'Zoo', cost: 50 } });
    household.runAsParent('deleteReward', { rewardId });

    expect(household.state.redemptions).toMatchObject([{ ...gameTimeFields, state: 'pending' }]);
  });
});

describe('redeemReward', () => {
  test('can spend the whole balance', () => {
    const household = createHousehold(8);

    household.runAsChild('redeemReward', swap);

    expect(household.state.household.starBalance).toBe(0);
  });

  test('is refused one star short', () => {
    expect(createHousehold(7).runAsChild('redeemReward', swap)).toMatchObject({
      code: 'insufficient_balance',
    });
  });

  test.each([7, 9])('is refused if expectedCost is %i and the cost is 8', (expectedCost) => {
    const outcome = createHousehold().runAsChild('redeemReward', { ...swap, expectedCost });

    expect(outcome).toMatchObject({ code: 'cost_changed' });
  });

  test('charges once for a repeated redemptionId', () => {
    const household = createHousehold(20);

    household.runAsChild('redeemReward', swap);
    household.runAsChild('redeemReward', swap);

    expect(household.state.household.starBalance).toBe(12);
  });
});

describe('decisions', () => {
  test('the child cannot approve', () => {
    expect(createHouseholdWithSwap().runAsChild('approveRedemption', decision)).toMatchObject({
      code: 'forbidden',
    });
  });

  test('a decline refunds the cost that was paid', () => {
    const household = createHouseholdWithSwap();
    household.runAsParent('updateReward', { rewardId, fields: { cost: 50 } });

    household.runAsParent('declineRedemption', decision);

    expect(household.state.household.starBalance).toBe(10);
  });

  test('a refund does not count as stars earned', () => {
    const household = createHouseholdWithSwap();

    household.runAsParent('declineRedemption', decision);

    expect(countStarsEarnedOn(household.state, decision.date)).toBe(0);
  });

  test("a decline after the child's undo does not refund again", () => {
    const household = createHouseholdWithSwap();
    household.runAsChild('cancelRedemption', decision);

    household.runAsParent('declineRedemption', decision);

    expect(household.state).toMatchObject({
      household: { starBalance: 10 },
      redemptions: [{ state: 'cancelled' }],
    });
  });

  test('the child cannot undo an approved swap', () => {
    const household = createHouseholdWithSwap();
    household.runAsParent('approveRedemption', decision);

    expect(household.runAsChild('cancelRedemption', decision)).toMatchObject({
      code: 'already_decided',
    });
  });
});
