import type { ScreenMap } from '../../navigation/types';

export type StarsParamList = Record<never, never>;

export const starsScreens: ScreenMap<StarsParamList> = {};
