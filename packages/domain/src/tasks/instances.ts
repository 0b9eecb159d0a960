import { sortByKey } from '../common/arrays';
import { addDays, listDates } from '../common/dates';
import { findRow } from '../household/selectors';
import type { HouseholdState } from '../household/state';
import { listTasksDueOn } from './schedule';
import type { Task, TaskInstance } from './schemas';

const LOOKAHEAD_DAY_COUNT = 31;

function getInstanceId(taskId: string, date: string): string {
  return `${taskId}:${date}`;
}

/** Builds a `todo` instance from the task's current fields, keeping a stored "Not yet" answer. */
function deriveTodoInstance(task: Task, date: string, stored?: TaskInstance): TaskInstance {
  return {
    id: getInstanceId(task.id, date),
    taskId: task.id,
    date,
    title: task.title,
    icon: task.icon,
    stars: task.stars,
    dueTime: task.dueTime,
    state: 'todo',
    completedAt: null,
    validatedBy: null,
    validatedAt: null,
    returnReason: stored?.returnReason ?? null,
    returnedByUserId: stored?.returnedByUserId ?? null,
  };
}

/**
 * Returns the instance of `taskId` on `date`, whether or not the task is still scheduled then, so
 * that offline work counts after an edit or deletion. Returns undefined for an unknown task.
 */
export function findInstance(
  state: HouseholdState,
  taskId: string,
  date: string,
): TaskInstance | undefined {
  const stored = findRow(state, 'taskInstances', getInstanceId(taskId, date));
  if (stored !== undefined && stored.state !== 'todo') {
    return stored;
  }
  const task = findRow(state, 'tasks', taskId);
  return task && deriveTodoInstance(task, date, stored);
}

/** Lists the instances of `date` by due time: the stored ones and, on an open day, the `todo` ones. */
export function listInstancesOn(state: HouseholdState, date: string): TaskInstance[] {
  const storedInstances = state.taskInstances.filter((instance) => instance.date === date);
  const instances = storedInstances.filter((instance) => instance.state !== 'todo');

  const { closedThroughDate } = state.household;
  if (closedThroughDate === null || date > closedThroughDate) {
    for (const task of listTasksDueOn(state, date)) {
      const stored = storedInstances.find((instance) => instance.taskId === task.id);
      if (stored === undefined || stored.state === 'todo') {
        instances.push(deriveTodoInstance(task, date, stored));
      }
    }
  }
  return sortInstances(instances);
}

/** Lists the instances of every date that await a parent's check, oldest first. */
export function listAwaitingInstances(state: HouseholdState): TaskInstance[] {
  return sortInstances(state.taskInstances.filter((instance) => instance.state === 'awaiting'));
}

/** Returns the first instance in the `LOOKAHEAD_DAY_COUNT` days after `date`. */
export function findNextInstanceAfter(
  state: HouseholdState,
  date: string,
): TaskInstance | undefined {
  for (const laterDate of listDates(addDays(date, 1), addDays(date, LOOKAHEAD_DAY_COUNT))) {
    const [firstInstance] = listInstancesOn(state, laterDate);
    if (firstInstance !== undefined) {
      return firstInstance;
    }
  }
  return undefined;
}

function sortInstances(instances: TaskInstance[]): TaskInstance[] {
  return sortByKey(
    instances,
    ({ date, dueTime, title, id }) => `${date} ${dueTime} ${title} ${id}`,
  );
}
