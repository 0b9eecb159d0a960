import { useHouseholdState } from '@daily-routine/client/household/hooks';
import { listInstancesOn } from '@daily-routine/domain/tasks/instances';
import type { TaskInstance } from '@daily-routine/domain/tasks/schemas';

export type InstanceKey = Pick<TaskInstance, 'taskId' | 'date'>;

/** Returns undefined if the task is not planned on `date`, such as after a parent pauses it. */
export function useTaskInstance({ taskId, date }: InstanceKey): TaskInstance | undefined {
  return listInstancesOn(useHouseholdState(), date).find((instance) => instance.taskId === taskId);
}
