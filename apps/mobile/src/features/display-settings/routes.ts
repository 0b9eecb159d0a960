import type { ScreenMap } from '../../navigation/types';
import { ChildSettingsScreen } from './ChildSettingsScreen';
import { DisplaySettingsScreen } from './DisplaySettingsScreen';

export type DisplaySettingsParamList = {
  ChildSettings: undefined;
  DisplaySettings: undefined;
};

export const displaySettingsScreens: ScreenMap<DisplaySettingsParamList> = {
  ChildSettings: ChildSettingsScreen,
  DisplaySettings: DisplaySettingsScreen,
};
