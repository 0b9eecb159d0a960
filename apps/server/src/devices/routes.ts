import {
  getDeviceSummaryEndpoint,
  getNotificationPreferencesEndpoint,
  listDevicesEndpoint,
  reportDeviceStatusEndpoint,
  signOutDeviceEndpoint,
  updateNotificationPreferencesEndpoint,
} from '@daily-routine/domain/devices/endpoints';
import { canSignOutDevice, summarizeDevices } from '@daily-routine/domain/devices/selectors';
import type { FastifyInstance } from 'fastify';
import { endSession } from '../auth/session-lifecycle';
import type { ServerContext } from '../context';
import { ForbiddenError } from '../http/errors';
import { registerEndpoint } from '../http/register-endpoint';
import { listDevices, updateDeviceStatus } from './queries';

export function registerDeviceRoutes(server: FastifyInstance, context: ServerContext): void {
  registerSessionRoutes(server, context);
  registerPreferenceRoutes(server, context);
}

function registerSessionRoutes(server: FastifyInstance, { database }: ServerContext): void {
  registerEndpoint(server, reportDeviceStatusEndpoint, async ({ session, body }) => {
    await database
      .transaction()
      .execute((transaction) => updateDeviceStatus(transaction, session, body));
    return {};
  });

  registerEndpoint(server, getDeviceSummaryEndpoint, async ({ params }) =>
    summarizeDevices(await listDevices(database, params.householdId)),
  );

  registerEndpoint(server, listDevicesEndpoint, async ({ params }) => ({
    devices: await listDevices(database, params.householdId),
  }));

  registerEndpoint(server, signOutDeviceEndpoint, async ({ session, params }) => {
    const devices = await listDevices(database, params.householdId);
    const device = devices.find(({ sessionId }) => sessionId === params.sessionId);
    // A repeated request succeeds, because the first response may have been lost.
    if (device === undefined) {
      return {};
    }
    if (!canSignOutDevice(device, session.userId)) {
      throw new ForbiddenError(
        `The session belongs to another parent: sessionId=${device.sessionId}`,
      );
    }
    await database
      .transaction()
      .execute((transaction) => endSession(transaction, device.sessionId));
    return {};
  });
}

function registerPreferenceRoutes(server: FastifyInstance, { database }: ServerContext): void {
  registerEndpoint(server, getNotificationPreferencesEndpoint, ({ session }) =>
    database
      .selectFrom('householdMembers')
      .select(['receivesRedemptions', 'receivesAwaitingTasks'])
      .where('householdId', '=', session.householdId)
      .where('userId', '=', session.userId)
      .executeTakeFirstOrThrow(),
  );

  registerEndpoint(server, updateNotificationPreferencesEndpoint, async ({ session, body }) => {
    await database
      .updateTable('householdMembers')
      .set(body)
      .where('householdId', '=', session.householdId)
      .where('userId', '=', session.userId)
      .execute();
    return body;
  });
}
