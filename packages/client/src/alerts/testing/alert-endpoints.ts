import { applyRepeatedRequest, createHelpAlert } from '@daily-routine/domain/alerts/build-alert';
import {
  listAlertsEndpoint,
  sendHelpRequestEndpoint,
} from '@daily-routine/domain/alerts/endpoints';
import type { Alert } from '@daily-routine/domain/alerts/schemas';
import type { Clock } from '@daily-routine/domain/common/clock';
import { reportTransitionEndpoint } from '@daily-routine/domain/geofencing/endpoints';
import type { Transition } from '@daily-routine/domain/geofencing/schemas';
import { applyChanges, putRow } from '@daily-routine/domain/household/changes';
import { findRow } from '@daily-routine/domain/household/selectors';
import type { MemoryServer } from '../../testing/memory-server';

/** Makes `server` store requests for help. Returns the list in which it records transitions. */
export function serveAlertEndpoints(server: MemoryServer, clock: Clock): Transition[] {
  const transitions: Transition[] = [];
  server.handleEndpoint(sendHelpRequestEndpoint, ({ body }) => {
    const storedAlert = findRow(server.getState(), 'alerts', body.id);
    const alert = storedAlert
      ? applyRepeatedRequest(storedAlert, body, clock.getNow()).alert
      : createHelpAlert(body, clock.getNow());
    server.setState(applyChanges(server.getState(), [putRow('alerts', alert)]));
    return {};
  });
  server.handleEndpoint(reportTransitionEndpoint, ({ body }) => {
    transitions.push(body);
    return {};
  });
  server.handleEndpoint(listAlertsEndpoint, () => ({
    alerts: server.getState().alerts,
    nextCursor: null,
  }));
  return transitions;
}

/** Sets `fields` on every alert, as a parent's acknowledgement or reply would. */
export function updateAlerts(server: MemoryServer, fields: Partial<Alert>): void {
  const state = server.getState();
  server.setState({ ...state, alerts: state.alerts.map((alert) => ({ ...alert, ...fields })) });
}
