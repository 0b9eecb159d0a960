import type { ScreenMap } from '../../navigation/types';
import { TaskScreen } from './TaskScreen';

export type StepsParamList = {
  Task: { taskId: string; date: string };
};

export const stepsScreens: ScreenMap<StepsParamList> = {
  Task: TaskScreen,
};
