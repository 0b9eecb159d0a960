import type { ScreenMap } from '../../navigation/types';
import { BreathingScreen } from './BreathingScreen';
import { CalmPlanEditorScreen } from './CalmPlanEditorScreen';
import { CalmPlanScreen } from './CalmPlanScreen';
import { CalmStrategyEditorScreen } from './CalmStrategyEditorScreen';

export type CalmPlanChildParamList = {
  CalmPlan: undefined;
  Breathing: undefined;
};

export const calmPlanChildScreens: ScreenMap<CalmPlanChildParamList> = {
  CalmPlan: CalmPlanScreen,
  Breathing: BreathingScreen,
};

export type CalmPlanParentParamList = {
  CalmPlanEditor: undefined;
  /** Without `strategyId`, the screen creates a strategy. */
  CalmStrategyEditor: { strategyId?: string };
};

export const calmPlanParentScreens: ScreenMap<CalmPlanParentParamList> = {
  CalmPlanEditor: CalmPlanEditorScreen,
  CalmStrategyEditor: CalmStrategyEditorScreen,
};
