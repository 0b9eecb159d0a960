import { MINUTE_MS } from '@daily-routine/domain/common/dates';
import { getDeviceSummaryEndpoint } from '@daily-routine/domain/devices/endpoints';
import type { DeviceSummary } from '@daily-routine/domain/devices/schemas';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getDevicesQueryKey } from '../api/query-client';
import { useClient } from '../client-context';
import { useHouseholdClient } from '../household/hooks';

export function useDeviceSummary(): UseQueryResult<DeviceSummary> {
  const { api } = useClient();
  const { householdId } = useHouseholdClient();
  return useQuery({
    queryKey: [...getDevicesQueryKey(householdId), 'summary'],
    queryFn: () => api.callEndpoint(getDeviceSummaryEndpoint, { params: { householdId } }),
    staleTime: MINUTE_MS,
  });
}
