import { reportDeviceStatusEndpoint } from '@daily-routine/domain/devices/endpoints';
import type { DeviceStatus } from '@daily-routine/domain/devices/schemas';
import type { TestSession } from '../../testing/accounts';

/** Reports a push token for `session`, with every permission unless `overrides` says otherwise. */
export async function registerPushToken(
  session: TestSession,
  overrides: Partial<DeviceStatus> = {},
): Promise<string> {
  const pushToken = overrides.pushToken ?? `ExponentPushToken[${session.sessionId}]`;
  await session.call(reportDeviceStatusEndpoint, {
    body: { notificationStatus: 'granted', locationStatus: 'always', ...overrides, pushToken },
  });
  return pushToken;
}
