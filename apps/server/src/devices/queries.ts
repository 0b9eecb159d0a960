import type { Device, DeviceStatus } from '@daily-routine/domain/devices/schemas';
import type { Session } from '../auth/session';
import { publishDevicesChanged } from '../auth/session-lifecycle';
import type { Database } from '../database/database';

/** Lists the sessions of the household's active members, most recently connected first. */
export async function listDevices(database: Database, householdId: string): Promise<Device[]> {
  const rows = await database
    .selectFrom('householdMembers')
    .innerJoin('households', 'households.id', 'householdMembers.householdId')
    .innerJoin('users', 'users.id', 'householdMembers.userId')
    .innerJoin('sessions', 'sessions.userId', 'users.id')
    .select([
      'sessions.id as sessionId',
      'sessions.userId',
      'users.displayName as userName',
      'users.role',
      'sessions.clientKind',
      'sessions.deviceName',
      'sessions.lastContactAt',
      'sessions.notificationStatus',
      'sessions.locationStatus',
      'sessions.pushToken',
      'sessions.syncedVersion',
      'households.version',
    ])
    .where('householdMembers.householdId', '=', householdId)
    .where('users.active', '=', true)
    .orderBy('sessions.lastContactAt', 'desc')
    .orderBy('sessions.createdAt', 'desc')
    .execute();

  return rows.map(({ pushToken, syncedVersion, version, ...device }) => ({
    ...device,
    hasLatestChanges: syncedVersion === version,
    canReceivePush: pushToken !== null && device.notificationStatus === 'granted',
  }));
}

export async function updateDeviceStatus(
  transaction: Database,
  session: Session,
  status: DeviceStatus,
): Promise<void> {
  // A phone keeps its push token when somebody else signs in on it.
  if (status.pushToken) {
    await clearPushToken(transaction, status.pushToken);
  }
  await transaction.updateTable('sessions').set(status).where('id', '=', session.id).execute();
  await publishDevicesChanged(transaction, session.userId);
}

export async function clearPushToken(database: Database, pushToken: string): Promise<void> {
  const session = await database
    .updateTable('sessions')
    .set({ pushToken: null })
    .where('pushToken', '=', pushToken)
    .returning('userId')
    .executeTakeFirst();
  if (session !== undefined) {
    await publishDevicesChanged(database, session.userId);
  }
}
