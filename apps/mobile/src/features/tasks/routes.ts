import type { ScreenMap } from '../../navigation/types';
import { TaskEditorScreen } from './TaskEditorScreen';

export type TasksParamList = {
  TaskEditor: { taskId?: string } | undefined;
};

export const tasksScreens: ScreenMap<TasksParamList> = {
  TaskEditor: TaskEditorScreen,
};
