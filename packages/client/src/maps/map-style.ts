import type { Palette } from '@daily-routine/design/tokens';
import type { Coordinates } from '@daily-routine/domain/maps/schemas';
import type {
  FillLayerSpecification,
  LineLayerSpecification,
  StyleSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type { Feature, FeatureCollection, Position } from 'geojson';
import { listCirclePoints } from './geometry';
import type { MapMarker } from './map-view-props';

/** The blue that every maps app uses for the viewer's own position. */
export const POSITION_COLOR = '#3B7BDB';
export const OVERLAY_SOURCE_ID = 'overlay';
export const BOUNDS_PADDING = 28;
export const MAX_MAP_ZOOM = 18;

export function createMapStyle(tileUrl: string, palette: Palette): StyleSpecification {
  return {
    version: 8,
    sources: { tiles: { type: 'raster', tiles: [tileUrl], tileSize: 256 } },
    layers: [
      { id: 'background', type: 'background', paint: { 'background-color': palette.surfaceMuted } },
      { id: 'tiles', type: 'raster', source: 'tiles' },
    ],
  };
}

function convertToPositions(points: Coordinates[]): Position[] {
  return points.map(({ lat, lng }) => [lng, lat]);
}

/** Returns the markers' circles and the route, for the source that `createOverlayLayers` draws. */
export function createOverlayData(
  markers: MapMarker[],
  routePoints: Coordinates[] = [],
): FeatureCollection {
  const features = markers.flatMap(({ kind, coordinates, radiusM }): Feature[] => {
    if (radiusM === undefined) {
      return [];
    }
    const ring = convertToPositions(listCirclePoints(coordinates, radiusM));
    return [
      { type: 'Feature', properties: { kind }, geometry: { type: 'Polygon', coordinates: [ring] } },
    ];
  });
  if (routePoints.length > 1) {
    features.push({
      type: 'Feature',
      properties: { kind: 'route' },
      geometry: { type: 'LineString', coordinates: convertToPositions(routePoints) },
    });
  }
  return { type: 'FeatureCollection', features };
}

function createRouteLayer(id: string, color: string, width: number): LineLayerSpecification {
  return {
    id,
    type: 'line',
    source: OVERLAY_SOURCE_ID,
    filter: ['==', ['get', 'kind'], 'route'],
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: { 'line-color': color, 'line-width': width },
  };
}

export function createOverlayLayers(
  palette: Palette,
): (FillLayerSpecification | LineLayerSpecification)[] {
  return [
    {
      id: 'circle-fill',
      type: 'fill',
      source: OVERLAY_SOURCE_ID,
      filter: ['!=', ['get', 'kind'], 'route'],
      paint: {
        'fill-color': ['match', ['get', 'kind'], 'position', POSITION_COLOR, palette.primary],
        'fill-opacity': 0.16,
      },
    },
    {
      id: 'circle-outline',
      type: 'line',
      source: OVERLAY_SOURCE_ID,
      filter: ['match', ['get', 'kind'], ['home', 'pin'], true, false],
      paint: { 'line-color': palette.primary, 'line-opacity': 0.6, 'line-width': 1.5 },
    },
    createRouteLayer('route-casing', palette.surface, 9),
    createRouteLayer('route', palette.primary, 5.5),
  ];
}
