import { SECOND_MS } from '@daily-routine/domain/common/dates';
import { findWalkingRouteEndpoint } from '@daily-routine/domain/maps/endpoints';
import type { Coordinates, WalkingRoute } from '@daily-routine/domain/maps/schemas';
import { skipToken, useQuery } from '@tanstack/react-query';
import { getDistance } from 'geolib';
import { useEffect } from 'react';
import { useClient } from '../client-context';
import { useHouseholdClient } from '../household/hooks';

const RETRY_INTERVAL_MS = 15 * SECOND_MS;
const REROUTE_DISTANCE_M = 50;
/** While a newer route is loading or failing, the last one is kept within this distance of it. */
const MAX_DISTANCE_FROM_ROUTE_M = 150;

/** `idle` means that an end is unknown; `unavailable`, that the server or the provider is down. */
export type WalkingRouteState =
  | { status: 'success'; route: WalkingRoute }
  | { status: 'idle' | 'loading' | 'no_route' | 'unavailable'; route: null };

function pickCoordinates({ lat, lng }: Coordinates): Coordinates {
  return { lat, lng };
}

/** Pass every new fix as `origin`: the hook reroutes only after real movement, and retries failures. */
export function useWalkingRoute(
  origin: Coordinates | null,
  destination: Coordinates | null,
): WalkingRouteState {
  const { api } = useClient();
  const { householdId } = useHouseholdClient();
  const body = origin &&
    destination && { origin: pickCoordinates(origin), destination: pickCoordinates(destination) };

  const { data, errorUpdateCount, refetch } = useQuery({
    // The key omits the origin, so that the last route survives a failed reroute.
    queryKey: ['households', householdId, 'maps', 'route', body?.destination],
    queryFn: body
      ? async () => {
          const { route } = await api.callEndpoint(findWalkingRouteEndpoint, {
            params: { householdId },
            body,
          });
          return { route, origin: body.origin };
        }
      : skipToken,
    gcTime: 0,
    retry: false,
    refetchInterval: ({ state }) => state.status === 'error' && RETRY_INTERVAL_MS,
  });

  const hasMoved =
    body !== null &&
    data !== undefined &&
    getDistance(data.origin, body.origin) > REROUTE_DISTANCE_M;
  useEffect(() => {
    if (hasMoved) {
      void refetch();
    }
  }, [hasMoved, data, refetch]);

  if (body === null) {
    return { status: 'idle', route: null };
  }
  const isNearRoute = data?.route?.points.some(
    (point) => getDistance(point, body.origin) <= MAX_DISTANCE_FROM_ROUTE_M,
  );
  if (data === undefined || (hasMoved && !isNearRoute)) {
    // The error count outlasts each retry, so the screen does not switch back to loading.
    return { status: errorUpdateCount > 0 ? 'unavailable' : 'loading', route: null };
  }
  return data.route
    ? { status: 'success', route: data.route }
    : { status: 'no_route', route: null };
}
