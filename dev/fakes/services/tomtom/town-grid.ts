import { sortByKey } from '@daily-routine/domain/common/arrays';
import type { Coordinates } from '@daily-routine/domain/maps/schemas';

/** Metres east and north of the town's origin. The town is small enough to treat as flat. */
export type Point = readonly [x: number, y: number];

export const GRID_SIZE_M = 10;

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

/** Maps a point of the rectilinear town plan to the ground, so that streets curve like real ones. */
export function warpPoint([x, y]: Point): Point {
  return [
    x + 0.07 * y + 46 * Math.sin(y / 370) + 16 * Math.sin((x + y) / 230),
    y - 0.05 * x + 58 * Math.sin(x / 460) + 14 * Math.sin((x - y) / 260),
  ];
}

export function getDistanceBetween(start: Point, end: Point): number {
  return Math.hypot(end[0] - start[0], end[1] - start[1]);
}

/** Returns the direction from `start` to `end` in degrees, anticlockwise from east. */
export function getAngleBetween(start: Point, end: Point): number {
  return (Math.atan2(end[1] - start[1], end[0] - start[0]) * 180) / Math.PI;
}

export function findNearest<Item extends { point: Point }>(
  items: Item[],
  point: Point,
  maxDistanceM: number,
): Item | undefined {
  const getDistance = (item: Item): number => getDistanceBetween(item.point, point);
  return sortByKey(
    items.filter((item) => getDistance(item) <= maxDistanceM),
    getDistance,
  )[0];
}

/**
 * Lists a point for every grid cell along `path`, written as `"x,y x,y ..."`. Each segment must be
 * horizontal, vertical or at 45 degrees.
 */
export function listPathPoints(path: string): Point[] {
  const corners = path.split(' ').map((corner): Point => {
    const [x, y] = corner.split(',');
    return [Number(x), Number(y)];
  });
  return corners.flatMap(([x, y], index): Point[] => {
    const [nextX, nextY] = corners[index + 1] ?? [x + GRID_SIZE_M, y];
    const stepCount = Math.max(Math.abs(nextX - x), Math.abs(nextY - y)) / GRID_SIZE_M;
    return Array.from({ length: stepCount }, (_, step) => [
      x + Math.sign(nextX - x) * step * GRID_SIZE_M,
      y + Math.sign(nextY - y) * step * GRID_SIZE_M,
    ]);
  });
}
