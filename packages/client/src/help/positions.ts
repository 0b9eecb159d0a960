import type { AlertPosition } from '@daily-routine/domain/alerts/schemas';
import {
  addMilliseconds,
  getMillisecondsBetween,
  MINUTE_MS,
} from '@daily-routine/domain/common/dates';
import { getDistance } from 'geolib';
import type { CorrectedClock } from '../time/corrected-clock';

const MIN_UPDATE_DISTANCE_M = 75;
const MIN_UPDATE_INTERVAL_MS = 2 * MINUTE_MS;

/** A fix is stamped by the device's clock, whose error would otherwise distort its age. */
export function convertFixToServerTime(fix: AlertPosition, clock: CorrectedClock): AlertPosition {
  const now = clock.getNow();
  const offsetMs = getMillisecondsBetween(clock.convertToDeviceTime(now), now);
  return { ...fix, recordedAt: addMilliseconds(fix.recordedAt, offsetMs) };
}

export function isSignificantUpdate(previous: AlertPosition | null, next: AlertPosition): boolean {
  if (previous === null) {
    return true;
  }
  const elapsedMs = getMillisecondsBetween(previous.recordedAt, next.recordedAt);
  const hasMoved = elapsedMs >= 0 && getDistance(previous, next) >= MIN_UPDATE_DISTANCE_M;
  return hasMoved || elapsedMs >= MIN_UPDATE_INTERVAL_MS;
}
