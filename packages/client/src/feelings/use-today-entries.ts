import type { LogEntry } from '@daily-routine/domain/feelings/schemas';
import { listEntriesOn } from '@daily-routine/domain/feelings/selectors';
import { useHouseholdState, useToday } from '../household/hooks';

/** Returns today's entries, the newest first. */
export function useTodayEntries(): LogEntry[] {
  return listEntriesOn(useHouseholdState(), useToday());
}
