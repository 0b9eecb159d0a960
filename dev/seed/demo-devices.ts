import { addMilliseconds, MINUTE_MS } from '@daily-routine/domain/common/dates';
import { createSession } from '@daily-routine/server/src/auth/session-lifecycle';
import type { FastifyInstance } from 'fastify';
import type { DemoHousehold } from './demo-households';

const CONTACT_AGE_MS = 4 * MINUTE_MS;

/** Gives the child and one parent a phone that has just synced, in place of those of an earlier run. */
export async function seedDemoDevices(server: FastifyInstance, demo: DemoHousehold): Promise<void> {
  const { database, clock } = server.context;
  const contactAt = addMilliseconds(clock.getNow(), -CONTACT_AGE_MS);
  const phones = [
    { userId: demo.child.id, deviceName: 'Pixel 8a' },
    { userId: demo.dad.id, deviceName: 'iPhone 15' },
  ];

  for (const { userId, deviceName } of phones) {
    // The developer may have removed the member or deleted the household.
    const household = await database
      .selectFrom('householdMembers')
      .innerJoin('households', 'households.id', 'householdMembers.householdId')
      .select('households.version')
      .where('householdId', '=', demo.id)
      .where('userId', '=', userId)
      .executeTakeFirst();
    if (household === undefined) {
      continue;
    }
    await database
      .deleteFrom('sessions')
      .where('userId', '=', userId)
      .where('deviceName', '=', deviceName)
      .execute();
    const { sessionId } = await createSession(
      database,
      { userId, clientKind: 'phone', deviceName },
      contactAt,
    );
    await database
      .updateTable('sessions')
      .set({
        pushToken: `ExponentPushToken[${sessionId}]`,
        notificationStatus: 'granted',
        locationStatus: 'always',
        syncedVersion: household.version,
      })
      .where('id', '=', sessionId)
      .execute();
  }
}
