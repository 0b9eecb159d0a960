import type { Alert, HelpRequest } from '@daily-routine/domain/alerts/schemas';
import { getAlertPosition, isHelpAlert, sortAlerts } from '@daily-routine/domain/alerts/selectors';
import { sortByKey } from '@daily-routine/domain/common/arrays';
import { getMillisecondsBetween, HOUR_MS } from '@daily-routine/domain/common/dates';
import type { QueueEntry } from '../alerts/report-queue';

/** After this long with no activity, an alert and its replies no longer describe the present. */
const OPEN_DURATIONS_MS = { lost: 3 * HOUR_MS, message: HOUR_MS };

export type DeliveryStatus = QueueEntry<HelpRequest>['status'];

/** An alert as its sender sees it: the child's side from the queue, the parents' from the snapshot. */
export interface OwnAlert extends Pick<Alert, 'acknowledgedAt' | 'acknowledgedByName' | 'replies'> {
  request: HelpRequest;
  /** The status of "I'm safe now" once it is tapped; before that, of the alert itself. */
  deliveryStatus: DeliveryStatus;
  receivedAt: string | null;
}

function convertAlert(alert: Alert): OwnAlert {
  const { id, isPractice, createdAt, requestedAt, safeAt, message } = alert;
  const position = getAlertPosition(alert);
  const fields = { id, isPractice, createdAt, requestedAt, safeAt, position };
  return {
    request:
      message === null ? { ...fields, kind: 'lost' } : { ...fields, kind: 'message', message },
    deliveryStatus: 'sent',
    receivedAt: alert.receivedAt,
    acknowledgedAt: alert.acknowledgedAt,
    acknowledgedByName: alert.acknowledgedByName,
    replies: alert.replies,
  };
}

function applyEntry(storedAlert: OwnAlert | undefined, entry: QueueEntry<HelpRequest>): OwnAlert {
  // A pending position update does not undo the delivery of the alert.
  const isDelivered =
    entry.report.safeAt === null && (entry.wasAccepted || storedAlert !== undefined);
  return {
    receivedAt: null,
    acknowledgedAt: null,
    acknowledgedByName: null,
    replies: [],
    ...storedAlert,
    request: entry.report,
    deliveryStatus: isDelivered ? 'sent' : entry.status,
  };
}

/**
 * Merges the snapshot's `alerts` with the queue's `entries`, oldest first. An alert that is only in
 * the queue counts as the newest, whatever the phone's clock says.
 */
export function listOwnAlerts(alerts: Alert[], entries: QueueEntry<HelpRequest>[]): OwnAlert[] {
  const storedAlerts = sortAlerts(alerts.filter(isHelpAlert)).reverse();
  const alertsById = new Map(storedAlerts.map((alert) => [alert.id, convertAlert(alert)]));
  for (const entry of entries) {
    alertsById.set(entry.id, applyEntry(alertsById.get(entry.id), entry));
  }
  return [...alertsById.values()];
}

export function findLatestAlert(
  alerts: OwnAlert[],
  kind: HelpRequest['kind'],
): OwnAlert | undefined {
  return alerts.filter(({ request }) => request.kind === kind).at(-1);
}

/** True while the alert is unsent, or something happened to it recently. */
export function isCurrent(alert: OwnAlert, now: string): boolean {
  const { request, deliveryStatus } = alert;
  const activityTimes = [
    request.requestedAt,
    request.position?.recordedAt,
    request.safeAt,
    alert.receivedAt,
    alert.replies.at(-1)?.createdAt,
  ];
  const hasRecentActivity = activityTimes.some(
    (time) => time && getMillisecondsBetween(time, now) < OPEN_DURATIONS_MS[request.kind],
  );
  return deliveryStatus === 'queued' || deliveryStatus === 'failed' || hasRecentActivity;
}

/** Returns the latest alert of `kind` if it is current and the child has not closed it. */
export function findOpenAlert(
  alerts: OwnAlert[],
  kind: HelpRequest['kind'],
  now: string,
): OwnAlert | undefined {
  const alert = findLatestAlert(alerts, kind);
  return alert?.request.safeAt === null && isCurrent(alert, now) ? alert : undefined;
}

/** Returns the alert that the child should be led back to from other screens. */
export function findProminentAlert(alerts: OwnAlert[], now: string): OwnAlert | undefined {
  const currentAlerts = alerts.filter((alert) => isCurrent(alert, now));
  const unsentAlert = currentAlerts
    .filter(({ deliveryStatus }) => deliveryStatus !== 'sent')
    .at(-1);
  const messages = currentAlerts.filter(({ request }) => request.kind === 'message');
  const latestMessage = sortByKey(
    messages,
    ({ request, replies }) => replies.at(-1)?.createdAt ?? request.requestedAt,
  ).at(-1);
  return findOpenAlert(alerts, 'lost', now) ?? unsentAlert ?? latestMessage;
}
