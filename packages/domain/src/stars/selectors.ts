import { sortByKey } from '../common/arrays';
import { addDays, listDates } from '../common/dates';
import type { HouseholdState } from '../household/state';
import { listInstancesOn } from '../tasks/instances';
import type { LedgerEntry } from './schemas';

/** Counts the stars paid for tasks on `date`. A refund is not earned. */
export function countStarsEarnedOn(state: HouseholdState, date: string): number {
  return state.ledgerEntries
    .filter((entry) => entry.reason === 'task' && entry.date === date)
    .reduce((sum, { delta }) => sum + delta, 0);
}

/** Counts the stars of every task in the 7 days from `startDate`. */
export function countWeeklyStars(state: HouseholdState, startDate: string): number {
  return listDates(startDate, addDays(startDate, 6))
    .flatMap((date) => listInstancesOn(state, date))
    .reduce((sum, { stars }) => sum + stars, 0);
}

/** Returns the entry's position in the ledger, which is also the cursor of the page after it. */
export function getLedgerSortKey({ date, createdAt, id }: LedgerEntry): string {
  return `${date}_${createdAt}_${id}`;
}

/** Lists each entry of `sources` once, newest first. */
export function mergeLedgerEntries(sources: LedgerEntry[][]): LedgerEntry[] {
  const entriesById = new Map(sources.flat().map((entry) => [entry.id, entry]));
  return sortByKey([...entriesById.values()], getLedgerSortKey, 'descending');
}
