import { addDays } from '@daily-routine/domain/common/dates';
import { HISTORY_DAY_COUNT } from '@daily-routine/domain/household/state';
import { computeInsights } from '@daily-routine/domain/insights/compute-insights';
import type { DateRange } from '@daily-routine/domain/insights/date-range';
import { getInsightsEndpoint } from '@daily-routine/domain/insights/endpoints';
import type { Insights } from '@daily-routine/domain/insights/schemas';
import { useQuery } from '@tanstack/react-query';
import { getHistoryQueryKey } from '../api/query-client';
import { useClient } from '../client-context';
import { useHouseholdState, useToday } from '../household/hooks';

export interface InsightsResult {
  /** Undefined while loading, and after a failure. */
  insights: Insights | undefined;
  hasFailed: boolean;
  retryLoading(): void;
}

/** A range that the snapshot covers needs no network. `range` must satisfy `dateRangeSchema`. */
export function useInsights(range: DateRange): InsightsResult {
  const { api } = useClient();
  const state = useHouseholdState();
  const householdId = state.household.id;
  const isInSnapshot = range.startDate >= addDays(useToday(), -HISTORY_DAY_COUNT);
  const query = useQuery({
    queryKey: [...getHistoryQueryKey(householdId), 'insights', range],
    queryFn: () => api.callEndpoint(getInsightsEndpoint, { params: { householdId }, query: range }),
    enabled: !isInSnapshot,
  });

  return {
    insights: isInSnapshot ? computeInsights(state, range) : query.data,
    hasFailed: query.isLoadingError,
    retryLoading: () => void query.refetch(),
  };
}
