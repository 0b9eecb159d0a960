import {
  acknowledgeAlertsEndpoint,
  getAlertEndpoint,
  listAlertsEndpoint,
  replyToAlertEndpoint,
  sendHelpRequestEndpoint,
} from '@daily-routine/domain/alerts/endpoints';
import { reportTransitionEndpoint } from '@daily-routine/domain/geofencing/endpoints';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../context';
import { registerEndpoint } from '../http/register-endpoint';
import { receiveHelpRequest } from './help-requests';
import { listAlertPage, loadAlert } from './queries';
import { acknowledgeAlerts, replyToAlert } from './responses';
import { receiveTransition } from './transitions';

/** Counted per session and apart from other routes, so that it cannot refuse a first request. */
const MAX_HELP_REQUESTS_PER_MINUTE = 600;

export function registerAlertRoutes(server: FastifyInstance, context: ServerContext): void {
  registerEndpoint(
    server,
    sendHelpRequestEndpoint,
    async ({ params, body }) => {
      await receiveHelpRequest(context, params.householdId, body);
      return {};
    },
    { rateLimit: { max: MAX_HELP_REQUESTS_PER_MINUTE } },
  );

  registerEndpoint(server, reportTransitionEndpoint, async ({ params, body }) => {
    await receiveTransition(context, params.householdId, body);
    return {};
  });

  registerEndpoint(server, listAlertsEndpoint, ({ params, query }) =>
    listAlertPage(context.database, params.householdId, query.cursor),
  );

  registerEndpoint(server, getAlertEndpoint, ({ params }) => loadAlert(context.database, params));

  registerEndpoint(server, acknowledgeAlertsEndpoint, async ({ session, body }) => {
    await acknowledgeAlerts(context, session, body.alertIds);
    return {};
  });

  registerEndpoint(server, replyToAlertEndpoint, async ({ session, params, body }) => {
    await replyToAlert(context, session, { alertId: params.alertId, ...body });
    return {};
  });
}
