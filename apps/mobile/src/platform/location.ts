import type { LocationStatus } from '@daily-routine/domain/devices/schemas';
import type { Coordinates } from '@daily-routine/domain/maps/schemas';

export type { LocationStatus };

export interface Position extends Coordinates {
  accuracyM: number | null;
  recordedAt: string;
}

/** No method rejects for lack of permission or of a fix. */
export interface Location {
  getStatus(): Promise<LocationStatus>;
  /** Shows the system's dialog if it still can; otherwise only Settings can change the status. */
  requestForegroundPermission(): Promise<LocationStatus>;
  /** Requires foreground permission. Android 11 and later open Settings instead of a dialog. */
  requestBackgroundPermission(): Promise<LocationStatus>;
  /** Calls `listener` whenever the status may have changed. Returns the unsubscribe function. */
  subscribeToStatus(listener: () => void): () => void;
  /** Returns the cached fix, of any age, or null. */
  getLastKnownPosition(): Promise<Position | null>;
  /** Returns a fresh fix, or null if none arrives within `timeoutMs`. */
  getCurrentPosition(timeoutMs: number): Promise<Position | null>;
  /** Reports fixes while the app is in the foreground. Returns the unsubscribe function. */
  watchPosition(listener: (position: Position) => void): () => void;
  /** Reports degrees clockwise from north; never, without a compass. Returns the unsubscribe function. */
  watchHeading(listener: (headingDegrees: number) => void): () => void;
}
