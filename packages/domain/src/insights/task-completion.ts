import { groupByKey, sortByKey } from '../common/arrays';
import type { TaskInstance } from '../tasks/schemas';
import { filterByRange, splitIntoHalves, type DateRange } from './date-range';
import type { Completion, TaskCompletion } from './schemas';

const MIN_INSTANCES_PER_HALF = 4;
const MIN_RATE_CHANGE = 0.15;
/** In a short range a single instance exceeds `MIN_RATE_CHANGE`, and one day is not a trend. */
const MIN_INSTANCE_CHANGE = 1.5;

/** The fields of an instance that the insights read. */
export type CountedInstance = Pick<
  TaskInstance,
  'taskId' | 'date' | 'title' | 'icon' | 'dueTime' | 'state'
>;

export type Trend = 'up' | 'down' | 'steady' | 'insufficient_data';

function countCompletion(instances: readonly CountedInstance[]): Completion {
  return {
    doneCount: instances.filter((instance) => instance.state === 'done').length,
    totalCount: instances.length,
  };
}

/** Lists each task by due time, under the title and picture of its latest instance in `range`. */
export function listTaskCompletions(
  instances: readonly CountedInstance[],
  range: DateRange,
): TaskCompletion[] {
  const closedInstances = sortByKey(
    filterByRange(instances, range).filter(({ state }) => state === 'done' || state === 'missed'),
    (instance) => instance.date,
  );
  const instancesByTaskId = groupByKey(closedInstances, (instance) => instance.taskId);
  const latestInstances = sortByKey(
    [...instancesByTaskId.values()].flatMap((taskInstances) => taskInstances.slice(-1)),
    ({ dueTime, title, taskId }) => `${dueTime} ${title} ${taskId}`,
  );
  const [firstHalf, secondHalf] = splitIntoHalves(range);

  return latestInstances.map(({ taskId, title, icon }) => {
    const taskInstances = instancesByTaskId.get(taskId) ?? [];
    return {
      taskId,
      title,
      icon,
      overall: countCompletion(taskInstances),
      firstHalf: countCompletion(filterByRange(taskInstances, firstHalf)),
      secondHalf: countCompletion(filterByRange(taskInstances, secondHalf)),
    };
  });
}

/** Returns a number from 0 to 1. `totalCount` must be positive. */
export function getCompletionRate({ doneCount, totalCount }: Completion): number {
  return doneCount / totalCount;
}

/** Compares the completion rate of the second half of the range with that of the first. */
export function getTrend({
  firstHalf,
  secondHalf,
}: Pick<TaskCompletion, 'firstHalf' | 'secondHalf'>): Trend {
  const instanceCount = Math.min(firstHalf.totalCount, secondHalf.totalCount);
  if (instanceCount < MIN_INSTANCES_PER_HALF) {
    return 'insufficient_data';
  }
  const rateChange = getCompletionRate(secondHalf) - getCompletionRate(firstHalf);
  if (Math.abs(rateChange) < Math.max(MIN_RATE_CHANGE, MIN_INSTANCE_CHANGE / instanceCount)) {
    return 'steady';
  }
  return rateChange > 0 ? 'up' : 'down';
}
