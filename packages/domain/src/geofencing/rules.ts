import { getDistance } from 'geolib';
import type { AlertPosition } from '../alerts/schemas';
import { MINUTE_MS } from '../common/dates';
import type { Place } from '../places/schemas';
import type { TransitionKind } from './schemas';

/** Two alerts for the same place and kind are at least this far apart in event time. */
export const DEBOUNCE_WINDOW_MS = 10 * MINUTE_MS;

const MAX_RELIABLE_ACCURACY_M = 100;
/**
 * How far on the wrong side of the boundary a fix must be to overrule the operating system, which
 * can report a crossing early and does not report it a second time.
 */
const CONTRADICTION_MARGINS_M = { geofence_exit: 50, geofence_enter: 200 };

export function isAlertEnabled({ alertOn }: { alertOn: string }, kind: TransitionKind): boolean {
  return alertOn === 'both' || kind === `geofence_${alertOn}`;
}

/** Compares a transition that the operating system reported with a fresh fix, if there is one. */
export function verifyTransition(
  place: Place,
  kind: TransitionKind,
  position: AlertPosition | null,
): 'plausible' | 'uncertain' | 'contradicted' {
  if (position === null || position.accuracyM === null || position.accuracyM < 0) {
    return 'plausible';
  }
  const distanceOutsideM = getDistance(place, position) - place.radiusM;
  const distancePastBoundaryM = kind === 'geofence_exit' ? distanceOutsideM : -distanceOutsideM;
  if (distancePastBoundaryM + position.accuracyM < -CONTRADICTION_MARGINS_M[kind]) {
    return 'contradicted';
  }
  const isInconclusive =
    position.accuracyM > MAX_RELIABLE_ACCURACY_M && position.accuracyM > distancePastBoundaryM;
  return isInconclusive ? 'uncertain' : 'plausible';
}
