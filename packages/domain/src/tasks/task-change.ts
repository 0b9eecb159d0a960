import { addDays } from '../common/dates';
import { findRow, getHouseholdDate } from '../household/selectors';
import type { HouseholdState } from '../household/state';
import { isTaskDueOn } from './schedule';
import type { Task, TaskInstance } from './schemas';

export type TaskChange = { kind: 'new' } | { kind: 'time_changed'; previousDueTime: string };

/**
 * Returns what to announce about a `todo` instance. A change is announced on the day that it is
 * made and on the task's first occurrence after that day.
 */
export function getTaskChange(state: HouseholdState, instance: TaskInstance): TaskChange | null {
  const task = findRow(state, 'tasks', instance.taskId);
  if (task === undefined || instance.state !== 'todo') {
    return null;
  }
  if (!hasOccurredSince(state, task, task.createdAt, instance.date)) {
    return { kind: 'new' };
  }
  const { previousDueTime, timeChangedAt } = task;
  if (
    previousDueTime !== null &&
    timeChangedAt !== null &&
    !hasOccurredSince(state, task, timeChangedAt, instance.date)
  ) {
    return { kind: 'time_changed', previousDueTime };
  }
  return null;
}

/** True if `task` was due after the date of `changedAt` and before `instanceDate`. */
function hasOccurredSince(
  state: HouseholdState,
  task: Task,
  changedAt: string,
  instanceDate: string,
): boolean {
  const changeDate = getHouseholdDate(state, changedAt);
  for (let date = addDays(instanceDate, -1); date > changeDate; date = addDays(date, -1)) {
    if (isTaskDueOn(state, task, date)) {
      return true;
    }
  }
  return false;
}
