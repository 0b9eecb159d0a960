import * as v from 'valibot';
import { defineEndpoint, householdParamsSchema } from '../api/endpoint';
import { uuidSchema } from '../common/schemas';
import { householdStateSchema } from '../household/state';
import { envelopeSchema, outcomeSchema } from './schemas';

export const MAX_MUTATIONS_PER_SYNC = 100;

export const syncEndpoint = defineEndpoint({
  method: 'POST',
  path: '/api/households/:householdId/sync',
  summary: "Apply mutations once each, and return the snapshot if it differs from the client's.",
  access: 'member',
  params: householdParamsSchema,
  body: v.object({
    version: v.nullable(uuidSchema),
    mutations: v.pipe(
      v.array(envelopeSchema),
      v.maxLength(MAX_MUTATIONS_PER_SYNC, `Expected at most ${MAX_MUTATIONS_PER_SYNC} mutations.`),
    ),
  }),
  response: v.object({
    version: v.string(),
    serverTime: v.string(),
    /** In request order. A mutation with no result was deferred by a limit and must be resent. */
    results: v.array(v.object({ id: v.string(), outcome: outcomeSchema })),
    state: v.optional(householdStateSchema),
  }),
});
