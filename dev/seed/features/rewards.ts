import { randomUUID } from 'node:crypto';
import type { RewardFields } from '@daily-routine/domain/rewards/schemas';
import { listPendingRedemptions, listRewards } from '@daily-routine/domain/rewards/selectors';
import type { Member } from '../actors';
import type { SeedHousehold } from '../households';
import type { SeedDay, SeedEvent, SeedModule } from '../seed-module';

/** The stars that a child keeps after a swap, so that the goal always shows some progress. */
const RESERVED_STAR_COUNT = 4;
const DECLINE_WEEKDAY = 3;

const savingsGoal: RewardFields = { title: 'Train museum', icon: 'locomotive', cost: 40 };

const childRewards: RewardFields[] = [
  { title: 'Game time', icon: 'video-game', cost: 8 },
  { title: 'Pick a film', icon: 'popcorn', cost: 12 },
  { title: 'Pizza night', icon: 'pizza', cost: 20 },
  { title: 'Dinosaur', icon: 'sauropod', cost: 60 },
];

const siblingRewards: RewardFields[] = [
  { title: 'Ice cream', icon: 'soft-ice-cream', cost: 15 },
  { title: 'Build a den', icon: 'tent', cost: 30 },
];

export const rewardsSeed: SeedModule = {
  async setUp(demo) {
    for (const fields of childRewards) {
      await createReward(demo, fields);
    }
    for (const fields of siblingRewards) {
      await createReward(demo.siblingHousehold, fields);
    }
    await demo.child.mutate('setSavingsGoal', { rewardId: await createReward(demo, savingsGoal) });
  },
  async planDay(demo, day) {
    if (day.daysAgo === 0) {
      return [];
    }
    if (day.daysAgo === 1) {
      // This swap stays pending, so that a parent has one to answer at any time of today.
      return [{ time: '18:10', run: () => redeemReward(demo, 'cheapest') }];
    }
    const parent = day.getRandom('reward parent') < 0.5 ? demo.parent : demo.dad;
    return [
      ...planSwap(demo, parent, day),
      ...planSwap(demo.siblingHousehold, demo.siblingHousehold.parent, day),
    ];
  },
};

async function createReward({ parent }: SeedHousehold, fields: RewardFields): Promise<string> {
  const rewardId = randomUUID();
  await parent.mutate('createReward', { rewardId, fields });
  return rewardId;
}

function planSwap(household: SeedHousehold, parent: Member, day: SeedDay): SeedEvent[] {
  return [
    { time: '17:35', run: () => redeemReward(household, 'most_expensive') },
    { time: '17:50', run: () => decideRedemptions(household, parent, day) },
  ];
}

async function redeemReward(
  household: SeedHousehold,
  choice: 'cheapest' | 'most_expensive',
): Promise<void> {
  const state = await household.getState();
  const budget = state.household.starBalance - RESERVED_STAR_COUNT;
  const affordableRewards = listRewards(state).filter(({ cost }) => cost <= budget);
  const reward = affordableRewards.at(choice === 'cheapest' ? 0 : -1);
  if (reward !== undefined && listPendingRedemptions(state).length === 0) {
    await household.child.mutate('redeemReward', {
      redemptionId: randomUUID(),
      rewardId: reward.id,
      expectedCost: reward.cost,
    });
  }
}

async function decideRedemptions(
  household: SeedHousehold,
  parent: Member,
  day: SeedDay,
): Promise<void> {
  for (const { id: redemptionId, date } of listPendingRedemptions(await household.getState())) {
    if (day.weekday === DECLINE_WEEKDAY) {
      const reason = 'We are out tonight. Ask again tomorrow.';
      await parent.mutate('declineRedemption', { redemptionId, date, reason });
    } else {
      await parent.mutate('approveRedemption', { redemptionId, date });
    }
  }
}
