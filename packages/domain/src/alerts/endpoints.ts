import * as v from 'valibot';
import { defineEndpoint, emptyResponseSchema, householdParamsSchema } from '../api/endpoint';
import { uuidSchema } from '../common/schemas';
import { alertSchema, helpRequestSchema, replyChoiceSchema } from './schemas';

export const ALERT_PAGE_SIZE = 30;
export const MAX_ACKNOWLEDGED_ALERT_COUNT = 500;

const alertParamsSchema = v.object({ ...householdParamsSchema.entries, alertId: uuidSchema });

export const sendHelpRequestEndpoint = defineEndpoint({
  method: 'POST',
  path: '/api/households/:householdId/alerts',
  summary: 'Create an alert. A repeat of its id updates the position, renews it or closes it.',
  access: 'child',
  params: householdParamsSchema,
  body: helpRequestSchema,
  response: emptyResponseSchema,
});

export const listAlertsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/api/households/:householdId/alerts',
  summary: 'List one page of alerts, most recently received first.',
  access: 'member',
  params: householdParamsSchema,
  query: v.object({ cursor: v.optional(uuidSchema) }),
  response: v.object({ alerts: v.array(alertSchema), nextCursor: v.nullable(uuidSchema) }),
});

export const getAlertEndpoint = defineEndpoint({
  method: 'GET',
  path: '/api/households/:householdId/alerts/:alertId',
  summary: 'Get one alert.',
  access: 'member',
  params: alertParamsSchema,
  response: alertSchema,
});

export const acknowledgeAlertsEndpoint = defineEndpoint({
  method: 'POST',
  path: '/api/households/:householdId/alert-acknowledgements',
  summary: 'Mark alerts as seen by the calling parent. An earlier acknowledgement is kept.',
  access: 'parent',
  params: householdParamsSchema,
  body: v.object({
    alertIds: v.pipe(v.array(uuidSchema), v.nonEmpty(), v.maxLength(MAX_ACKNOWLEDGED_ALERT_COUNT)),
  }),
  response: emptyResponseSchema,
});

export const replyToAlertEndpoint = defineEndpoint({
  method: 'POST',
  path: '/api/households/:householdId/alerts/:alertId/replies',
  summary: 'Reply to the child and acknowledge the alert. A repeat of `replyId` changes nothing.',
  access: 'parent',
  params: alertParamsSchema,
  body: v.object({ replyId: uuidSchema, choice: replyChoiceSchema }),
  response: emptyResponseSchema,
});
