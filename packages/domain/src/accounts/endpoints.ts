import * as v from 'valibot';
import { defineEndpoint, emptyResponseSchema, householdParamsSchema } from '../api/endpoint';
import { createTextSchema, emailSchema, timestampSchema } from '../common/schemas';
import { accountSchema, clientKindSchema, signInCodeSchema } from './schemas';

/** A phone sends its refresh token in the body. The portal's is in an HttpOnly cookie. */
const refreshTokenBodySchema = v.object({
  refreshToken: v.optional(v.pipe(v.string(), v.maxLength(200))),
});

const signInEntries = {
  code: signInCodeSchema,
  clientKind: clientKindSchema,
  deviceName: createTextSchema('a device name', 80),
};

const signInResponseSchema = v.object({
  accessToken: v.string(),
  /** Present for a phone only. */
  refreshToken: v.optional(v.string()),
  account: accountSchema,
});

export const requestCodeEndpoint = defineEndpoint({
  method: 'POST',
  path: '/api/auth/request-code',
  summary: 'Email a one-time sign-in code. The response is the same for an unknown address.',
  access: 'public',
  body: v.object({ email: emailSchema }),
  response: emptyResponseSchema,
});

/**
 * Error codes: `invalid_code` (wrong, expired, used or out of attempts), `use_phone_app` (a child in
 * the portal), `use_portal` (an administrator in the app) and `rate_limited`.
 */
export const signInEndpoint = defineEndpoint({
  method: 'POST',
  path: '/api/auth/sign-in',
  summary: 'Exchange an emailed code for a session.',
  access: 'public',
  body: v.object({ email: emailSchema, ...signInEntries }),
  response: signInResponseSchema,
});

/** Answers 409 `no_child` if the household has no child with an enabled account. */
export const createChildCodeEndpoint = defineEndpoint({
  method: 'POST',
  path: '/api/households/:householdId/child-code',
  summary: "Create a one-time code that signs the child in together with this parent's address.",
  access: 'parent',
  params: householdParamsSchema,
  response: v.object({ code: v.string(), expiresAt: timestampSchema }),
});

/** Error codes are those of `signInEndpoint`. */
export const signInChildEndpoint = defineEndpoint({
  method: 'POST',
  path: '/api/auth/sign-in-child',
  summary:
    "Exchange a code that a parent displays for the child's session. `email` is that parent's.",
  access: 'public',
  body: v.object({ email: emailSchema, ...signInEntries }),
  response: signInResponseSchema,
});

/** Answers 401 `session_ended` if the session is expired or revoked, or its user is disabled. */
export const refreshSessionEndpoint = defineEndpoint({
  method: 'POST',
  path: '/api/auth/refresh',
  summary: 'Issue a new access token and return the current account.',
  access: 'public',
  body: refreshTokenBodySchema,
  response: v.object({ accessToken: v.string(), account: accountSchema }),
});

export const signOutEndpoint = defineEndpoint({
  method: 'POST',
  path: '/api/auth/sign-out',
  summary: 'End the session of the refresh token.',
  access: 'public',
  body: refreshTokenBodySchema,
  response: emptyResponseSchema,
});
