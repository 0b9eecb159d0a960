import { getHistoryQueryKey } from '../api/query-client';
import { useClient } from '../client-context';
import { useHouseholdClient } from '../household/hooks';

/** Returns a function that reloads the alerts after a write, in case the socket is down. */
export function useAlertRefresh(): () => Promise<void> {
  const { queryClient } = useClient();
  const { householdId, syncNow } = useHouseholdClient();
  return () => {
    void queryClient.invalidateQueries({ queryKey: getHistoryQueryKey(householdId) });
    return syncNow();
  };
}
