import { REWARD_LIMIT_MESSAGE } from '@daily-routine/domain/rewards/mutators';
import { MAX_REWARD_COST, type Redemption } from '@daily-routine/domain/rewards/schemas';
import { formatCount } from '../format/text';

export const rewardMessages = {
  empty: {
    title: 'No rewards yet',
    getDescription: (childName: string) =>
      `Add things that ${childName} can swap stars for. A mix of small and big ones works well.`,
  },
  add: 'New reward',
  limitReached: REWARD_LIMIT_MESSAGE,
  saved: 'Reward saved',
  deleted: 'Reward deleted',
  ideasTitle: 'Ideas to start from',
  decisionsTitle: 'Recent decisions',
  form: {
    cost: 'Cost in stars',
    save: 'Save reward',
    getCostHint: (childName: string, weeklyStarCount: number) =>
      weeklyStarCount === 0
        ? `From 1 to ${MAX_REWARD_COST}.`
        : `From 1 to ${MAX_REWARD_COST}. ${childName} can earn ${formatCount(weeklyStarCount, 'star')} in the next 7 days.`,
  },
  deletion: {
    confirm: 'Delete reward',
    getTitle: (title: string) => `Delete “${title}”?`,
    getDescription: (childName: string) =>
      `${childName} will no longer see this reward. Swaps that are already made stay as they are.`,
  },
};

export const redemptionMessages = {
  describePending: ({ cost }: Redemption) => `Reward · swapped for ${formatCount(cost, 'star')}`,
  approved: 'Reward approved',
  declined: 'Declined. The stars are back.',
  decline: {
    submit: 'Decline swap',
    suggestions: [
      'Not today. Ask again tomorrow.',
      'We can do this at the weekend.',
      "Let's choose together.",
    ],
    getTitle: ({ title }: Redemption) => `Decline “${title}”?`,
    getDescription: ({ cost }: Redemption, childName: string) =>
      `${childName} gets ${formatCount(cost, 'star')} back, and sees your reason if you give one.`,
  },
};
