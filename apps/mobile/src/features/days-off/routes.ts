import type { ScreenMap } from '../../navigation/types';
import { DaysOffScreen } from './DaysOffScreen';

export type DaysOffParamList = {
  DaysOff: undefined;
};

export const daysOffScreens: ScreenMap<DaysOffParamList> = {
  DaysOff: DaysOffScreen,
};
