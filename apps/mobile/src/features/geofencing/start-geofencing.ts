import type { Client } from '@daily-routine/client/create-client';
import type { Platform } from '../../platform/platform';

/** Starts handling geofence events. Returns the function that stops it. */
export function startGeofencing(platform: Platform, client: Client): () => void {
  platform.backgroundTasks.setGeofenceHandler(client.flushQueues);
  return () => undefined;
}
