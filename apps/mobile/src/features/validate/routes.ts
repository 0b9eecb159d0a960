import type { ScreenMap } from '../../navigation/types';
import type { InstanceKey } from '../today/use-task-instance';
import { ValidateScreen } from './ValidateScreen';

export type ValidateParamList = {
  Validate: InstanceKey;
};

export const validateScreens: ScreenMap<ValidateParamList> = {
  Validate: ValidateScreen,
};
