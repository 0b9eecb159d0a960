import { findNearestNode, findShortestPath, type StreetNode } from './street-graph';
import { convertToCoordinates, getAngleBetween, getDistanceBetween, type Point } from './town-grid';

const FORMAT_VERSION = '0.0.12';
const WALKING_SPEED_M_PER_SECOND = 1.3;

const MESSAGES = {
  DEPART: 'Leave from',
  STRAIGHT: 'Keep straight on at',
  BEAR_LEFT: 'Bear left at',
  BEAR_RIGHT: 'Bear right at',
  TURN_LEFT: 'Turn left onto',
  TURN_RIGHT: 'Turn right onto',
  ARRIVE: 'You have arrived at',
};
type Maneuver = keyof typeof MESSAGES;

interface RouteResponse {
  statusCode: number;
  body: object;
}

function getPathLength(path: StreetNode[]): number {
  const length = path.reduce(
    (sum, node, index) => sum + getDistanceBetween((path[index - 1] ?? node).point, node.point),
    0,
  );
  return Math.round(length);
}

/** Returns null where the path stays on one street. */
function getManeuver(
  previous: StreetNode | undefined,
  node: StreetNode,
  next: StreetNode | undefined,
): Maneuver | null {
  if (next === undefined) {
    return 'ARRIVE';
  }
  if (previous === undefined) {
    return 'DEPART';
  }
  if (previous.streetName === node.streetName) {
    return null;
  }
  const angleChange =
    getAngleBetween(node.point, next.point) - getAngleBetween(previous.point, node.point);
  const turnAngle = ((angleChange + 540) % 360) - 180;
  if (Math.abs(turnAngle) < 20) {
    return 'STRAIGHT';
  }
  return `${Math.abs(turnAngle) < 55 ? 'BEAR' : 'TURN'}_${turnAngle > 0 ? 'LEFT' : 'RIGHT'}`;
}

function formatPoint({ point }: StreetNode): object {
  const { lat, lng } = convertToCoordinates(point);
  return { latitude: lat, longitude: lng };
}

function listInstructions(path: StreetNode[]): object[] {
  return path.flatMap((node, pointIndex) => {
    const maneuver = getManeuver(path[pointIndex - 1], node, path[pointIndex + 1]);
    if (maneuver === null) {
      return [];
    }
    return {
      routeOffsetInMeters: getPathLength(path.slice(0, pointIndex + 1)),
      point: formatPoint(node),
      pointIndex,
      street: node.streetName,
      maneuver,
      message: `${MESSAGES[maneuver]} ${node.streetName}`,
    };
  });
}

export function createRouteErrorResponse(
  code: 'NO_ROUTE_FOUND' | 'MAP_MATCHING_FAILURE',
): RouteResponse {
  const message = `Engine error while executing route request: ${code}`;
  return {
    statusCode: 400,
    body: { formatVersion: FORMAT_VERSION, detailedError: { code, message } },
  };
}

export function createRouteResponse(origin: Point, destination: Point): RouteResponse {
  const start = findNearestNode(origin);
  const end = findNearestNode(destination);
  if (start === undefined || end === undefined) {
    return createRouteErrorResponse('MAP_MATCHING_FAILURE');
  }
  // At a junction, keep only the node of the street that the path continues on.
  const path = findShortestPath(start, end).filter(
    (node, index, nodes) => node.cellKey !== nodes[index + 1]?.cellKey,
  );
  if (path.length === 0) {
    return createRouteErrorResponse('NO_ROUTE_FOUND');
  }
  const lengthInMeters = getPathLength(path);
  const summary = {
    lengthInMeters,
    travelTimeInSeconds: Math.round(lengthInMeters / WALKING_SPEED_M_PER_SECOND),
  };
  const route = {
    summary,
    legs: [{ summary, points: path.map(formatPoint) }],
    sections: [
      {
        startPointIndex: 0,
        endPointIndex: path.length - 1,
        sectionType: 'TRAVEL_MODE',
        travelMode: 'pedestrian',
      },
    ],
    guidance: { instructions: listInstructions(path) },
  };
  return { statusCode: 200, body: { formatVersion: FORMAT_VERSION, routes: [route] } };
}
