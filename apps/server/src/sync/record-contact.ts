import { getMillisecondsBetween, MINUTE_MS } from '@daily-routine/domain/common/dates';
import type { HouseholdSession } from '../auth/session';
import type { Database } from '../database/database';
import { publishHouseholdMessage } from '../realtime/notifications';

/** `lastContactAt` is shown in minutes, so most syncs need no write. */
const CONTACT_RESOLUTION_MS = MINUTE_MS;

/** Records that the device is connected and, for a child's phone, which `version` it has. */
export async function recordContact(
  database: Database,
  session: HouseholdSession,
  version: string,
  now: string,
): Promise<void> {
  const hasNewVersion = session.role === 'child' && session.syncedVersion !== version;
  const isRecent =
    Math.abs(getMillisecondsBetween(session.lastContactAt, now)) < CONTACT_RESOLUTION_MS;
  if (isRecent && !hasNewVersion) {
    return;
  }
  await database
    .updateTable('sessions')
    .set({ lastContactAt: now, syncedVersion: version })
    .where('id', '=', session.id)
    .execute();
  if (session.role === 'child') {
    await publishHouseholdMessage(database, {
      type: 'devices_changed',
      householdId: session.householdId,
    });
  }
}
