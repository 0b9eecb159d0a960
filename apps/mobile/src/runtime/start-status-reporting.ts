import type { Client } from '@daily-routine/client/create-client';
import { reportDeviceStatusEndpoint } from '@daily-routine/domain/devices/endpoints';
import type { DeviceStatus } from '@daily-routine/domain/devices/schemas';
import type { Platform } from '../platform/platform';
import { createRuntimeService, type RuntimeService } from './runtime-service';

/** Tells the server this phone's push token and permissions, at each start and when they change. */
export function startStatusReporting(
  { location, network, notifications }: Platform,
  { api, session }: Client,
): RuntimeService {
  let pushToken: DeviceStatus['pushToken'];
  let reportedJson: string | undefined;

  async function reportStatus(): Promise<void> {
    const account = session.getAccount();
    if (account === null) {
      return;
    }
    const notificationStatus = await notifications.getPermission();
    const locationStatus = await location.getStatus();
    const body = { pushToken, notificationStatus, locationStatus };
    const json = JSON.stringify([account.sessionId, body]);
    if (json !== reportedJson) {
      // If the response is lost, the server may hold either the previous status or this one.
      reportedJson = undefined;
      await api.callEndpoint(reportDeviceStatusEndpoint, { body });
      reportedJson = json;
    }
  }

  async function refreshPushToken(): Promise<void> {
    if (session.getAccount() !== null) {
      pushToken = await notifications.getPushToken();
      await statusService.runNow();
    }
  }

  const connectionTriggers = [session.store.subscribe, network.subscribeToStatus];
  const tokenService = createRuntimeService(refreshPushToken, connectionTriggers);
  const statusService = createRuntimeService(reportStatus, [
    ...connectionTriggers,
    notifications.subscribeToPermission,
    location.subscribeToStatus,
  ]);

  return {
    runNow() {
      // Not awaited: the request for a token has no timeout.
      void tokenService.runNow();
      return statusService.runNow();
    },
    dispose() {
      tokenService.dispose();
      statusService.dispose();
    },
  };
}
