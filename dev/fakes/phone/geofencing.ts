import type { KeyValueStorage } from '@daily-routine/client/dependencies';
import type { Coordinates } from '@daily-routine/domain/maps/schemas';
import type { GeofenceRegion, Geofencing } from '@daily-routine/mobile/src/platform/geofencing';
import { getDistance } from 'geolib';
import type { StoreApi } from 'zustand/vanilla';
import type { FakeBackgroundTasks } from './background-tasks';
import type { FakeLocation } from './location';
import { createPersistentStore } from './persistent-store';

export interface FakeGeofencing extends Geofencing {
  store: StoreApi<{ regions: GeofenceRegion[] }>;
  /** Resolves when the app has handled every event emitted so far. */
  waitForEvents(): Promise<void>;
}

const IOS_REGION_LIMIT = 20;

function isInside(coordinates: Coordinates, region: GeofenceRegion): boolean {
  return getDistance(coordinates, region) <= region.radiusM;
}

export function createFakeGeofencing(
  location: FakeLocation,
  backgroundTasks: FakeBackgroundTasks,
  systemStorage: KeyValueStorage,
): FakeGeofencing {
  const store = createPersistentStore<{ regions: GeofenceRegion[] }>(systemStorage, 'geofencing', {
    regions: [],
  });
  const emittedEvents: Promise<void>[] = [];

  function reportStates(regions: GeofenceRegion[]): void {
    const { status, coordinates } = location.store.getState();
    if (status !== 'always') {
      return;
    }
    for (const region of regions) {
      const type = isInside(coordinates, region) ? 'enter' : 'exit';
      emittedEvents.push(backgroundTasks.emitGeofenceEvent({ type, region }));
    }
  }

  location.store.subscribe((state, previousState) => {
    const crossedRegions = store
      .getState()
      .regions.filter(
        (region) =>
          isInside(state.coordinates, region) !== isInside(previousState.coordinates, region),
      );
    reportStates(crossedRegions);
  });

  // Both operating systems report every region's state when the app's process starts.
  reportStates(store.getState().regions);

  return {
    store,
    async waitForEvents() {
      await Promise.all(emittedEvents);
    },
    async setRegions(regions) {
      const { status } = location.store.getState();
      if (regions.length > 0 && ['not_asked', 'denied', 'foreground_only'].includes(status)) {
        throw new Error(`Background location permission is missing: status=${status}`);
      }
      if (regions.length > IOS_REGION_LIMIT) {
        throw new RangeError(
          `regions.length must be at most ${IOS_REGION_LIMIT}, received ${regions.length}`,
        );
      }
      store.setState({ regions });
      reportStates(regions);
    },
  };
}
