import { defineEndpoint, emptyResponseSchema, householdParamsSchema } from '../api/endpoint';
import { transitionSchema } from './schemas';

export const reportTransitionEndpoint = defineEndpoint({
  method: 'POST',
  path: '/api/households/:householdId/geofence-transitions',
  summary: "Report an arrival or departure. The place's `alertOn` and the debounce then apply.",
  access: 'child',
  params: householdParamsSchema,
  body: transitionSchema,
  response: emptyResponseSchema,
});
