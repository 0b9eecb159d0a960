import type { ScreenMap } from '../../navigation/types';
import { CalmPlanEditorScreen } from './CalmPlanEditorScreen';
import { CalmPlanScreen } from './CalmPlanScreen';

export type CalmPlanChildParamList = {
  CalmPlan: undefined;
};

export const calmPlanChildScreens: ScreenMap<CalmPlanChildParamList> = {
  CalmPlan: CalmPlanScreen,
};

export type CalmPlanParentParamList = {
  CalmPlanEditor: undefined;
};

export const calmPlanParentScreens: ScreenMap<CalmPlanParentParamList> = {
  CalmPlanEditor: CalmPlanEditorScreen,
};
