import { START_TIME } from '../../testing/household-fixture';
import type { Redemption, Reward, RewardFields } from '../schemas';

export const gameTimeFields: RewardFields = { title: 'Game time', icon: 'video-game', cost: 8 };

export function buildReward(overrides: Partial<Reward> = {}): Reward {
  return {
    id: crypto.randomUUID(),
    ...gameTimeFields,
    updatedAt: '2027-01-01T00:00:00.000Z',
    ...overrides,
  };
}

/** Builds a redemption of "Game time" that has been pending since `START_TIME`. */
export function buildRedemption(overrides: Partial<Redemption> = {}): Redemption {
  return {
    id: crypto.randomUUID(),
    rewardId: crypto.randomUUID(),
    ...gameTimeFields,
    state: 'pending',
    declineReason: null,
    date: '2027-01-11',
    createdAt: START_TIME,
    decidedAt: null,
    decidedByUserId: null,
    ...overrides,
  };
}
