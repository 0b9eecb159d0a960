import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useClient } from '../client-context';
import { useHouseholdClient } from '../household/hooks';
import { fetchPhotoIds } from './photo-requests';
import { getPhotoIdsQueryKey } from './query-keys';

/** Lists the household's photos, newest first, and lists them again whenever the household changes. */
export function usePhotoIds(): UseQueryResult<string[]> {
  const { api } = useClient();
  const { householdId } = useHouseholdClient();
  return useQuery({
    queryKey: getPhotoIdsQueryKey(householdId),
    queryFn: () => fetchPhotoIds(api, householdId),
    staleTime: Infinity,
  });
}
