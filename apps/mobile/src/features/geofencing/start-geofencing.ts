import type { Client } from '@daily-routine/client/create-client';
import type { GeofenceRegion } from '../../platform/geofencing';
import type { Platform } from '../../platform/platform';
import { getChildHousehold, subscribeToChildHousehold } from '../../runtime/child-household';
import { createRuntimeService } from '../../runtime/runtime-service';
import { getGeometryKey } from './region-states';
import { createTransitionDetector, type TransitionDetector } from './transition-detector';

/** Reads the confirmed snapshot, so that an edit which the server has not accepted changes nothing. */
function listRegions(client: Client): GeofenceRegion[] {
  const places = getChildHousehold(client)?.store.getState().confirmedState?.places ?? [];
  return places.map(({ id, lat, lng, radiusM }) => ({ id, lat, lng, radiusM }));
}

/** Watches the places of a signed-in child, with or without UI. Returns the function that stops it. */
export function startGeofencing(platform: Platform, client: Client): () => void {
  const { appState, backgroundTasks, geofencing, location } = platform;
  let detector: TransitionDetector | null = null;
  /** Identifies the regions and the location status of the last registration. */
  let registrationKey: string | null = null;

  function updateDetector(): void {
    const household = getChildHousehold(client);
    if (household !== (detector?.household ?? null)) {
      detector?.clearStates();
      detector = household && createTransitionDetector(client, household, location);
    }
  }

  async function registerRegions(): Promise<void> {
    const status = await location.getStatus();
    const regions = listRegions(client);
    const key = [status, ...regions.map(getGeometryKey)].join(';');
    if (key === registrationKey) {
      return;
    }
    try {
      await geofencing.setRegions(regions);
    } catch (error) {
      // Without permission the failure is expected, and the Help screen reports it.
      if (status === 'always') {
        throw error;
      }
    }
    registrationKey = key;
  }

  /** Android can drop geofences without notice, so every foreground registers them again. */
  function subscribeToForeground(listener: () => void): () => void {
    return appState.subscribe((status) => {
      if (status === 'foreground') {
        registrationKey = null;
        listener();
      }
    });
  }

  updateDetector();
  const unsubscribeFromHouseholds = client.households.store.subscribe(updateDetector);
  backgroundTasks.setGeofenceHandler(async (event) => {
    await detector?.handleEvent(event);
    await client.flushQueues();
  });

  const registration = createRuntimeService(registerRegions, [
    (listener) => subscribeToChildHousehold(client, listener),
    location.subscribeToStatus,
    subscribeToForeground,
  ]);
  void registration.runNow();

  return () => {
    unsubscribeFromHouseholds();
    registration.dispose();
  };
}
