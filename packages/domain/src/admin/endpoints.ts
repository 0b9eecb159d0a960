import * as v from 'valibot';
import { defineEndpoint, emptyResponseSchema, householdParamsSchema } from '../api/endpoint';
import { createIntegerSchema, createOptionalTextSchema, uuidSchema } from '../common/schemas';
import {
  adultInputSchema,
  auditEntrySchema,
  householdInputSchema,
  householdNameInputSchema,
  managedHouseholdSchema,
  managedUserSchema,
  memberInputSchema,
  userInputSchema,
} from './schemas';

export const MAX_SEARCH_LENGTH = 254;

const listQuerySchema = v.object({
  search: v.optional(createOptionalTextSchema('a search', MAX_SEARCH_LENGTH), ''),
  page: v.optional(v.pipe(v.string(), v.transform(Number), createIntegerSchema(1, 1_000_000)), '1'),
});
export type ListQuery = v.InferOutput<typeof listQuerySchema>;

const userParamsSchema = v.object({ userId: uuidSchema });

export const listHouseholdsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/api/admin/households',
  summary: "List households, newest first. `search` also matches members' names and addresses.",
  access: 'admin',
  query: listQuerySchema,
  response: v.object({ households: v.array(managedHouseholdSchema), totalCount: v.number() }),
});

export const createHouseholdEndpoint = defineEndpoint({
  method: 'POST',
  path: '/api/admin/households',
  summary: 'Create a household with no members.',
  access: 'admin',
  body: householdInputSchema,
  response: v.object({ id: uuidSchema }),
});

export const getHouseholdEndpoint = defineEndpoint({
  method: 'GET',
  path: '/api/admin/households/:householdId',
  summary: "Get a household and its members' accounts.",
  access: 'admin',
  params: householdParamsSchema,
  response: managedHouseholdSchema,
});

export const renameHouseholdEndpoint = defineEndpoint({
  method: 'PATCH',
  path: '/api/admin/households/:householdId',
  summary: 'Rename a household.',
  access: 'admin',
  params: householdParamsSchema,
  body: householdNameInputSchema,
  response: emptyResponseSchema,
});

export const deleteHouseholdEndpoint = defineEndpoint({
  method: 'POST',
  path: '/api/admin/households/:householdId/deletion',
  summary:
    'Delete a household, its data and the members who have no other household. `confirmation` is its name.',
  access: 'admin',
  params: householdParamsSchema,
  body: v.object({ confirmation: v.string() }),
  response: emptyResponseSchema,
});

/** Answers 409 `child_exists` for a second child. */
export const addMemberEndpoint = defineEndpoint({
  method: 'POST',
  path: '/api/admin/households/:householdId/members',
  summary:
    'Invite a parent or the child. A parent who has an account joins with it, under its name.',
  access: 'admin',
  params: householdParamsSchema,
  body: memberInputSchema,
  response: v.object({ id: uuidSchema, displayName: v.string(), isExistingUser: v.boolean() }),
});

export const removeParentEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/api/admin/households/:householdId/parents/:userId',
  summary: 'Remove a parent from a household and end their sessions.',
  access: 'admin',
  params: v.object({ ...householdParamsSchema.entries, ...userParamsSchema.entries }),
  response: emptyResponseSchema,
});

export const updateUserEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/api/admin/users/:userId',
  summary:
    "Correct a name or address. A new address is invited; replacing one ends the user's sessions.",
  access: 'admin',
  params: userParamsSchema,
  body: userInputSchema,
  response: emptyResponseSchema,
});

/** Answers 409 `last_admin` if no enabled administrator would remain. */
export const setUserActiveEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/api/admin/users/:userId/active',
  summary: 'Disable an account, which ends its sessions, or enable it again.',
  access: 'admin',
  params: userParamsSchema,
  body: v.object({ active: v.boolean() }),
  response: emptyResponseSchema,
});

/** Answers 409 `cannot_invite` if the user is disabled or has no address. */
export const resendInvitationEndpoint = defineEndpoint({
  method: 'POST',
  path: '/api/admin/users/:userId/invitation',
  summary: 'Send the invitation again.',
  access: 'admin',
  params: userParamsSchema,
  response: emptyResponseSchema,
});

export const revokeSessionsEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/api/admin/users/:userId/sessions',
  summary: 'Sign a user out on every device.',
  access: 'admin',
  params: userParamsSchema,
  response: emptyResponseSchema,
});

export const listAdminsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/api/admin/administrators',
  summary: 'List the administrators.',
  access: 'admin',
  response: v.object({ admins: v.array(managedUserSchema) }),
});

export const inviteAdminEndpoint = defineEndpoint({
  method: 'POST',
  path: '/api/admin/administrators',
  summary: 'Invite another administrator.',
  access: 'admin',
  body: adultInputSchema,
  response: v.object({ id: uuidSchema }),
});

export const listAuditEntriesEndpoint = defineEndpoint({
  method: 'GET',
  path: '/api/admin/audit-log',
  summary: "List administrators' actions, newest first. `search` matches people and households.",
  access: 'admin',
  query: v.object({ ...listQuerySchema.entries, householdId: v.optional(uuidSchema) }),
  response: v.object({ entries: v.array(auditEntrySchema), totalCount: v.number() }),
});
