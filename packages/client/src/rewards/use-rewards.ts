import { getHouseholdDate } from '@daily-routine/domain/household/selectors';
import {
  MAX_REWARD_COUNT,
  type Reward,
  type RewardFields,
} from '@daily-routine/domain/rewards/schemas';
import {
  findDeciderName,
  listDecidedRedemptions,
  listPendingRedemptions,
  listRewards,
  type DecidedRedemption,
} from '@daily-routine/domain/rewards/selectors';
import { formatCount } from '../format/text';
import { useFormatters } from '../format/use-formatters';
import { useChildName, useHouseholdState } from '../household/hooks';
import { listRewardIdeas } from './reward-ideas';

const MAX_DECISION_COUNT = 6;

export interface RewardItem {
  reward: Reward;
  /** Such as "Sam's goal · 6 stars to go". */
  progressText: string;
}

interface DecisionItem {
  redemption: DecidedRedemption;
  /** Such as "Approved by Mum · Yesterday". */
  summary: string;
}

interface RewardOverview {
  starBalance: number;
  items: RewardItem[];
  ideas: RewardFields[];
  isFull: boolean;
  hasPendingRedemptions: boolean;
  decisions: DecisionItem[];
}

/** Returns what a parent's Rewards screen shows. */
export function useRewards(): RewardOverview {
  const state = useHouseholdState();
  const childName = useChildName();
  const { formatDate } = useFormatters();
  const { starBalance, savingsGoalRewardId } = state.household;
  const rewards = listRewards(state);

  function createRewardItem(reward: Reward): RewardItem {
    const missingCount = reward.cost - starBalance;
    const text =
      missingCount > 0 ? `${formatCount(missingCount, 'star')} to go` : 'Enough stars now';
    const isGoal = reward.id === savingsGoalRewardId;
    return { reward, progressText: isGoal ? `${childName}'s goal · ${text}` : text };
  }

  function createDecisionItem(redemption: DecidedRedemption): DecisionItem {
    const verb = redemption.state === 'approved' ? 'Approved' : 'Declined';
    const deciderName = findDeciderName(state, redemption);
    const decision = deciderName === undefined ? verb : `${verb} by ${deciderName}`;
    const date = getHouseholdDate(state, redemption.decidedAt);
    return { redemption, summary: `${decision} · ${formatDate(date)}` };
  }

  return {
    starBalance,
    items: rewards.map(createRewardItem),
    ideas: listRewardIdeas(rewards),
    isFull: rewards.length >= MAX_REWARD_COUNT,
    hasPendingRedemptions: listPendingRedemptions(state).length > 0,
    decisions: listDecidedRedemptions(state).slice(0, MAX_DECISION_COUNT).map(createDecisionItem),
  };
}
