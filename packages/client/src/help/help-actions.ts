import type { AlertPosition, HelpMessage, HelpRequest } from '@daily-routine/domain/alerts/schemas';
import { SECOND_MS } from '@daily-routine/domain/common/dates';
import type { Client } from '../create-client';
import type { HouseholdClient } from '../household/household-client';
import { findOpenAlert, listOwnAlerts, type OwnAlert } from './own-alerts';
import { convertFixToServerTime, isSignificantUpdate } from './positions';

export const FIX_TIMEOUT_MS = 15 * SECOND_MS;
/** The longest that the first attempt waits for the cached position. */
const CACHED_POSITION_TIMEOUT_MS = 300;

const messagesWithPosition: HelpMessage[] = ['come_get_me', 'too_much', 'cannot_talk'];

/** Times are by the device's clock. Neither method rejects. */
export interface PositionSource {
  getLastKnownPosition(): Promise<AlertPosition | null>;
  getCurrentPosition(timeoutMs: number): Promise<AlertPosition | null>;
}

/** Each action is stored before it returns. Its promise resolves after the attempts to send it. */
export interface HelpActions {
  /** Starts "Get me home", or repeats the open request. A practice never replaces a real alert. */
  requestHelp(options: { isPractice: boolean }): Promise<void>;
  sendMessage(message: HelpMessage): Promise<void>;
  /** Updates the open "Get me home" alert, unless `fix` adds little to the position that it has. */
  reportMovement(fix: AlertPosition): Promise<void>;
  markSafe(): Promise<void>;
}

export function createHelpActions(
  { clock, dependencies }: Client,
  household: HouseholdClient,
  positionSource: PositionSource,
): HelpActions {
  const { putReport, removeReport, flushReports, store } = household.alertOutbox.helpRequests;

  function listAlerts(): OwnAlert[] {
    const alerts = household.store.getState().confirmedState?.alerts ?? [];
    return listOwnAlerts(alerts, store.getState().entries);
  }

  function findOpenRequest(): HelpRequest | undefined {
    return findOpenAlert(listAlerts(), 'lost', clock.getNow())?.request;
  }

  /** Without this, an entry that the snapshot never replaces would hide every later alert. */
  function removeAnsweredEntries(kind: HelpRequest['kind']): void {
    for (const { id, report, status } of store.getState().entries) {
      if (report.kind === kind && (status === 'sent' || status === 'refused')) {
        removeReport(id);
      }
    }
  }

  function queueRequest(request: HelpRequest): void {
    putReport(request);
    removeAnsweredEntries(request.kind);
  }

  function createRequestFields(): Omit<HelpRequest, 'kind' | 'isPractice'> {
    const now = clock.getNow();
    const id = dependencies.cryptography.createUuid();
    return { id, createdAt: now, requestedAt: now, position: null, safeAt: null };
  }

  /** Returns false if there is no fix, or the alert has been closed or has a newer position. */
  function attachPosition(alertId: string, fix: AlertPosition | null): boolean {
    const request = listAlerts().find((alert) => alert.request.id === alertId)?.request;
    if (fix === null || request?.safeAt !== null) {
      return false;
    }
    const position = convertFixToServerTime(fix, clock);
    const isLatest = position.recordedAt >= (request.position?.recordedAt ?? '');
    if (isLatest) {
      putReport({ ...request, position });
    }
    return isLatest;
  }

  async function sendWithPosition(request: HelpRequest): Promise<void> {
    queueRequest(request);
    const fallbackTimer = setTimeout(() => void flushReports(), CACHED_POSITION_TIMEOUT_MS);
    attachPosition(request.id, await positionSource.getLastKnownPosition());
    clearTimeout(fallbackTimer);
    const firstAttempt = flushReports();
    if (attachPosition(request.id, await positionSource.getCurrentPosition(FIX_TIMEOUT_MS))) {
      await flushReports();
    }
    await firstAttempt;
  }

  function sendRequest(request: HelpRequest): Promise<void> {
    queueRequest(request);
    return flushReports();
  }

  return {
    async requestHelp({ isPractice }) {
      const openRequest = findOpenRequest();
      if (openRequest?.isPractice === isPractice) {
        await sendWithPosition({ ...openRequest, requestedAt: clock.getNow() });
      } else if (openRequest === undefined || !isPractice) {
        await sendWithPosition({ ...createRequestFields(), kind: 'lost', isPractice });
      }
    },
    sendMessage(message) {
      const openAlert = findOpenAlert(listAlerts(), 'message', clock.getNow());
      const isRepeat =
        openAlert?.request.kind === 'message' &&
        openAlert.request.message === message &&
        openAlert.acknowledgedAt === null;
      const request: HelpRequest = isRepeat
        ? { ...openAlert.request, requestedAt: clock.getNow() }
        : { ...createRequestFields(), kind: 'message', message, isPractice: false };
      return messagesWithPosition.includes(message)
        ? sendWithPosition(request)
        : sendRequest(request);
    },
    async reportMovement(fix) {
      const request = findOpenRequest();
      const position = convertFixToServerTime(fix, clock);
      if (request !== undefined && isSignificantUpdate(request.position, position)) {
        await sendRequest({ ...request, position });
      }
    },
    async markSafe() {
      const request = findOpenRequest();
      if (request !== undefined) {
        await sendRequest({ ...request, safeAt: clock.getNow() });
      }
    },
  };
}
