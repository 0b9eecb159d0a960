import type { Reward, RewardFields } from '@daily-routine/domain/rewards/schemas';

/** A household with this many rewards needs no more help to start. */
const REWARD_COUNT_THRESHOLD = 4;

const rewardIdeas: RewardFields[] = [
  { title: 'Game time', icon: 'video-game', cost: 8 },
  { title: 'Pick a film', icon: 'popcorn', cost: 12 },
  { title: 'Choose dinner', icon: 'pizza', cost: 20 },
  { title: 'Bake together', icon: 'cookie', cost: 25 },
  { title: 'Pocket money', icon: 'coin', cost: 40 },
  { title: 'A day out', icon: 'ferris-wheel', cost: 80 },
];

/** Lists the ideas that are not among `rewards` yet. */
export function listRewardIdeas(rewards: Reward[]): RewardFields[] {
  if (rewards.length >= REWARD_COUNT_THRESHOLD) {
    return [];
  }
  return rewardIdeas.filter((idea) => !rewards.some(({ title }) => title === idea.title));
}
