import type { HouseholdState } from '@daily-routine/domain/household/state';
import { listTasks } from '@daily-routine/domain/tasks/schedule';
import type { Task } from '@daily-routine/domain/tasks/schemas';
import { dayPartLabels, getDayPart } from './day-part';

const groupLabels = ['Morning', 'Afternoon', 'Evening', 'Paused', 'Past one-off tasks'] as const;

interface TaskGroup {
  label: (typeof groupLabels)[number];
  tasks: Task[];
}

function getGroupLabel(task: Task, today: string): TaskGroup['label'] {
  if (task.repeat === 'none' && task.startDate < today) {
    return 'Past one-off tasks';
  }
  if (task.paused) {
    return 'Paused';
  }
  return dayPartLabels[getDayPart(task)];
}

/** Groups the tasks for the parent's list, and omits empty groups. */
export function listTaskGroups(state: HouseholdState, today: string): TaskGroup[] {
  const tasks = listTasks(state);
  return groupLabels
    .map((label) => ({
      label,
      tasks: tasks.filter((task) => getGroupLabel(task, today) === label),
    }))
    .filter((group) => group.tasks.length > 0);
}
