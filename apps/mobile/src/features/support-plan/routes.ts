import type { ScreenMap } from '../../navigation/types';
import { HelpCardEditorScreen } from './HelpCardEditorScreen';
import { SupportPlanScreen } from './SupportPlanScreen';

export type SupportPlanParamList = {
  SupportPlan: undefined;
  HelpCardEditor: undefined;
};

export const supportPlanScreens: ScreenMap<SupportPlanParamList> = {
  SupportPlan: SupportPlanScreen,
  HelpCardEditor: HelpCardEditorScreen,
};
