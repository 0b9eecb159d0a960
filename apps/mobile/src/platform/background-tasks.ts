import type { GeofenceEvent } from './geofencing';

export type WakeReason = 'periodic' | 'push' | 'geofence_error';

/**
 * Work that the operating system starts, possibly with no UI mounted. An event that arrives before
 * its handler is set waits for it. The process may be suspended once the handler's promise settles,
 * and after about 10 seconds in any case.
 */
export interface BackgroundTasks {
  /** Asks the operating system for periodic wakes and for wakes on data-only pushes. */
  register(): Promise<void>;
  setWakeHandler(handler: (reason: WakeReason) => Promise<void>): void;
  setGeofenceHandler(handler: (event: GeofenceEvent) => Promise<void>): void;
}
