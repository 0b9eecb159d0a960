import { groupByKey } from '@daily-routine/domain/common/arrays';
import { listLogEntriesEndpoint } from '@daily-routine/domain/feelings/endpoints';
import {
  matchesLogFilters,
  serializeLogFilters,
  type LogFilters,
} from '@daily-routine/domain/feelings/log-filters';
import type { LogEntry } from '@daily-routine/domain/feelings/schemas';
import { sortNewestFirst } from '@daily-routine/domain/feelings/selectors';
import { useInfiniteQuery } from '@tanstack/react-query';
import { loadMorePages } from '../api/paging';
import { getHistoryQueryKey } from '../api/query-client';
import { useClient } from '../client-context';
import { useHouseholdState } from '../household/hooks';
import { logMessages } from './parent-messages';

export interface LogDay {
  date: string;
  entries: LogEntry[];
}

export interface LogList {
  /** The newest first. */
  days: LogDay[];
  filterCount: number;
  isLoading: boolean;
  /** Says what is missing from `days` after a failed request. */
  warning: { title: string; message: string } | null;
  hasMore: boolean;
  loadMore(): void;
  retryLoading(): void;
}

/** The two dates count as one filter. */
function countFilters({ startDate, endDate, ...otherParameters }: Record<string, string>): number {
  const hasDates = startDate !== undefined || endDate !== undefined;
  return Object.keys(otherParameters).length + (hasDates ? 1 : 0);
}

/** Pages through all history. Until the server answers, it lists the snapshot's entries. */
export function useLogEntries(filters: LogFilters): LogList {
  const { api } = useClient();
  const { household, logEntries } = useHouseholdState();
  const parameters = serializeLogFilters(filters);
  const query = useInfiniteQuery({
    queryKey: [...getHistoryQueryKey(household.id), 'log-entries', parameters],
    queryFn: ({ pageParam: cursor }) =>
      api.callEndpoint(listLogEntriesEndpoint, {
        params: { householdId: household.id },
        query: { ...parameters, cursor },
      }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
  });

  // After a failed refresh, the cached pages lack the entries that this phone has saved since.
  const pages = query.isRefetchError ? undefined : query.data?.pages;
  const entries =
    pages?.flatMap((page) => page.entries) ??
    sortNewestFirst(logEntries.filter((entry) => matchesLogFilters(entry, filters)));
  const warning = pages === undefined ? logMessages.recentOnlyWarning : logMessages.nextPageWarning;

  return {
    days: [...groupByKey(entries, (entry) => entry.date)].map(([date, dayEntries]) => ({
      date,
      entries: dayEntries,
    })),
    filterCount: countFilters(parameters),
    isLoading: query.isPending || query.isFetchingNextPage,
    warning: query.isError ? warning : null,
    hasMore: query.hasNextPage && !query.isError,
    loadMore: () => void query.fetchNextPage(),
    retryLoading: () => loadMorePages(query),
  };
}
