import type { ScreenMap } from '../../navigation/types';
import { ParentUnlockScreen } from './ParentUnlockScreen';

export type ParentModeParamList = {
  ParentUnlock: undefined;
};

export const parentModeScreens: ScreenMap<ParentModeParamList> = {
  ParentUnlock: ParentUnlockScreen,
};
