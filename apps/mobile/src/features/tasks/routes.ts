import type { TaskSource } from '@daily-routine/client/tasks/task-source';
import type { ScreenMap } from '../../navigation/types';
import { TaskEditorScreen } from './TaskEditorScreen';
import { TemplatesScreen } from './TemplatesScreen';

export type TasksParamList = {
  TaskEditor: TaskSource;
  TaskTemplates: undefined;
};

export const tasksScreens: ScreenMap<TasksParamList> = {
  TaskEditor: TaskEditorScreen,
  TaskTemplates: TemplatesScreen,
};
