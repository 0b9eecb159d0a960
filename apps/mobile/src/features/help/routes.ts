import type { ScreenMap } from '../../navigation/types';
import { AlertReplyScreen } from './AlertReplyScreen';
import { GetMeHomeScreen } from './get-me-home/GetMeHomeScreen';
import { PracticeScreen } from './get-me-home/PracticeScreen';
import { HelpCardScreen } from './HelpCardScreen';
import { LocationPermissionScreen } from './location/LocationPermissionScreen';
import { MessageStatusScreen } from './MessageStatusScreen';
import { SendMessageScreen } from './SendMessageScreen';

/** Opening one of these screens never sends an alert; only a tap on a button does. */
export type HelpParamList = {
  GetMeHome: undefined;
  Practice: undefined;
  HelpCard: undefined;
  SendMessage: undefined;
  MessageStatus: undefined;
  AlertReply: { alertId: string };
  LocationPermission: undefined;
};

export const helpScreens: ScreenMap<HelpParamList> = {
  GetMeHome: GetMeHomeScreen,
  Practice: PracticeScreen,
  HelpCard: HelpCardScreen,
  SendMessage: SendMessageScreen,
  MessageStatus: MessageStatusScreen,
  AlertReply: AlertReplyScreen,
  LocationPermission: LocationPermissionScreen,
};
