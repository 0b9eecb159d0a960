import type { ScreenMap } from '../../navigation/types';

export type FeelingsParamList = Record<never, never>;

export const feelingsScreens: ScreenMap<FeelingsParamList> = {};
