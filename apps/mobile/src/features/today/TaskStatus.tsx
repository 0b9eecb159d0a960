import type { TaskInstance } from '@daily-routine/domain/tasks/schemas';
import type { ComponentProps, ReactElement } from 'react';
import { IconLabel } from '../../components/IconLabel';
import type { TaskTiming } from './current-task';

/** An instance's state, or its timing if it is the current task. */
export type TaskStatusName = TaskInstance['state'] | TaskTiming;

export const taskStatuses: Record<TaskStatusName, ComponentProps<typeof IconLabel>> = {
  todo: { label: 'To do', icon: 'circle' },
  earlier: {
    label: 'Still to do',
    icon: 'arrow-circle-right',
    iconWeight: 'fill',
    color: 'primary',
  },
  now: { label: 'Now', icon: 'arrow-circle-right', iconWeight: 'fill', color: 'primary' },
  next: { label: 'Next', icon: 'arrow-circle-right', iconWeight: 'fill', color: 'primary' },
  awaiting: { label: 'Waiting for check', icon: 'hourglass-medium', color: 'onStarContainer' },
  done: { label: 'Done', icon: 'check-circle', iconWeight: 'fill', color: 'primary' },
  missed: { label: 'Missed', icon: 'minus-circle' },
};

export function TaskStatus({ status }: { status: TaskStatusName }): ReactElement {
  return <IconLabel {...taskStatuses[status]} />;
}
