import * as v from 'valibot';
import { displayNameSchema } from '../accounts/schemas';
import { defineEndpoint, emptyResponseSchema, householdParamsSchema } from '../api/endpoint';
import { uuidSchema } from '../common/schemas';

export const memberNameSchema = v.object({ displayName: displayNameSchema });

export const renameMemberEndpoint = defineEndpoint({
  method: 'PATCH',
  path: '/api/households/:householdId/members/:userId',
  summary: "Change the child's display name, or the caller's own.",
  access: 'parent',
  params: v.object({ ...householdParamsSchema.entries, userId: uuidSchema }),
  body: memberNameSchema,
  response: emptyResponseSchema,
});

/** A GET returns all of the household's data as one JSON file. Requires a parent's own session. */
export function getHouseholdExportPath(householdId: string): `/api/${string}` {
  return `/api/households/${householdId}/export`;
}
