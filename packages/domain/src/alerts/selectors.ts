import { sortByKey } from '../common/arrays';
import type { Alert, AlertPosition } from './schemas';

export function getAlertPosition(alert: Alert): AlertPosition | null {
  const { lat, lng, accuracyM, positionRecordedAt } = alert;
  if (lat === null || lng === null || positionRecordedAt === null) {
    return null;
  }
  return { lat, lng, accuracyM, recordedAt: positionRecordedAt };
}

/** True for an alert that the child sent on purpose, and false for a geofence transition. */
export function isHelpAlert({ kind }: Alert): boolean {
  return kind === 'lost' || kind === 'message';
}

export function isUrgent(alert: Alert): boolean {
  return isHelpAlert(alert) && alert.message !== 'ok';
}

/** True while `alert` is a banner for the parents and is eligible for repeated pushes. */
export function needsAttention(alert: Alert): boolean {
  return isUrgent(alert) && alert.acknowledgedAt === null && alert.safeAt === null;
}

export function canReplyTo(alert: Alert): boolean {
  return isHelpAlert(alert) && alert.safeAt === null;
}

/** Newest first by `receivedAt`, because `createdAt` depends on the phone's clock. */
export function sortAlerts(alerts: readonly Alert[]): Alert[] {
  return sortByKey(alerts, (alert) => alert.receivedAt + alert.createdAt + alert.id, 'descending');
}
