import { addDays, isValidTimeZone } from '@daily-routine/domain/common/dates';
import { applyChanges, updateHousehold } from '@daily-routine/domain/household/changes';
import { getHouseholdDate } from '@daily-routine/domain/household/selectors';
import { HISTORY_DAY_COUNT, type HouseholdState } from '@daily-routine/domain/household/state';
import type { MutatorResult } from '@daily-routine/domain/sync/mutator';
import { closePastDays } from '@daily-routine/domain/tasks/day-close';
import type { VisibleState } from './replica';

/** Returns the server's `state` as it stands at `now`, with the days before that closed. */
export function computeVisibleState(state: HouseholdState, now: string): VisibleState {
  return closeDaysBefore(replaceUnknownTimeZone(state), now);
}

/** A mutation that is rejected on replay has no effect; the server decides what happens to it. */
export function applyResult(
  visible: VisibleState,
  result: MutatorResult,
  now: string,
): VisibleState {
  if (result.status === 'rejected') {
    return visible;
  }
  const state = applyChanges(visible.state, result.changes);
  const isSameZone = state.household.timeZone === visible.state.household.timeZone;
  return isSameZone ? { state, today: visible.today } : closeDaysBefore(state, now);
}

/** An old phone can lack a zone that a parent's browser offers, such as Europe/Kyiv. */
function replaceUnknownTimeZone(state: HouseholdState): HouseholdState {
  if (isValidTimeZone(state.household.timeZone)) {
    return state;
  }
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  return applyChanges(state, [updateHousehold({ timeZone })]);
}

/** On a clock that is years fast, closing every day since the snapshot would freeze the app. */
function skipOldDays(state: HouseholdState, today: string): HouseholdState {
  const lastOldDate = addDays(today, -HISTORY_DAY_COUNT - 1);
  const { closedThroughDate } = state.household;
  return closedThroughDate !== null && closedThroughDate < lastOldDate
    ? applyChanges(state, [updateHousehold({ closedThroughDate: lastOldDate })])
    : state;
}

function closeDaysBefore(state: HouseholdState, now: string): VisibleState {
  const today = getHouseholdDate(state, now);
  const recentState = skipOldDays(state, today);
  return { state: applyChanges(recentState, closePastDays(recentState, today)), today };
}
