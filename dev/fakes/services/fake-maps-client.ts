import type { Coordinates, WalkingRoute } from '@daily-routine/domain/maps/schemas';
import {
  MapsUnavailableError,
  type MapsClient,
} from '@daily-routine/server/src/services/maps-client';
import { getDistance } from 'geolib';
import { createModeSwitch, type ServiceMode } from './service-mode';
import { landmarks } from './tomtom/landmarks';

const MAX_ROUTE_DISTANCE_M = 20_000;
const WALKING_SPEED_M_PER_SECOND = 1.25;

/** An in-memory client for server tests. To exercise the real client, use `startFakeTomTom`. */
export interface FakeMapsClient extends MapsClient {
  setMode(mode: ServiceMode): void;
}

function createStraightRoute(origin: Coordinates, destination: Coordinates): WalkingRoute {
  const distanceM = getDistance(origin, destination);
  return {
    distanceM,
    durationSeconds: Math.round(distanceM / WALKING_SPEED_M_PER_SECOND),
    points: [origin, destination],
    steps: [
      {
        maneuver: 'depart',
        text: 'Walk along Mill Lane',
        street: 'Mill Lane',
        pointIndex: 0,
        distanceM,
      },
      { maneuver: 'arrive', text: 'You have arrived', street: null, pointIndex: 1, distanceM: 0 },
    ],
  };
}

export function createFakeMapsClient(): FakeMapsClient {
  const { setMode, waitForMode } = createModeSwitch();

  async function requireWorkingMode(): Promise<void> {
    if ((await waitForMode()) === 'failing') {
      throw new MapsUnavailableError('The fake maps client is in mode=failing');
    }
  }

  return {
    setMode,
    getTileConfig: () => ({
      tileUrl: 'https://maps.invalid/{z}/{x}/{y}.png',
      darkTileUrl: 'https://maps.invalid/dark/{z}/{x}/{y}.png',
      attribution: '©TomTom',
      attributionUrl: 'https://maps.invalid/copyrights',
    }),
    async searchAddresses(query) {
      await requireWorkingMode();
      return Object.entries(landmarks)
        .map(([id, { name, address, coordinates }]) => ({ id, name, text: address, coordinates }))
        .filter(({ name, text }) =>
          `${name} ${text}`.toLowerCase().includes(query.text.toLowerCase()),
        );
    },
    async findAddressAt(coordinates) {
      await requireWorkingMode();
      const landmark = Object.values(landmarks).find(
        (candidate) => getDistance(candidate.coordinates, coordinates) < 100,
      );
      return landmark?.address ?? null;
    },
    async findWalkingRoute(origin, destination) {
      await requireWorkingMode();
      const route = createStraightRoute(origin, destination);
      return route.distanceM > MAX_ROUTE_DISTANCE_M ? null : route;
    },
  };
}
