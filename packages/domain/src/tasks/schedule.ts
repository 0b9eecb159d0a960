import { sortByKey } from '../common/arrays';
import { getWeekday } from '../common/dates';
import { isTaskOffOn } from '../days-off/selectors';
import type { HouseholdState } from '../household/state';
import type { Task } from './schemas';

type TaskSchedule = Pick<Task, 'repeat' | 'weekdays' | 'startDate'> &
  Partial<Pick<Task, 'paused' | 'deletedAt'>>;

/** Returns true if `task` is active and its repeat setting matches `date`. Ignores days off. */
export function isTaskScheduledOn(task: TaskSchedule, date: string): boolean {
  if (task.paused || task.deletedAt || date < task.startDate) {
    return false;
  }
  switch (task.repeat) {
    case 'none':
      return date === task.startDate;
    case 'daily':
      return true;
    case 'weekly':
      return task.weekdays.includes(getWeekday(date));
  }
}

/** True if `task` is scheduled on `date` and not suspended by a day off. */
export function isTaskDueOn(state: HouseholdState, task: Task, date: string): boolean {
  return isTaskScheduledOn(task, date) && !isTaskOffOn(state, task.id, date);
}

export function listTasksDueOn(state: HouseholdState, date: string): Task[] {
  return state.tasks.filter((task) => isTaskDueOn(state, task, date));
}

/** Lists the tasks that are not deleted, paused ones included, by due time. */
export function listTasks(state: HouseholdState): Task[] {
  return sortByKey(
    state.tasks.filter((task) => task.deletedAt === null),
    (task) => `${task.dueTime} ${task.title} ${task.id}`,
  );
}
