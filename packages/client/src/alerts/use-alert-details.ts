import {
  type Alert,
  type AlertPosition,
  POSITION_RETENTION_DAYS,
} from '@daily-routine/domain/alerts/schemas';
import { getAlertPosition, isUrgent } from '@daily-routine/domain/alerts/selectors';
import { getAlertTitle } from '@daily-routine/domain/alerts/wording';
import { sortByKey } from '@daily-routine/domain/common/arrays';
import { DAY_MS, getMillisecondsBetween, MINUTE_MS } from '@daily-routine/domain/common/dates';
import { getStraightLine } from '@daily-routine/domain/help/straight-line';
import type { HouseholdState } from '@daily-routine/domain/household/state';
import { findHome } from '@daily-routine/domain/places/selectors';
import { formatAge } from '../format/dates';
import { useFormatters } from '../format/use-formatters';
import { useChildName, useHouseholdState } from '../household/hooks';
import { formatDistance } from '../maps/format-distance';
import type { MapMarker } from '../maps/map-view-props';
import { useNow } from '../time/hooks';
import { getDirectionsUrl } from './map-links';
import { alertMessages } from './messages';
import { getAlertPicture } from './use-alert-summaries';

const NOTABLE_DELAY_MS = 2 * MINUTE_MS;
const STALE_POSITION_AGE_MS = 10 * MINUTE_MS;
/** The address of a vaguer fix would send a parent to the wrong street. */
const MAX_ADDRESS_ACCURACY_M = 250;

interface AlertLocation {
  markers: MapMarker[];
  title: string;
  /** The accuracy and the age of the position. */
  detail: string;
  staleWarning: string | null;
  directionsUrl: string;
}

export interface AlertDetails {
  title: string;
  subtitle: string;
  picture: string;
  tone: 'urgent' | 'practice' | 'safe' | 'neutral';
  location: AlertLocation | null;
  /** Shown if `location` is null. */
  noLocationReason: string;
  /** What has happened, oldest first. */
  events: { timeText: string; text: string }[];
}

/** Returns the pin and accuracy circle of `alert`, or nothing if it has no position. */
export function listAlertMarkers(alert: Alert): MapMarker[] {
  const coordinates = getAlertPosition(alert);
  const radiusM = alert.accuracyM ?? undefined;
  return coordinates === null ? [] : [{ id: alert.id, kind: 'pin', coordinates, radiusM }];
}

function listEvents(alert: Alert, childName: string): { timestamp: string; text: string }[] {
  const { createdAt, receivedAt, requestedAt, acknowledgedAt, safeAt, replies } = alert;
  const firstText =
    alert.kind === 'lost' ? `${childName} tapped “Get me home”` : getAlertTitle(alert, childName);
  const events = [{ timestamp: createdAt, text: firstText }];
  if (getMillisecondsBetween(createdAt, receivedAt) >= NOTABLE_DELAY_MS) {
    events.push({ timestamp: receivedAt, text: 'The alert reached you' });
  }
  if (requestedAt !== createdAt) {
    events.push({ timestamp: requestedAt, text: `${childName} asked again` });
  }
  if (acknowledgedAt !== null) {
    events.push({ timestamp: acknowledgedAt, text: `Seen by ${alert.acknowledgedByName}` });
  }
  for (const reply of replies) {
    events.push({
      timestamp: reply.createdAt,
      text: `${reply.parentName} replied: “${reply.text}”`,
    });
  }
  if (safeAt !== null) {
    events.push({ timestamp: safeAt, text: `${childName} tapped “I'm safe now”` });
  }
  return sortByKey(events, (event) => event.timestamp);
}

function getTone(alert: Alert): AlertDetails['tone'] {
  if (alert.safeAt !== null) {
    return 'safe';
  }
  if (alert.isPractice) {
    return 'practice';
  }
  return isUrgent(alert) ? 'urgent' : 'neutral';
}

function getNoLocationReason(alert: Alert, childName: string, now: string): string {
  if (getMillisecondsBetween(alert.receivedAt, now) >= POSITION_RETENTION_DAYS * DAY_MS) {
    return alertMessages.retention;
  }
  return alert.kind === 'lost' && alert.safeAt === null
    ? `${childName}’s phone has not found where it is. A map appears here if it does.`
    : 'This alert was sent without a location.';
}

function describeWhereabouts(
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

function describeLocation(
  alert: Alert,
  { state, childName, now }: { state: HouseholdState; childName: string; now: string },
): AlertLocation | null {
  const position = getAlertPosition(alert);
  if (position === null) {
    return null;
  }
  const { accuracyM, recordedAt } = position;
  const { countryCode } = state.household;
  const accuracyText =
    accuracyM === null ? 'Accuracy unknown' : `Within ${formatDistance(accuracyM, countryCode)}`;
  const isStale =
    getTone(alert) === 'urgent' && getMillisecondsBetween(recordedAt, now) >= STALE_POSITION_AGE_MS;
  return {
    markers: listAlertMarkers(alert),
    title: describeWhereabouts(position, alert.address, state),
    detail: `${accuracyText} · ${formatAge(recordedAt, now)}`,
    staleWarning: isStale ? `${childName} may have moved since then.` : null,
    directionsUrl: getDirectionsUrl(position),
  };
}

export function useAlertDetails(alert: Alert): AlertDetails {
  const state = useHouseholdState();
  const childName = useChildName();
  const now = useNow();
  const { formatTimestamp } = useFormatters();
  const latestAt = alert.safeAt ?? alert.requestedAt;
  return {
    title: getAlertTitle(alert, childName),
    subtitle: `${formatTimestamp(latestAt)} · ${formatAge(latestAt, now)}`,
    picture: getAlertPicture(alert, state.places),
    tone: getTone(alert),
    location: describeLocation(alert, { state, childName, now }),
    noLocationReason: getNoLocationReason(alert, childName, now),
    events: listEvents(alert, childName).map(({ timestamp, text }) => ({
      timeText: formatTimestamp(timestamp),
      text,
    })),
  };
}
