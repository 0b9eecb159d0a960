import type { Alert, AlertPosition } from '@daily-routine/domain/alerts/schemas';
import { getAlertPosition } from '@daily-routine/domain/alerts/selectors';
import { getMillisecondsBetween, MINUTE_MS } from '@daily-routine/domain/common/dates';
import { getStraightLine } from '@daily-routine/domain/help/straight-line';
import type { HouseholdState } from '@daily-routine/domain/household/state';
import { findHome } from '@daily-routine/domain/places/selectors';
import { formatAge } from '../format/dates';
import { formatDistance } from '../maps/format-distance';
import type { MapMarker } from '../maps/map-view-props';
import { getDirectionsUrl } from './map-links';

const STALE_POSITION_AGE_MS = 10 * MINUTE_MS;
/** The address of a less accurate fix would send a parent to the wrong street. */
const MAX_ADDRESS_ACCURACY_M = 250;

export interface AlertLocation {
  markers: MapMarker[];
  title: string;
  /** The accuracy and the age of the position. */
  detail: string;
  staleWarning: string | null;
  directionsUrl: string;
}

interface LocationContext {
  state: HouseholdState;
  childName: string;
  now: string;
  isUrgent: boolean;
}

/** Returns the pin and accuracy circle of `alert`, or nothing if it has no position. */
export function listAlertMarkers(alert: Alert): MapMarker[] {
  const coordinates = getAlertPosition(alert);
  const radiusM = alert.accuracyM ?? undefined;
  return coordinates === null ? [] : [{ id: alert.id, kind: 'pin', coordinates, radiusM }];
}

function describePosition(
  position: AlertPosition,
  address: string | null,
  state: HouseholdState,
): string {
  if ((position.accuracyM ?? 0) > MAX_ADDRESS_ACCURACY_M) {
    return 'Somewhere inside the circle';
  }
  if (address !== null) {
    return `Near ${address}`;
  }
  const home = findHome(state);
  if (home === undefined) {
    return 'At the pin on the map';
  }
  const { distanceM, directionName } = getStraightLine(home, position);
  return `${formatDistance(distanceM, state.household.countryCode)} ${directionName} of ${home.name}`;
}

export function describeLocation(
  alert: Alert,
  { state, childName, now, isUrgent }: LocationContext,
): AlertLocation | null {
  const position = getAlertPosition(alert);
  if (position === null) {
    return null;
  }
  const { accuracyM, recordedAt } = position;
  const { countryCode } = state.household;
  const accuracyText =
    accuracyM === null ? 'Accuracy unknown' : `Within ${formatDistance(accuracyM, countryCode)}`;
  const isStale = isUrgent && getMillisecondsBetween(recordedAt, now) >= STALE_POSITION_AGE_MS;
  return {
    markers: listAlertMarkers(alert),
    title: describePosition(position, alert.address, state),
    detail: `${accuracyText} · ${formatAge(recordedAt, now)}`,
    staleWarning: isStale ? `${childName} may have moved since then.` : null,
    directionsUrl: getDirectionsUrl(position),
  };
}
