import type { RewardDraft } from '@daily-routine/client/rewards/use-reward-form';
import type { ScreenMap } from '../../navigation/types';
import { RewardEditorScreen } from './RewardEditorScreen';
import { RewardsScreen } from './RewardsScreen';
import { StarHistoryScreen } from './StarHistoryScreen';

export type RewardsParamList = {
  Rewards: undefined;
  RewardEditor: { draft: RewardDraft } | undefined;
  StarHistory: undefined;
};

export const rewardsScreens: ScreenMap<RewardsParamList> = {
  Rewards: RewardsScreen,
  RewardEditor: RewardEditorScreen,
  StarHistory: StarHistoryScreen,
};
