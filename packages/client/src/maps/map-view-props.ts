import type { Palette } from '@daily-routine/design/tokens';
import type { Coordinates } from '@daily-routine/domain/maps/schemas';

export type MapBounds = [west: number, south: number, east: number, north: number];

export interface MapMarker {
  id: string;
  /** `position` is the viewer's own location; `pin` is an alert or a place other than home. */
  kind: 'home' | 'pin' | 'position';
  coordinates: Coordinates;
  label?: string;
  /** Draws a circle around the marker: a geofence, or the accuracy of a position. */
  radiusM?: number;
}

/** The props of both map components: the portal's and the phone's native view. */
export interface MapViewProps {
  /** A raster tile URL template with `{z}`, `{x}` and `{y}`. */
  tileUrl: string;
  /** Colours the markers, circles and route. */
  palette: Palette;
  accessibilityLabel: string;
  /** The camera fits it whenever its values change. */
  bounds: MapBounds;
  markers: MapMarker[];
  routePoints?: Coordinates[];
  /** False for a static picture that does not capture scrolling. */
  isInteractive: boolean;
  onPress?: (coordinates: Coordinates) => void;
  /** Called when the map cannot be drawn, or its tiles cannot be loaded. */
  onError?: () => void;
}
