import { QueryClient } from '@tanstack/react-query';
import { NetworkError } from './errors';

/** The key prefix of queries for history beyond the snapshot. They refetch when the household changes. */
export function getHistoryQueryKey(householdId: string): string[] {
  return ['households', householdId, 'history'];
}

/** The key prefix of queries about a household's devices. They refetch when a device reports. */
export function getDevicesQueryKey(householdId: string): string[] {
  return ['households', householdId, 'devices'];
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // With `always`, an offline request fails and shows its error, where the default would pause it.
      queries: {
        networkMode: 'always',
        retry: (failureCount, error) => error instanceof NetworkError && failureCount < 1,
      },
      mutations: { networkMode: 'always' },
    },
  });
}
