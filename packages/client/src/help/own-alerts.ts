import { isRenewal } from '@daily-routine/domain/alerts/build-alert';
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
  /** When the parents were last alerted. Null until the snapshot has the alert. */
  sentAt: string | null;
}

function convertAlert(alert: Alert): OwnAlert {
  const { id, isPractice, createdAt, requestedAt, safeAt, message } = alert;
  const position = getAlertPosition(alert);
  const fields = { id, isPractice, createdAt, requestedAt, safeAt, position };
  return {
    request:
      message === null ? { ...fields, kind: 'lost' } : { ...fields, kind: 'message', message },
    deliveryStatus: 'sent',
    sentAt: requestedAt > alert.receivedAt ? requestedAt : alert.receivedAt,
    acknowledgedAt: alert.acknowledgedAt,
    acknowledgedByName: alert.acknowledgedByName,
    replies: alert.replies,
  };
}

/** True if the parents already have everything in `entry` except, perhaps, its position. */
function isDelivered(
  { report, wasAccepted }: QueueEntry<HelpRequest>,
  storedAlert: Alert | undefined,
): boolean {
  if (report.safeAt !== null) {
    return false;
  }
  return storedAlert === undefined ? wasAccepted : !isRenewal(storedAlert, report.requestedAt);
}

function convertEntry(entry: QueueEntry<HelpRequest>, storedAlert: Alert | undefined): OwnAlert {
  return {
    sentAt: null,
    acknowledgedAt: null,
    acknowledgedByName: null,
    replies: [],
    ...(storedAlert && convertAlert(storedAlert)),
    request: entry.report,
    deliveryStatus: isDelivered(entry, storedAlert) ? 'sent' : entry.status,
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
    const storedAlert = alerts.find(({ id }) => id === entry.id);
    alertsById.set(entry.id, convertEntry(entry, storedAlert));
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
    alert.sentAt,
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
