import { reportDeviceStatusEndpoint } from '@daily-routine/domain/devices/endpoints';
import type { DeviceStatus } from '@daily-routine/domain/devices/schemas';
import { syncEndpoint } from '@daily-routine/domain/sync/endpoints';
import type { Envelope } from '@daily-routine/domain/sync/schemas';
import type { TestHousehold, TestSession } from '../../testing/accounts';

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

export async function syncAs(
  household: TestHousehold,
  role: 'child' | 'parent',
  ...mutations: Envelope[]
): Promise<void> {
  const body = { version: null, mutations };
  const { results } = await household[role].call(syncEndpoint, { params: household.params, body });
  if (results.some(({ outcome }) => outcome.status === 'rejected')) {
    throw new Error(`A mutation was rejected: results=${JSON.stringify(results)}`);
  }
}
