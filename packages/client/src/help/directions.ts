import type { AlertPosition, Reply } from '@daily-routine/domain/alerts/schemas';
import { getStraightLine, type StraightLine } from '@daily-routine/domain/help/straight-line';
import type { WalkingRoute } from '@daily-routine/domain/maps/schemas';
import type { Place } from '@daily-routine/domain/places/schemas';
import type { WalkingRouteState } from '../maps/use-walking-route';

const MAX_WALK_SECONDS = 30 * 60;
/** About 30 minutes on foot, allowing for streets that are not straight. */
const MAX_STRAIGHT_LINE_M = 1800;
const ARRIVAL_DISTANCE_M = 30;
const MAX_ARRIVAL_ACCURACY_M = 100;
/** Directions from a less accurate fix could lead away from the destination. */
const MAX_USABLE_ACCURACY_M = 500;

/** What "Get me home" shows under its status card. */
export type Directions =
  | { type: 'stay'; parentName: string }
  | { type: 'no_destination' | 'locating' | 'no_position' | 'routing' }
  | { type: 'arrived'; destination: Place }
  | { type: 'route'; destination: Place; position: AlertPosition; route: WalkingRoute }
  | { type: 'straight_line'; destination: Place; line: StraightLine };

/** Returns the latest reply that says where to be. A reply in a parent's own words does not. */
export function findInstruction(replies: Reply[]): Reply | undefined {
  return replies.filter(({ kind }) => ['stay', 'walk_home', 'go_to_place'].includes(kind)).at(-1);
}

export function findDestination(
  places: Place[],
  instruction: Reply | undefined,
): Place | undefined {
  if (instruction?.kind === 'stay') {
    return undefined;
  }
  return instruction?.kind === 'go_to_place'
    ? places.find(({ id }) => id === instruction.placeId)
    : places.find(({ isHome }) => isHome);
}

interface DirectionsInput {
  instruction: Reply | undefined;
  destination: Place | undefined;
  position: AlertPosition | null;
  isLocating: boolean;
  routeState: WalkingRouteState;
}

export function getDirections(input: DirectionsInput): Directions {
  const { instruction, destination, position, isLocating, routeState } = input;
  const accuracyM = position?.accuracyM ?? 0;
  if (instruction?.kind === 'stay') {
    return { type: 'stay', parentName: instruction.parentName };
  }
  if (destination === undefined) {
    return { type: 'no_destination' };
  }
  if (position === null || accuracyM > MAX_USABLE_ACCURACY_M) {
    return { type: isLocating ? 'locating' : 'no_position' };
  }
  const line = getStraightLine(position, destination);
  if (line.distanceM <= ARRIVAL_DISTANCE_M && accuracyM <= MAX_ARRIVAL_ACCURACY_M) {
    return { type: 'arrived', destination };
  }
  if (routeState.status === 'success') {
    return { type: 'route', destination, position, route: routeState.route };
  }
  return routeState.status === 'loading'
    ? { type: 'routing' }
    : { type: 'straight_line', destination, line };
}

/** True if the app cannot guide the child, or the walk would take more than 30 minutes. */
export function shouldStopAndCall(directions: Directions): boolean {
  switch (directions.type) {
    case 'no_destination':
    case 'no_position':
      return true;
    case 'route':
      return directions.route.durationSeconds > MAX_WALK_SECONDS;
    case 'straight_line':
      return directions.line.distanceM > MAX_STRAIGHT_LINE_M;
    default:
      return false;
  }
}
