import { getDistance } from 'geolib';
import { expect, test } from 'vitest';
import { getMapBounds, listCirclePoints } from './geometry';

const home = { lat: 51.5, lng: -0.12 };

test('every point of a circle is radiusM from its centre', () => {
  const distances = listCirclePoints(home, 200).map((point) => getDistance(home, point));

  expect(new Set(distances)).toEqual(new Set([200]));
});

test('a circle ends where it starts', () => {
  const points = listCirclePoints(home, 200);

  expect(points.at(-1)).toEqual(points[0]);
});

test("bounds reach the edge of a marker's circle", () => {
  const [, , , north] = getMapBounds([{ coordinates: home, radiusM: 1000 }]);

  expect(getDistance(home, { ...home, lat: north })).toBe(1000);
});

test('bounds include the route', () => {
  const [, , east] = getMapBounds([{ coordinates: home }], [{ lat: 51.5, lng: -0.1 }]);

  expect(east).toBe(-0.1);
});

test('bounds of a very inaccurate position stay within valid latitudes', () => {
  const [, , , north] = getMapBounds([{ coordinates: home, radiusM: 9_000_000 }]);

  expect(north).toBeLessThan(90);
});
