import { addDays, listDates } from '../common/dates';
import { findRow, getHouseholdDate } from '../household/selectors';
import type { HouseholdState } from '../household/state';
import { isTaskScheduledOn } from './schedule';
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
  if (!hasOccurrenceBetween(task, getHouseholdDate(state, task.createdAt), instance.date)) {
    return { kind: 'new' };
  }
  const { previousDueTime, timeChangedAt } = task;
  if (
    previousDueTime !== null &&
    timeChangedAt !== null &&
    !hasOccurrenceBetween(task, getHouseholdDate(state, timeChangedAt), instance.date)
  ) {
    return { kind: 'time_changed', previousDueTime };
  }
  return null;
}

/** Both bounds are exclusive. No repeat is longer than a week, so one week is enough to check. */
function hasOccurrenceBetween(task: Task, startDate: string, endDate: string): boolean {
  return listDates(addDays(endDate, -7), addDays(endDate, -1)).some(
    (date) => date > startDate && isTaskScheduledOn(task, date),
  );
}
