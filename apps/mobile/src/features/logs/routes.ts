import type { ScreenMap } from '../../navigation/types';
import { CustomTagsScreen } from './CustomTagsScreen';
import { LogsScreen } from './LogsScreen';
import { NewCustomTagScreen } from './NewCustomTagScreen';

export type LogsParamList = {
  Logs: undefined;
  CustomTags: undefined;
  NewCustomTag: undefined;
};

export const logsScreens: ScreenMap<LogsParamList> = {
  Logs: LogsScreen,
  CustomTags: CustomTagsScreen,
  NewCustomTag: NewCustomTagScreen,
};
