import { sortByKey } from '../common/arrays';
import type { HouseholdState } from '../household/state';
import type { Redemption, Reward } from './schemas';

export type DecidedRedemption = Redemption & { decidedAt: string };

/** Orders by cost, then by title. */
export function listRewards(state: HouseholdState): Reward[] {
  const rewardsByTitle = sortByKey(state.rewards, ({ title }) => title.toLowerCase());
  return sortByKey(rewardsByTitle, ({ cost }) => cost);
}

export function findSavingsGoal(state: HouseholdState): Reward | undefined {
  return state.rewards.find(({ id }) => id === state.household.savingsGoalRewardId);
}

/** Lists the oldest first. */
export function listPendingRedemptions(state: HouseholdState): Redemption[] {
  return sortByKey(
    state.redemptions.filter((redemption) => redemption.state === 'pending'),
    ({ createdAt }) => createdAt,
  );
}

/** Lists the redemptions that a parent approved or declined, the latest decision first. */
export function listDecidedRedemptions(state: HouseholdState): DecidedRedemption[] {
  const decidedRedemptions = state.redemptions.filter(
    (redemption): redemption is DecidedRedemption =>
      redemption.decidedAt !== null && redemption.state !== 'cancelled',
  );
  return sortByKey(decidedRedemptions, ({ decidedAt }) => decidedAt, 'descending');
}

/** Returns undefined if the PIN was used, or the parent has since left the household. */
export function findDeciderName(state: HouseholdState, redemption: Redemption): string | undefined {
  return state.members.find(({ id }) => id === redemption.decidedByUserId)?.displayName;
}
