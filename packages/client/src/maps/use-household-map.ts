import type { ColorScheme } from '@daily-routine/design/tokens';
import { HOUR_MS, SECOND_MS } from '@daily-routine/domain/common/dates';
import { getTileConfigEndpoint } from '@daily-routine/domain/maps/endpoints';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useClient } from '../client-context';
import { useHouseholdClient } from '../household/hooks';
import { getMapBounds } from './geometry';
import type { MapBounds, MapViewProps } from './map-view-props';

const RETRY_INTERVAL_MS = 15 * SECOND_MS;

export interface HouseholdMapOptions extends Pick<
  MapViewProps,
  'accessibilityLabel' | 'markers' | 'routePoints' | 'onPress'
> {
  /** Defaults to the bounds of `markers` and `routePoints`. */
  bounds?: MapBounds;
  /** Defaults to false: a static picture that does not capture scrolling. */
  isInteractive?: boolean;
}

interface HouseholdMapState {
  /** Null until the tile configuration has loaded. */
  view: {
    /** Changes on each retry. MapLibre requests failed tiles again only in a new map. */
    key: number;
    props: Omit<MapViewProps, 'palette'>;
    attribution: string;
    attributionUrl: string;
  } | null;
  hasFailed: boolean;
  retryLoading(): void;
}

/** The logic of both apps' `HouseholdMap`. */
export function useHouseholdMap(
  { bounds, isInteractive = false, ...options }: HouseholdMapOptions,
  colorScheme: ColorScheme,
): HouseholdMapState {
  const { api } = useClient();
  const { householdId } = useHouseholdClient();
  const [hasViewFailed, setHasViewFailed] = useState(false);
  const [retryCount, setRetryCount] = useState(0);
  const {
    data: tileConfig,
    isError,
    refetch,
  } = useQuery({
    queryKey: ['households', householdId, 'maps', 'tiles'],
    queryFn: () => api.callEndpoint(getTileConfigEndpoint, { params: { householdId } }),
    staleTime: HOUR_MS,
    gcTime: Infinity,
    refetchInterval: ({ state }) => state.status === 'error' && RETRY_INTERVAL_MS,
  });

  if (tileConfig === undefined) {
    return { view: null, hasFailed: isError, retryLoading: () => void refetch() };
  }
  return {
    view: {
      key: retryCount,
      props: {
        ...options,
        isInteractive,
        bounds: bounds ?? getMapBounds(options.markers, options.routePoints),
        tileUrl: colorScheme === 'dark' ? tileConfig.darkTileUrl : tileConfig.tileUrl,
        onError: () => setHasViewFailed(true),
      },
      attribution: tileConfig.attribution,
      attributionUrl: tileConfig.attributionUrl,
    },
    hasFailed: hasViewFailed,
    retryLoading() {
      setHasViewFailed(false);
      setRetryCount(retryCount + 1);
    },
  };
}
