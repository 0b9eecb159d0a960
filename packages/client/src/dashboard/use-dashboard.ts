import { listPendingRedemptions } from '@daily-routine/domain/rewards/selectors';
import { listAwaitingInstances, listInstancesOn } from '@daily-routine/domain/tasks/instances';
import type { TaskInstance } from '@daily-routine/domain/tasks/schemas';
import { useHouseholdState, useToday } from '../household/hooks';

interface Dashboard {
  starBalance: number;
  /** Today's instances. */
  taskCount: number;
  doneCount: number;
  /** Of every date, oldest first. */
  awaitingInstances: TaskInstance[];
  /** True if no task and no redemption waits for a parent. */
  isNothingWaiting: boolean;
}

export function useDashboard(): Dashboard {
  const state = useHouseholdState();
  const todayInstances = listInstancesOn(state, useToday());
  const awaitingInstances = listAwaitingInstances(state);
  const hasPendingRedemption = listPendingRedemptions(state).length > 0;

  return {
    starBalance: state.household.starBalance,
    taskCount: todayInstances.length,
    doneCount: todayInstances.filter((instance) => instance.state === 'done').length,
    awaitingInstances,
    isNothingWaiting: awaitingInstances.length === 0 && !hasPendingRedemption,
  };
}
