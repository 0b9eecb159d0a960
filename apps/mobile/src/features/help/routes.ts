import type { ScreenMap } from '../../navigation/types';
import { GetMeHomeScreen } from './GetMeHomeScreen';
import { HelpCardScreen } from './HelpCardScreen';
import { LocationPermissionScreen } from './LocationPermissionScreen';
import { SendMessageScreen } from './SendMessageScreen';

export type HelpParamList = {
  GetMeHome: { isPractice?: boolean } | undefined;
  HelpCard: undefined;
  SendMessage: undefined;
  LocationPermission: undefined;
};

export const helpScreens: ScreenMap<HelpParamList> = {
  GetMeHome: GetMeHomeScreen,
  HelpCard: HelpCardScreen,
  SendMessage: SendMessageScreen,
  LocationPermission: LocationPermissionScreen,
};
