import { getDistance, getGreatCircleBearing } from 'geolib';
import type { Coordinates } from '../maps/schemas';

const directionNames = [
  'north',
  'north-east',
  'east',
  'south-east',
  'south',
  'south-west',
  'west',
  'north-west',
];

export interface StraightLine {
  distanceM: number;
  /** Clockwise from north. */
  bearingDegrees: number;
  directionName: string;
}

export function getStraightLine(origin: Coordinates, destination: Coordinates): StraightLine {
  const bearingDegrees = getGreatCircleBearing(origin, destination);
  // geolib's getCompassDirection uses the rhumb line, so it can disagree with bearingDegrees.
  const directionIndex = Math.round(bearingDegrees / 45) % directionNames.length;
  return {
    distanceM: getDistance(origin, destination),
    bearingDegrees,
    directionName: directionNames[directionIndex] ?? 'north',
  };
}
