import type { Coordinates } from '@daily-routine/domain/maps/schemas';

export interface GeofenceRegion extends Coordinates {
  id: string;
  radiusM: number;
}

/** Carries no position and no timestamp. `BackgroundTasks.setGeofenceHandler` receives it. */
export interface GeofenceEvent {
  type: 'enter' | 'exit';
  /** As the operating system holds it, which can be an earlier registration's geometry. */
  region: GeofenceRegion;
}

export interface Geofencing {
  /**
   * Replaces the monitored regions (at most 20); an empty list stops monitoring. Every registration
   * and every process start reports each region's current state as an `enter` or `exit` event.
   * Rejects if `regions` is not empty and background permission is missing. Resolving does not prove
   * that location is switched on.
   */
  setRegions(regions: GeofenceRegion[]): Promise<void>;
}
