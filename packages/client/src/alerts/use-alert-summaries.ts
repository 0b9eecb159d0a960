import type { Alert } from '@daily-routine/domain/alerts/schemas';
import { needsAttention, sortAlerts } from '@daily-routine/domain/alerts/selectors';
import { getAlertLabel } from '@daily-routine/domain/alerts/wording';
import type { Place } from '@daily-routine/domain/places/schemas';
import { useFormatters } from '../format/use-formatters';
import { useHouseholdState } from '../household/hooks';
import { helpMessagePictures } from './messages';

/** One row of a list of alerts. */
export interface AlertSummary {
  alert: Alert;
  label: string;
  picture: string;
  subtitle: string;
  isUnseen: boolean;
  needsAttention: boolean;
}

export function getAlertPicture(alert: Alert, places: Place[]): string {
  if (alert.message !== null) {
    return helpMessagePictures[alert.message];
  }
  if (alert.kind === 'lost') {
    return 'ring-buoy';
  }
  return places.find(({ id }) => id === alert.placeId)?.icon ?? 'round-pushpin';
}

export function summarizeAlert(alert: Alert, places: Place[], timeText: string): AlertSummary {
  const subtitleParts = [
    timeText,
    alert.safeAt !== null && 'Safe now',
    alert.acknowledgedByName !== null && `Seen by ${alert.acknowledgedByName}`,
  ];
  return {
    alert,
    label: getAlertLabel(alert),
    picture: getAlertPicture(alert, places),
    subtitle: subtitleParts.filter(Boolean).join(' · '),
    isUnseen: alert.acknowledgedAt === null,
    needsAttention: needsAttention(alert),
  };
}

export function useRecentAlerts(count: number): AlertSummary[] {
  const { alerts, places } = useHouseholdState();
  const { formatTimestamp } = useFormatters();
  return sortAlerts(alerts)
    .slice(0, count)
    .map((alert) => summarizeAlert(alert, places, formatTimestamp(alert.createdAt)));
}

/** Counts within the snapshot, which holds only recent and unanswered urgent alerts. */
export function useUnseenAlertCount(): number {
  return useHouseholdState().alerts.filter((alert) => alert.acknowledgedAt === null).length;
}
