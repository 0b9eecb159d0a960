import type { ScreenMap } from '../../navigation/types';
import { TomorrowScreen } from './TomorrowScreen';

export type TodayParamList = {
  Tomorrow: undefined;
};

export const todayScreens: ScreenMap<TodayParamList> = {
  Tomorrow: TomorrowScreen,
};
