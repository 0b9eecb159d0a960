import { type Alert, POSITION_RETENTION_DAYS } from '@daily-routine/domain/alerts/schemas';
import { isUrgent } from '@daily-routine/domain/alerts/selectors';
import { getAlertTitle } from '@daily-routine/domain/alerts/wording';
import { sortByKey } from '@daily-routine/domain/common/arrays';
import { DAY_MS, getMillisecondsBetween, MINUTE_MS } from '@daily-routine/domain/common/dates';
import { formatAge } from '../format/dates';
import { useFormatters } from '../format/use-formatters';
import { useChildName, useHouseholdState } from '../household/hooks';
import { useNow } from '../time/hooks';
import { describeLocation, type AlertLocation } from './alert-location';
import { alertMessages } from './messages';
import { getAlertPicture } from './use-alert-summaries';

const MIN_DISPLAYED_DELAY_MS = 2 * MINUTE_MS;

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

function listEvents(alert: Alert, childName: string): { timestamp: string; text: string }[] {
  const { createdAt, receivedAt, requestedAt, acknowledgedAt, safeAt, replies } = alert;
  const firstText =
    alert.kind === 'lost' ? `${childName} tapped “Get me home”` : getAlertTitle(alert, childName);
  const events = [{ timestamp: createdAt, text: firstText }];
  if (getMillisecondsBetween(createdAt, receivedAt) >= MIN_DISPLAYED_DELAY_MS) {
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
    ? `${childName}'s phone has not found where it is. A map appears here if it does.`
    : 'This alert was sent without a location.';
}

export function useAlertDetails(alert: Alert): AlertDetails {
  const state = useHouseholdState();
  const childName = useChildName();
  const now = useNow();
  const { formatTimestamp } = useFormatters();
  const tone = getTone(alert);
  const latestAt = alert.safeAt ?? alert.requestedAt;
  return {
    title: getAlertTitle(alert, childName),
    subtitle: `${formatTimestamp(latestAt)} · ${formatAge(latestAt, now)}`,
    picture: getAlertPicture(alert, state.places),
    tone,
    location: describeLocation(alert, { state, childName, now, isUrgent: tone === 'urgent' }),
    noLocationReason: getNoLocationReason(alert, childName, now),
    events: listEvents(alert, childName).map(({ timestamp, text }) => ({
      timeText: formatTimestamp(timestamp),
      text,
    })),
  };
}
