import {
  BOUNDS_PADDING,
  createMapStyle,
  createOverlayData,
  createOverlayLayers,
  MAX_MAP_ZOOM,
  OVERLAY_SOURCE_ID,
} from '@daily-routine/client/maps/map-style';
import type { MapViewProps } from '@daily-routine/client/maps/map-view-props';
import { Camera, GeoJSONSource, Layer, Map } from '@maplibre/maplibre-react-native';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { NativeMapMarker } from './NativeMapMarker';

const cameraPadding = {
  top: BOUNDS_PADDING,
  right: BOUNDS_PADDING,
  bottom: BOUNDS_PADDING,
  left: BOUNDS_PADDING,
};

export function NativeMapView({
  tileUrl,
  palette,
  accessibilityLabel,
  bounds,
  markers,
  routePoints,
  isInteractive,
  onPress,
  onError,
}: MapViewProps): ReactElement {
  const mapStyle = useMemo(() => createMapStyle(tileUrl, palette), [tileUrl, palette]);

  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      style={[StyleSheet.absoluteFill, { pointerEvents: isInteractive ? 'auto' : 'none' }]}
    >
      <Map
        mapStyle={mapStyle}
        // Android's default surface view ignores the rounded corners of its parent.
        androidView="texture"
        attribution={false}
        logo={false}
        touchPitch={false}
        touchRotate={false}
        onPress={({ nativeEvent }) =>
          onPress?.({ lng: nativeEvent.lngLat[0], lat: nativeEvent.lngLat[1] })
        }
        onDidFailLoadingMap={() => onError?.()}
      >
        <Camera bounds={bounds} padding={cameraPadding} duration={0} maxZoom={MAX_MAP_ZOOM} />
        <GeoJSONSource id={OVERLAY_SOURCE_ID} data={createOverlayData(markers, routePoints)}>
          {createOverlayLayers(palette).map((layer) => (
            <Layer key={layer.id} {...layer} />
          ))}
        </GeoJSONSource>
        {markers.map((marker) => (
          <NativeMapMarker key={marker.id} marker={marker} />
        ))}
      </Map>
    </View>
  );
}
