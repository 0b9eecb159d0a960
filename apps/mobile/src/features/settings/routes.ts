import type { Member } from '@daily-routine/domain/household/schemas';
import type { ScreenMap } from '../../navigation/types';
import { ChildCodeScreen } from './ChildCodeScreen';
import { ChildPhoneEditorScreen } from './ChildPhoneEditorScreen';
import { NameEditorScreen } from './NameEditorScreen';
import { RegionEditorScreen } from './RegionEditorScreen';
import { SettingsScreen } from './SettingsScreen';

export type SettingsParamList = {
  Settings: undefined;
  NameEditor: { member: Member };
  ChildPhoneEditor: undefined;
  RegionEditor: undefined;
  ChildCode: undefined;
};

export const settingsScreens: ScreenMap<SettingsParamList> = {
  Settings: SettingsScreen,
  NameEditor: NameEditorScreen,
  ChildPhoneEditor: ChildPhoneEditorScreen,
  RegionEditor: RegionEditorScreen,
  ChildCode: ChildCodeScreen,
};
