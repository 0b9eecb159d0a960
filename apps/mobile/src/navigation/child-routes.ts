import { calmPlanChildScreens, type CalmPlanChildParamList } from '../features/calm-plan/routes';
import {
  displaySettingsScreens,
  type DisplaySettingsParamList,
} from '../features/display-settings/routes';
import { feelingsScreens, type FeelingsParamList } from '../features/feelings/routes';
import { helpScreens, type HelpParamList } from '../features/help/routes';
import { onboardingScreens, type OnboardingParamList } from '../features/onboarding/routes';
import { parentModeScreens, type ParentModeParamList } from '../features/parent-mode/routes';
import { starsScreens, type StarsParamList } from '../features/stars/routes';
import { stepsScreens, type StepsParamList } from '../features/steps/routes';
import { todayScreens, type TodayParamList } from '../features/today/routes';
import { validateScreens, type ValidateParamList } from '../features/validate/routes';
import type { ScreenMap } from './types';

export type ChildParamList = CalmPlanChildParamList &
  DisplaySettingsParamList &
  FeelingsParamList &
  HelpParamList &
  OnboardingParamList &
  ParentModeParamList &
  StarsParamList &
  StepsParamList &
  TodayParamList &
  ValidateParamList;

export const childScreens: ScreenMap<ChildParamList> = {
  ...calmPlanChildScreens,
  ...displaySettingsScreens,
  ...feelingsScreens,
  ...helpScreens,
  ...onboardingScreens,
  ...parentModeScreens,
  ...starsScreens,
  ...stepsScreens,
  ...todayScreens,
  ...validateScreens,
};
