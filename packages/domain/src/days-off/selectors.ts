import { sortByKey } from '../common/arrays';
import type { HouseholdState } from '../household/state';
import type { DayOff } from './schemas';

function includesDate({ startDate, endDate }: DayOff, date: string): boolean {
  return startDate <= date && date <= endDate;
}

export function isCoveredByDayOff(dayOff: DayOff, taskId: string, date: string): boolean {
  return includesDate(dayOff, date) && (dayOff.taskIds === null || dayOff.taskIds.includes(taskId));
}

export function isTaskOffOn(state: HouseholdState, taskId: string, date: string): boolean {
  return state.daysOff.some((dayOff) => isCoveredByDayOff(dayOff, taskId, date));
}

export function listDaysOffOn(state: HouseholdState, date: string): DayOff[] {
  return state.daysOff.filter((dayOff) => includesDate(dayOff, date));
}

/** Lists the ranges that have not ended by `today`, earliest first. */
export function listUpcomingDaysOff(state: HouseholdState, today: string): DayOff[] {
  return sortByKey(
    state.daysOff.filter(({ endDate }) => endDate >= today),
    ({ startDate, id }) => `${startDate} ${id}`,
  );
}
