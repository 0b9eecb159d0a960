import type { Coordinates } from '@daily-routine/domain/maps/schemas';

/** Metres east and north of the town's origin. The town is small enough to treat as flat. */
export type Point = readonly [x: number, y: number];

const ORIGIN: Coordinates = { lat: 51.5, lng: -0.12 };
const METRES_PER_LATITUDE_DEGREE = 111_320;
const METRES_PER_LONGITUDE_DEGREE =
  METRES_PER_LATITUDE_DEGREE * Math.cos((ORIGIN.lat * Math.PI) / 180);

export function convertToCoordinates([x, y]: Point): Coordinates {
  return {
    lat: Number((ORIGIN.lat + y / METRES_PER_LATITUDE_DEGREE).toFixed(6)),
    lng: Number((ORIGIN.lng + x / METRES_PER_LONGITUDE_DEGREE).toFixed(6)),
  };
}

export function convertToPoint({ lat, lng }: Coordinates): Point {
  return [
    (lng - ORIGIN.lng) * METRES_PER_LONGITUDE_DEGREE,
    (lat - ORIGIN.lat) * METRES_PER_LATITUDE_DEGREE,
  ];
}
