import type { ScreenMap } from '../../navigation/types';
import { RewardsScreen } from './RewardsScreen';

export type RewardsParamList = {
  Rewards: undefined;
};

export const rewardsScreens: ScreenMap<RewardsParamList> = {
  Rewards: RewardsScreen,
};
