import type { ScreenMap } from '../../navigation/types';
import { ValidateScreen } from './ValidateScreen';

export type ValidateParamList = {
  Validate: { taskId: string; date: string };
};

export const validateScreens: ScreenMap<ValidateParamList> = {
  Validate: ValidateScreen,
};
