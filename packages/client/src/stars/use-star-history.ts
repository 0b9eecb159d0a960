import { groupByKey } from '@daily-routine/domain/common/arrays';
import { findRow } from '@daily-routine/domain/household/selectors';
import { listLedgerEntriesEndpoint } from '@daily-routine/domain/stars/endpoints';
import type { LedgerEntry } from '@daily-routine/domain/stars/schemas';
import { mergeLedgerEntries } from '@daily-routine/domain/stars/selectors';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { getPagingStatus, loadMorePages, type PagingStatus } from '../api/paging';
import { getHistoryQueryKey } from '../api/query-client';
import { useClient } from '../client-context';
import { useFormatters } from '../format/use-formatters';
import { useHouseholdClient, useHouseholdState } from '../household/hooks';
import type { ReplicaState } from '../sync/replica';
import { describeLedgerEntry } from './messages';

export interface LedgerDay {
  date: string;
  entries: LedgerEntry[];
}

export interface StarHistory {
  /** The newest first. */
  days: LedgerDay[];
  /** What follows `days`. */
  status: PagingStatus;
  /** Loads the next page, or repeats the request that failed. */
  loadMore(): void;
  /** Returns text such as "7:45 · Task done". */
  describeEntry(entry: LedgerEntry): string;
}

/** The snapshot holds every entry from this date on. A queued entry proves nothing about its date. */
function findFirstSnapshotDate({ confirmedState }: ReplicaState): string | undefined {
  return confirmedState?.ledgerEntries.map(({ date }) => date).sort()[0];
}

/** Lists the snapshot's entries at once. While `isEnabled`, it pages through the older ones. */
export function useStarHistory(isEnabled = true): StarHistory {
  const { api } = useClient();
  const { householdId, store } = useHouseholdClient();
  const state = useHouseholdState();
  const { formatTimeOf } = useFormatters();
  const beforeDate = useStore(store, findFirstSnapshotDate);
  const query = useInfiniteQuery({
    enabled: isEnabled,
    queryKey: [...getHistoryQueryKey(householdId), 'ledger-entries', beforeDate],
    queryFn: ({ pageParam: cursor }) =>
      api.callEndpoint(listLedgerEntriesEndpoint, {
        params: { householdId },
        query: { beforeDate, cursor },
      }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
  });

  const days = useMemo(() => {
    const olderEntries = query.data?.pages.map((page) => page.entries) ?? [];
    const allEntries = mergeLedgerEntries([state.ledgerEntries, ...olderEntries]);
    const entriesByDate = groupByKey(allEntries, ({ date }) => date);
    return [...entriesByDate].map(([date, entries]) => ({ date, entries }));
  }, [query.data, state.ledgerEntries]);

  return {
    days,
    status: getPagingStatus(query),
    loadMore: () => loadMorePages(query),
    describeEntry(entry) {
      const description = describeLedgerEntry(entry, findRow(state, 'redemptions', entry.refId));
      return `${formatTimeOf(entry.createdAt)} · ${description}`;
    },
  };
}
