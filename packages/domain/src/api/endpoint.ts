import * as v from 'valibot';
import { uuidSchema } from '../common/schemas';

/**
 * Who may call an endpoint. `member`, `child` and `parent` refer to the household in the path's
 * `:householdId`; `parent` means a parent's own session.
 */
export type EndpointAccess = 'public' | 'signed_in' | 'member' | 'child' | 'parent' | 'admin';

/** One JSON route. The server registers it and the client calls it from the same declaration. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: `/api/${string}`;
  summary: string;
  access: EndpointAccess;
  params?: v.GenericSchema;
  query?: v.GenericSchema;
  body?: v.GenericSchema;
  response: v.GenericSchema;
}

type RequestPart = 'params' | 'query' | 'body';

/** What a client passes: the input of each request schema that the endpoint declares. */
export type EndpointRequest<E extends Endpoint> = {
  [Part in RequestPart & keyof E]: v.InferInput<NonNullable<E[Part]>>;
};

/** What a handler receives: the output of each request schema that the endpoint declares. */
export type ParsedEndpointRequest<E extends Endpoint> = {
  [Part in RequestPart & keyof E]: v.InferOutput<NonNullable<E[Part]>>;
};

export type EndpointResponse<E extends Endpoint> = v.InferOutput<E['response']>;

export function defineEndpoint<const E extends Endpoint>(endpoint: E): E {
  return endpoint;
}

export const householdParamsSchema = v.object({ householdId: uuidSchema });

export const emptyResponseSchema = v.object({});

/** The body of every 4xx and 5xx response. */
export const errorResponseSchema = v.object({
  /** Stable and machine-readable, such as `invalid_input` or `session_ended`. */
  code: v.string(),
  message: v.string(),
  /** The dotted path of the invalid field, for `invalid_input`. */
  field: v.optional(v.string()),
});

export type ErrorResponse = v.InferOutput<typeof errorResponseSchema>;
