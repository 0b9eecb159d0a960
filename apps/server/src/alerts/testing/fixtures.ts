import {
  acknowledgeAlertsEndpoint,
  listAlertsEndpoint,
  sendHelpRequestEndpoint,
} from '@daily-routine/domain/alerts/endpoints';
import type { Alert, HelpRequest } from '@daily-routine/domain/alerts/schemas';
import { buildLostRequest, buildPosition } from '@daily-routine/domain/alerts/testing/builders';
import { registerPushToken } from '../../devices/testing/phones';
import { insertSession } from '../../testing/accounts';
import { test as serverTest } from '../../testing/fixtures';
import { sweepAlerts } from '../sweep';

interface AlertDriver {
  /** The push token of the parent's phone. */
  parentToken: string;
  sendRequest(request: HelpRequest): Promise<unknown>;
  acknowledgeAlert(alertId: string): Promise<unknown>;
  /** Returns the first page of the inbox. */
  listAlerts(): Promise<Alert[]>;
  /** Lists the titles of the alert pushes that the push service accepted. */
  listPushTitles(): (string | undefined)[];
  /** Advances the clock, then runs the sweep and the queued jobs. */
  runAfter(durationMs: number): Promise<void>;
}

export const test = serverTest
  .extend('lostRequest', ({ clock }) => {
    const now = clock.getNow();
    return buildLostRequest({ createdAt: now, position: buildPosition(500, { recordedAt: now }) });
  })
  .extend('alerts', async ({ server, household, clock, pushSender }): Promise<AlertDriver> => {
    const { params, parent, child } = household;
    return {
      parentToken: await registerPushToken(await insertSession(server, parent.id, 'phone')),
      sendRequest: (body) => child.call(sendHelpRequestEndpoint, { params, body }),
      acknowledgeAlert: (alertId) =>
        parent.call(acknowledgeAlertsEndpoint, { params, body: { alertIds: [alertId] } }),
      listAlerts: async () => (await parent.call(listAlertsEndpoint, { params, query: {} })).alerts,
      listPushTitles: () =>
        pushSender.sentMessages
          .filter(({ data }) => data.type === 'alert')
          .map(({ notification }) => notification?.title),
      async runAfter(durationMs) {
        clock.advanceBy(durationMs);
        await sweepAlerts(server.context);
        await server.jobRunner.drainQueue();
      },
    };
  });
