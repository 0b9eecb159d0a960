import {
  listAlertsEndpoint,
  MAX_ACKNOWLEDGED_ALERT_COUNT,
} from '@daily-routine/domain/alerts/endpoints';
import { needsAttention, sortAlerts } from '@daily-routine/domain/alerts/selectors';
import { groupByKey, sortByKey } from '@daily-routine/domain/common/arrays';
import { getHouseholdDate } from '@daily-routine/domain/household/selectors';
import { useInfiniteQuery } from '@tanstack/react-query';
import { getPagingStatus, loadMorePages, type PagingStatus } from '../api/paging';
import { getHistoryQueryKey } from '../api/query-client';
import { useClient } from '../client-context';
import { useFormatters } from '../format/use-formatters';
import { useHouseholdState } from '../household/hooks';
import { type AlertSummary, summarizeAlert } from './use-alert-summaries';

export interface AlertInbox {
  /** The unanswered urgent alerts, then one section for each day. None is empty. */
  sections: { title: string; summaries: AlertSummary[] }[];
  /** What "Mark all as seen" acknowledges. An urgent alert must be answered by itself. */
  unseenRoutineAlertIds: string[];
  /** The state of the history. The snapshot's alerts are in `sections` whatever it is. */
  historyStatus: PagingStatus;
  /** Loads the next page, or repeats the request that failed. */
  loadHistory(): void;
}

export function useAlertInbox(): AlertInbox {
  const { api } = useClient();
  const state = useHouseholdState();
  const { formatDate, formatTimeOf, formatTimestamp } = useFormatters();
  const params = { householdId: state.household.id };
  const query = useInfiniteQuery({
    queryKey: [...getHistoryQueryKey(params.householdId), 'alerts'],
    queryFn: ({ pageParam }) =>
      api.callEndpoint(listAlertsEndpoint, { params, query: { cursor: pageParam } }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
  });

  const loadedAlerts = [
    ...(query.data?.pages.flatMap((page) => page.alerts) ?? []),
    ...state.alerts,
  ];
  const alerts = sortAlerts([...new Map(loadedAlerts.map((alert) => [alert.id, alert])).values()]);
  const routineAlerts = alerts.filter((alert) => !needsAttention(alert));
  const alertsByDate = groupByKey(routineAlerts, ({ createdAt }) =>
    getHouseholdDate(state, createdAt),
  );

  const urgentSection = {
    title: 'Waiting for an answer',
    summaries: alerts
      .filter(needsAttention)
      .map((alert) => summarizeAlert(alert, state.places, formatTimestamp(alert.requestedAt))),
  };
  const daySections = [...alertsByDate].map(([date, dayAlerts]) => ({
    title: formatDate(date),
    summaries: sortByKey(dayAlerts, (alert) => alert.createdAt, 'descending').map((alert) =>
      summarizeAlert(alert, state.places, formatTimeOf(alert.createdAt)),
    ),
  }));

  return {
    sections: [urgentSection, ...daySections].filter(({ summaries }) => summaries.length > 0),
    unseenRoutineAlertIds: routineAlerts
      .filter((alert) => alert.acknowledgedAt === null)
      .slice(0, MAX_ACKNOWLEDGED_ALERT_COUNT)
      .map((alert) => alert.id),
    historyStatus: getPagingStatus(query),
    loadHistory: () => loadMorePages(query),
  };
}
