import { expect, test } from 'vitest';
import { findNearestNode, findShortestPath } from './street-graph';
import { warpPoint } from './town-grid';
import { streets } from './town-plan';

test('every street is connected to the centre of the town', () => {
  const center = findNearestNode([0, 0]);

  const unconnectedStreets = streets.filter(
    ({ planPoints }) =>
      findShortestPath(center, findNearestNode(warpPoint(planPoints[1]))).length === 0,
  );

  expect(unconnectedStreets.map((street) => street.name)).toEqual([]);
});
