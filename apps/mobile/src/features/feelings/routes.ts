import type { ScreenMap } from '../../navigation/types';
import { EditFeelingScreen } from './EditFeelingScreen';

export type FeelingsParamList = {
  EditFeeling: { entryId: string };
};

export const feelingsScreens: ScreenMap<FeelingsParamList> = {
  EditFeeling: EditFeelingScreen,
};
