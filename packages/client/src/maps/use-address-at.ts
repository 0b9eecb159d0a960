import { findAddressEndpoint } from '@daily-routine/domain/maps/endpoints';
import type { Coordinates } from '@daily-routine/domain/maps/schemas';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useClient } from '../client-context';
import { useHouseholdClient } from '../household/hooks';

/** Returns the address nearest to `coordinates`; null while it loads, or if none can be found. */
export function useAddressAt(coordinates: Coordinates | null): string | null {
  const { api } = useClient();
  const { householdId } = useHouseholdClient();
  const body = coordinates && { lat: coordinates.lat, lng: coordinates.lng };
  const { data } = useQuery({
    queryKey: ['households', householdId, 'maps', 'address', body],
    queryFn: body
      ? () => api.callEndpoint(findAddressEndpoint, { params: { householdId }, body })
      : skipToken,
    staleTime: Infinity,
  });
  return data?.address ?? null;
}
