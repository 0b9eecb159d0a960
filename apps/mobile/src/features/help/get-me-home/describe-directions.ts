import { formatCount } from '@daily-routine/client/format/text';
import type { Directions } from '@daily-routine/client/help/directions';
import { formatDistance } from '@daily-routine/client/maps/format-distance';
import type { PictureId } from '@daily-routine/design/pictures';

export interface DirectionsText {
  picture: PictureId;
  title: string;
  message: string;
}

/** Returns "a 9 minute walk", "an 11 minute walk" or "about 2 hours away on foot". */
function describeWalk(durationSeconds: number): string {
  const minuteCount = Math.max(1, Math.round(durationSeconds / 60));
  if (minuteCount >= 60) {
    return `about ${formatCount(Math.round(minuteCount / 60), 'hour')} away on foot`;
  }
  return `${[8, 11, 18].includes(minuteCount) ? 'an' : 'a'} ${minuteCount} minute walk`;
}

export function describeDirections(directions: Directions, countryCode: string): DirectionsText {
  switch (directions.type) {
    case 'stay':
      return {
        picture: 'raised-hand',
        title: 'Stay where you are',
        message: `${directions.parentName} is coming to you.\nKeep away from the road.`,
      };
    case 'no_destination':
      return {
        picture: 'world-map',
        title: 'There is no map to show',
        message:
          'The app has no address to guide you to. A shop or a library is a safe place to wait.',
      };
    case 'locating':
      return {
        picture: 'round-pushpin',
        title: 'Finding where you are',
        message: 'Wait where you are.',
      };
    case 'routing':
      return { picture: 'world-map', title: 'Finding the way', message: 'Wait where you are.' };
    case 'no_position':
      return {
        picture: 'round-pushpin',
        title: 'Your phone cannot find where you are',
        message: 'Look for a street name or a shop name. Say it when you call.',
      };
    case 'arrived':
      return {
        picture: directions.destination.isHome ? 'house-with-garden' : 'round-pushpin',
        title: `You are at ${directions.destination.name}`,
        message: 'You can stop walking now.',
      };
    case 'route':
      return {
        picture: 'person-walking',
        title: `${directions.destination.name} is ${describeWalk(directions.route.durationSeconds)}`,
        message: formatDistance(directions.route.distanceM, countryCode),
      };
    case 'straight_line': {
      const { distanceM, directionName } = directions.line;
      return {
        picture: 'compass',
        title: `${directions.destination.name} is ${formatDistance(distanceM, countryCode)} ${directionName}`,
        message: 'This is a straight line, not a path.\nStay on the pavement.',
      };
    }
  }
}
