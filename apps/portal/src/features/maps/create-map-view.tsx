import type { MapViewProps } from '@daily-routine/client/maps/map-view-props';
import { lazy, Suspense, useEffect, type ComponentType, type ReactElement } from 'react';
import type { MapLibreViewProps } from './MapLibreView';

/** Stands in for a map whose code could not be downloaded, so that the page around it survives. */
function UnavailableMap({ onError }: MapViewProps): null {
  useEffect(() => onError?.(), [onError]);
  return null;
}

// MapLibre is 430 kB gzipped, so it loads with the first map.
const LazyMapLibreView = lazy<ComponentType<MapLibreViewProps>>(() =>
  import('./MapLibreView').then(
    ({ MapLibreView }) => ({ default: MapLibreView }),
    () => ({ default: UnavailableMap }),
  ),
);

/**
 * Creates the DOM map, which fills its parent. It depends on neither Mantine nor Vite: the caller
 * passes the URL at which its bundler serves MapLibre's worker.
 */
export function createMapView({ workerUrl }: { workerUrl: string }): ComponentType<MapViewProps> {
  return function MapView(props): ReactElement {
    return (
      <Suspense>
        <LazyMapLibreView {...props} workerUrl={workerUrl} />
      </Suspense>
    );
  };
}
