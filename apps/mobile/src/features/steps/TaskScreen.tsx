import type { ReactElement } from 'react';
import type { ScreenProps } from '../../navigation/types';
import { useTaskInstance } from '../today/use-task-instance';
import { TaskOverview } from './TaskOverview';
import { UnplannedTask } from './UnplannedTask';

export function TaskScreen({ route }: ScreenProps<'Task'>): ReactElement {
  const instance = useTaskInstance(route.params);
  return instance ? <TaskOverview instance={instance} /> : <UnplannedTask />;
}
