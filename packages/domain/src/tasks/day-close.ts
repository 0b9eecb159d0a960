import { addDays, listDates } from '../common/dates';
import { deleteRow, putRow, updateHousehold, type Change } from '../household/changes';
import type { HouseholdState } from '../household/state';
import { listInstancesOn } from './instances';

/** An `awaiting` instance stays open for this many days after its own date. */
const AWAITING_DAY_COUNT = 7;

/**
 * Marks as missed every `todo` instance before `today`, and every `awaiting` instance that has
 * expired. Catches up on all days since the last close, and returns no changes if repeated.
 */
export function closePastDays(state: HouseholdState, today: string): Change[] {
  const yesterday = addDays(today, -1);
  const { closedThroughDate } = state.household;
  if (closedThroughDate !== null && closedThroughDate >= yesterday) {
    return [];
  }

  const unfinishedInstances = listDates(addDays(closedThroughDate ?? yesterday, 1), yesterday)
    .flatMap((date) => listInstancesOn(state, date))
    .filter((instance) => instance.state === 'todo');
  const oldestAwaitingDate = addDays(today, -AWAITING_DAY_COUNT);
  const expiredInstances = state.taskInstances.filter(
    (instance) => instance.state === 'awaiting' && instance.date < oldestAwaitingDate,
  );
  // A stored `todo` row whose task was paused or deleted later that day is not missed.
  const storedTodoInstances = state.taskInstances.filter(
    (instance) => instance.state === 'todo' && instance.date < today,
  );

  return [
    ...storedTodoInstances.map((instance) => deleteRow('taskInstances', instance.id)),
    ...[...unfinishedInstances, ...expiredInstances].map((instance) =>
      putRow('taskInstances', { ...instance, state: 'missed' }),
    ),
    updateHousehold({ closedThroughDate: yesterday }),
  ];
}

/** Reverts the close of `today` and later days, after a zone change has moved the date back. */
export function reopenDays(state: HouseholdState, today: string): Change[] {
  const { closedThroughDate } = state.household;
  if (closedThroughDate === null || closedThroughDate < today) {
    return [];
  }
  return [
    ...state.taskInstances
      .filter((instance) => instance.state === 'missed' && instance.date >= today)
      .map((instance) => putRow('taskInstances', { ...instance, state: 'todo' })),
    updateHousehold({ closedThroughDate: addDays(today, -1) }),
  ];
}
