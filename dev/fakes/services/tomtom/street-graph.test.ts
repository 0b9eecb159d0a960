import { assert, expect, test } from 'vitest';
import { findNearestNode, findShortestPath } from './street-graph';
import { warpPoint } from './town-grid';
import { streets } from './town-plan';

test('every street is connected to the centre of the town', () => {
  const center = findNearestNode([0, 0]);
  assert(center !== undefined);

  const unconnectedStreets = streets.filter(({ planPoints: [, point] }) => {
    const node = point && findNearestNode(warpPoint(point));
    return node === undefined || findShortestPath(center, node).length === 0;
  });

  expect(unconnectedStreets.map((street) => street.name)).toEqual([]);
});
