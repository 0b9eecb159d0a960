import { sortByKey } from '../common/arrays';
import type { HouseholdState } from '../household/state';
import type { LogEntry } from './schemas';

/** Returns the key that orders entries. It is also the cursor of the page that follows `entry`. */
export function getEntrySortKey({ date, createdAt, id }: LogEntry): string {
  return `${date}_${createdAt}_${id}`;
}

export function sortNewestFirst(entries: readonly LogEntry[]): LogEntry[] {
  return sortByKey(entries, getEntrySortKey, 'descending');
}

/** Lists the entries of `date`, the newest first. */
export function listEntriesOn(state: HouseholdState, date: string): LogEntry[] {
  return sortNewestFirst(state.logEntries.filter((entry) => entry.date === date));
}
