import type { ScreenMap } from '../../navigation/types';
import type { InstanceKey } from '../today/use-task-instance';
import { StepsScreen } from './StepsScreen';
import { TaskScreen } from './TaskScreen';

export type StepsParamList = {
  Task: InstanceKey;
  Steps: InstanceKey;
};

export const stepsScreens: ScreenMap<StepsParamList> = {
  Task: TaskScreen,
  Steps: StepsScreen,
};
