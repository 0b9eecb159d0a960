import type { ScreenMap } from '../../navigation/types';

export type DashboardParamList = Record<never, never>;

export const dashboardScreens: ScreenMap<DashboardParamList> = {};
