import type { ScreenMap } from '../../navigation/types';
import { CustomTagsScreen } from './CustomTagsScreen';
import { LogsScreen } from './LogsScreen';

export type LogsParamList = {
  Logs: undefined;
  CustomTags: undefined;
};

export const logsScreens: ScreenMap<LogsParamList> = {
  Logs: LogsScreen,
  CustomTags: CustomTagsScreen,
};
