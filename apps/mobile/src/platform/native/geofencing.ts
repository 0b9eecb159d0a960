import { startGeofencingAsync } from 'expo-location';
import { isTaskRegisteredAsync, unregisterTaskAsync } from 'expo-task-manager';
import type { Geofencing } from '../geofencing';
import { GEOFENCE_TASK_NAME } from './background-tasks';

/** Unlike `stopGeofencingAsync`, this works on Android after background permission is revoked. */
async function stopGeofencing(): Promise<void> {
  if (await isTaskRegisteredAsync(GEOFENCE_TASK_NAME)) {
    await unregisterTaskAsync(GEOFENCE_TASK_NAME);
  }
}

export const nativeGeofencing: Geofencing = {
  async setRegions(regions) {
    if (regions.length === 0) {
      await stopGeofencing();
      return;
    }
    await startGeofencingAsync(
      GEOFENCE_TASK_NAME,
      regions.map(({ id, lat, lng, radiusM }) => ({
        identifier: id,
        latitude: lat,
        longitude: lng,
        radius: radiusM,
        notifyOnEnter: true,
        notifyOnExit: true,
      })),
    );
  },
};
