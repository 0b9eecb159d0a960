import 'maplibre-gl/dist/maplibre-gl.css';
import {
  BOUNDS_PADDING,
  createMapStyle,
  createOverlayData,
  createOverlayLayers,
  MAX_MAP_ZOOM,
  OVERLAY_SOURCE_ID,
} from '@daily-routine/client/maps/map-style';
import type { MapViewProps } from '@daily-routine/client/maps/map-view-props';
import { fontFamily } from '@daily-routine/design/tokens';
import * as maplibre from 'maplibre-gl';
import {
  useEffect,
  useMemo,
  useState,
  type CSSProperties,
  type KeyboardEvent,
  type ReactElement,
} from 'react';
import { Layer, Map, Source, type MapRef } from 'react-map-gl/maplibre';
import { KeyboardOverlay, ZoomButtons } from './MapControls';
import { MapMarkerView } from './MapMarkerView';

const CAMERA_DURATION_MS = 300;
const containerStyle: CSSProperties = {
  position: 'absolute',
  inset: 0,
  fontFamily: `'${fontFamily} Variable', sans-serif`,
};
const fitBoundsOptions = { padding: BOUNDS_PADDING };

export interface MapLibreViewProps extends MapViewProps {
  workerUrl: string;
}

export function MapLibreView({
  workerUrl,
  tileUrl,
  palette,
  accessibilityLabel,
  bounds,
  markers,
  routePoints,
  isInteractive,
  onPress,
  onError,
}: MapLibreViewProps): ReactElement {
  const [map, setMap] = useState<MapRef | null>(null);
  const [hasKeyboardFocus, setHasKeyboardFocus] = useState(false);
  const mapStyle = useMemo(() => createMapStyle(tileUrl, palette), [tileUrl, palette]);
  const [west, south, east, north] = bounds;

  useEffect(() => {
    map?.fitBounds([west, south, east, north], {
      ...fitBoundsOptions,
      linear: true,
      duration: CAMERA_DURATION_MS,
    });
  }, [map, west, south, east, north]);

  useEffect(() => {
    map?.getMap().touchZoomRotate.disableRotation();
    map?.getMap().keyboard.disableRotation();
  }, [map]);

  function pressAt(position: maplibre.LngLat): void {
    const { lat, lng } = position.wrap();
    onPress?.({ lat, lng });
  }

  function handleKeyDown({ key, target }: KeyboardEvent): void {
    if (key === 'Enter' && target === map?.getCanvas()) {
      pressAt(map.getCenter());
    }
  }

  return (
    <div
      style={containerStyle}
      {...(!isInteractive && { role: 'img', 'aria-label': accessibilityLabel })}
      onKeyDown={handleKeyDown}
      onFocus={({ target }) => setHasKeyboardFocus(target.matches('canvas:focus-visible'))}
      onBlur={() => setHasKeyboardFocus(false)}
    >
      <Map
        ref={setMap}
        mapLib={maplibre}
        workerUrl={workerUrl}
        mapStyle={mapStyle}
        style={{ font: 'inherit' }}
        initialViewState={{ bounds, fitBoundsOptions }}
        maxZoom={MAX_MAP_ZOOM}
        maxPitch={0}
        dragRotate={false}
        interactive={isInteractive}
        attributionControl={false}
        locale={{ 'Map.Title': accessibilityLabel }}
        cursor={onPress && 'crosshair'}
        onClick={({ lngLat }) => pressAt(lngLat)}
        onResize={() => map?.fitBounds(bounds, { ...fitBoundsOptions, animate: false })}
        onError={() => onError?.()}
      >
        <Source
          id={OVERLAY_SOURCE_ID}
          type="geojson"
          data={createOverlayData(markers, routePoints)}
        >
          {createOverlayLayers(palette).map((layer) => (
            <Layer key={layer.id} {...layer} />
          ))}
        </Source>
        {markers.map((marker) => (
          <MapMarkerView key={`${marker.id}:${marker.kind}`} marker={marker} palette={palette} />
        ))}
      </Map>
      {map && isInteractive && (
        <ZoomButtons
          palette={palette}
          onZoomIn={() => map.zoomIn()}
          onZoomOut={() => map.zoomOut()}
        />
      )}
      {hasKeyboardFocus && <KeyboardOverlay palette={palette} canPress={onPress !== undefined} />}
    </div>
  );
}
