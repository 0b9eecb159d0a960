import { groupByKey } from '@daily-routine/domain/common/arrays';
import { findNearest, getDistanceBetween, warpPoint, type Point } from './town-grid';
import { streets } from './town-plan';

const MAX_SNAP_DISTANCE_M = 600;
/** Makes the search prefer a route with few turns to a zigzag of the same length. */
const STREET_CHANGE_COST_M = 40;

/** One point of one street. A junction has a node for each street that meets there. */
export interface StreetNode {
  streetName: string;
  cellKey: string;
  point: Point;
  index: number;
}

const nodes: StreetNode[] = streets
  .flatMap(({ name, planPoints }) =>
    planPoints.map((planPoint) => ({
      streetName: name,
      cellKey: planPoint.join(),
      point: warpPoint(planPoint),
    })),
  )
  .map((node, index) => ({ ...node, index }));

const nodesByCellKey = groupByKey(nodes, (node) => node.cellKey);

export function isJunction(planPoint: Point): boolean {
  return (nodesByCellKey.get(planPoint.join()) ?? []).length > 1;
}

export function findNearestNode(point: Point): StreetNode | undefined {
  return findNearest(nodes, point, MAX_SNAP_DISTANCE_M);
}

function listEdges(source: StreetNode): { node: StreetNode; cost: number }[] {
  const streetEdges = [nodes[source.index - 1], nodes[source.index + 1]].flatMap((node) =>
    node?.streetName === source.streetName
      ? { node, cost: getDistanceBetween(source.point, node.point) }
      : [],
  );
  const junctionEdges = (nodesByCellKey.get(source.cellKey) ?? []).map((node) => ({
    node,
    cost: STREET_CHANGE_COST_M,
  }));
  return [...streetEdges, ...junctionEdges];
}

/** Dijkstra's algorithm. Returns the nodes from `start` to `end`, or none if they are unconnected. */
export function findShortestPath(start: StreetNode, end: StreetNode): StreetNode[] {
  const visitedNodes = new Set<StreetNode>();
  const frontier = [{ node: start, cost: 0, path: [start] }];

  for (let entry = frontier.pop(); entry !== undefined; entry = frontier.pop()) {
    if (entry.node === end) {
      return entry.path;
    }
    if (!visitedNodes.has(entry.node)) {
      visitedNodes.add(entry.node);
      for (const { node, cost } of listEdges(entry.node).filter(
        (edge) => !visitedNodes.has(edge.node),
      )) {
        frontier.push({ node, cost: entry.cost + cost, path: [...entry.path, node] });
      }
      frontier.sort((first, second) => second.cost - first.cost);
    }
  }
  return [];
}
