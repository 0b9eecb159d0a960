import { getHistoryQueryKey } from '@daily-routine/client/api/query-client';
import { useClient } from '@daily-routine/client/client-context';
import { useHouseholdClient } from '@daily-routine/client/household/hooks';
import { listLogNotesEndpoint } from '@daily-routine/domain/feelings/endpoints';
import type { LogEntry } from '@daily-routine/domain/feelings/schemas';
import type { DateRange } from '@daily-routine/domain/insights/date-range';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

export function useReportNotes(range: DateRange): UseQueryResult<{ entries: LogEntry[] }> {
  const { api } = useClient();
  const { householdId } = useHouseholdClient();
  return useQuery({
    queryKey: [...getHistoryQueryKey(householdId), 'log-notes', range],
    queryFn: () =>
      api.callEndpoint(listLogNotesEndpoint, { params: { householdId }, query: range }),
  });
}
