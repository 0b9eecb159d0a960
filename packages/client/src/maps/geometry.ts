import type { Coordinates } from '@daily-routine/domain/maps/schemas';
import type { MapBounds, MapMarker } from './map-view-props';

const METRES_PER_LATITUDE_DEGREE = 111_320;
/** Web Mercator cannot show the poles. */
const MAX_LATITUDE = 85;
const CIRCLE_SEGMENT_COUNT = 72;
/** Keeps a few streets in view around a single marker. */
const MIN_VISIBLE_RADIUS_M = 120;
const WORLD_BOUNDS: MapBounds = [-170, -55, 170, 70];

/** Returns the point `eastM` east and `northM` north of `origin`. Accurate over a few kilometres. */
export function offsetCoordinates(origin: Coordinates, eastM: number, northM: number): Coordinates {
  const metresPerLongitudeDegree =
    METRES_PER_LATITUDE_DEGREE * Math.cos((clampLatitude(origin.lat) * Math.PI) / 180);
  return {
    lat: clampLatitude(origin.lat + northM / METRES_PER_LATITUDE_DEGREE),
    lng: origin.lng + eastM / metresPerLongitudeDegree,
  };
}

function clampLatitude(latitude: number): number {
  return Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, latitude));
}

/** Lists a closed, anticlockwise ring, as a GeoJSON polygon requires. */
export function listCirclePoints(center: Coordinates, radiusM: number): Coordinates[] {
  return Array.from({ length: CIRCLE_SEGMENT_COUNT + 1 }, (_, index) => {
    const angle = (2 * Math.PI * (index % CIRCLE_SEGMENT_COUNT)) / CIRCLE_SEGMENT_COUNT;
    return offsetCoordinates(center, radiusM * Math.cos(angle), radiusM * Math.sin(angle));
  });
}

/** Returns the bounds of every marker, circle and route point; the world if there are none. */
export function getMapBounds(
  markers: Pick<MapMarker, 'coordinates' | 'radiusM'>[],
  routePoints: Coordinates[] = [],
): MapBounds {
  const markerCorners = markers.flatMap(({ coordinates, radiusM = 0 }) => {
    const extentM = Math.max(radiusM, MIN_VISIBLE_RADIUS_M);
    return [-extentM, extentM].map((offsetM) => offsetCoordinates(coordinates, offsetM, offsetM));
  });
  const points = [...markerCorners, ...routePoints];
  if (points.length === 0) {
    return WORLD_BOUNDS;
  }
  const longitudes = points.map(({ lng }) => lng);
  const latitudes = points.map(({ lat }) => lat);
  return [
    Math.min(...longitudes),
    Math.min(...latitudes),
    Math.max(...longitudes),
    Math.max(...latitudes),
  ];
}
