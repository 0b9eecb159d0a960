import { getDistance } from 'geolib';
import { getMillisecondsBetween, MINUTE_MS } from '../common/dates';
import type { Alert, AlertPosition, HelpRequest } from './schemas';
import { getAlertPosition } from './selectors';

/** A tap sooner than this after the previous request or its acknowledgement alerts nobody again. */
const RENEWAL_INTERVAL_MS = 5 * MINUTE_MS;
const SAME_ADDRESS_DISTANCE_M = 20;

export function capTimestamp(timestamp: string, now: string): string {
  return timestamp < now ? timestamp : now;
}

/** Builds an alert that was received at `now`, with no position. */
export function createAlert(
  fields: Pick<Alert, 'id' | 'kind' | 'createdAt'> & Partial<Alert>,
  now: string,
): Alert {
  const createdAt = capTimestamp(fields.createdAt, now);
  return {
    isPractice: false,
    message: null,
    placeId: null,
    placeName: null,
    isUncertain: false,
    lat: null,
    lng: null,
    accuracyM: null,
    positionRecordedAt: null,
    address: null,
    requestedAt: createdAt,
    receivedAt: now,
    acknowledgedAt: null,
    acknowledgedByName: null,
    replies: [],
    safeAt: null,
    ...fields,
    createdAt,
  };
}

/** Returns `alert` unchanged if `position` is null or older than the one that it has. */
export function applyPosition(alert: Alert, position: AlertPosition | null, now: string): Alert {
  const storedPosition = getAlertPosition(alert);
  if (position === null || position.recordedAt < (storedPosition?.recordedAt ?? '')) {
    return alert;
  }
  const hasSameAddress =
    storedPosition !== null && getDistance(storedPosition, position) <= SAME_ADDRESS_DISTANCE_M;
  return {
    ...alert,
    lat: position.lat,
    lng: position.lng,
    accuracyM: position.accuracyM,
    positionRecordedAt: capTimestamp(position.recordedAt, now),
    address: hasSameAddress ? alert.address : null,
  };
}

export function createHelpAlert(request: HelpRequest, now: string): Alert {
  const { id, kind, isPractice, createdAt } = request;
  const message = request.kind === 'message' ? request.message : null;
  const safeAt = request.safeAt === null ? null : capTimestamp(request.safeAt, now);
  const alert = createAlert({ id, kind, isPractice, createdAt, message, safeAt }, now);

  // The child can renew a request while it is still unsent, and it must not then look hours old.
  const requestedAt = capTimestamp(request.requestedAt, now);
  const wasRenewed = getMillisecondsBetween(alert.createdAt, requestedAt) >= RENEWAL_INTERVAL_MS;
  return applyPosition(wasRenewed ? { ...alert, requestedAt } : alert, request.position, now);
}

/** True if a tap at `requestedAt` needs a new answer from the parents. */
export function isRenewal(alert: Alert, requestedAt: string): boolean {
  const previousEventAt = alert.acknowledgedAt ?? alert.requestedAt;
  return (
    requestedAt > alert.receivedAt &&
    getMillisecondsBetween(previousEventAt, requestedAt) >= RENEWAL_INTERVAL_MS
  );
}

/** Applies a repeat of the request that created `storedAlert`. A closed alert never changes. */
export function applyRepeatedRequest(
  storedAlert: Alert,
  request: HelpRequest,
  now: string,
): { alert: Alert; shouldNotify: boolean } {
  if (storedAlert.safeAt !== null) {
    return { alert: storedAlert, shouldNotify: false };
  }
  const alert = applyPosition(storedAlert, request.position, now);
  if (request.safeAt !== null) {
    return { alert: { ...alert, safeAt: capTimestamp(request.safeAt, now) }, shouldNotify: true };
  }
  const requestedAt = capTimestamp(request.requestedAt, now);
  if (!isRenewal(alert, requestedAt)) {
    return { alert, shouldNotify: false };
  }
  return {
    alert: { ...alert, requestedAt, acknowledgedAt: null, acknowledgedByName: null },
    shouldNotify: true,
  };
}
