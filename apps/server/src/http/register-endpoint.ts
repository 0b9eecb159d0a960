import type {
  Endpoint,
  EndpointResponse,
  ParsedEndpointRequest,
} from '@daily-routine/domain/api/endpoint';
import type { FastifyContextConfig, FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { HouseholdSession, Session } from '../auth/session';

interface SessionByAccess {
  public: null;
  signed_in: Session;
  admin: Session;
  member: HouseholdSession;
  child: HouseholdSession;
  parent: HouseholdSession;
}

type HandlerInput<E extends Endpoint> = ParsedEndpointRequest<E> & {
  session: SessionByAccess[E['access']];
  request: FastifyRequest;
  reply: FastifyReply;
};

interface EndpointLimits {
  /** In bytes. */
  bodyLimit?: number;
  /** `false` exempts the route. An object gives it its own counter, per minute unless stated. */
  rateLimit?: FastifyContextConfig['rateLimit'];
}

/** Adds a JSON route. `handler` runs only if the caller has access and the input is valid. */
export function registerEndpoint<E extends Endpoint>(
  server: FastifyInstance,
  endpoint: E,
  handler: (input: HandlerInput<E>) => Promise<EndpointResponse<E>>,
  { bodyLimit, rateLimit }: EndpointLimits = {},
): void {
  server.route({
    method: endpoint.method,
    url: endpoint.path,
    bodyLimit,
    config: { access: endpoint.access, rateLimit },
    schema: {
      summary: endpoint.summary,
      // Fastify warns about a part that is present but undefined.
      ...(endpoint.params && { params: endpoint.params }),
      ...(endpoint.query && { querystring: endpoint.query }),
      ...(endpoint.body && { body: endpoint.body }),
      response: { 200: endpoint.response },
    },
    handler: (request, reply) => {
      const { params, query, body, session } = request;
      // The access hook and the validator have established these types.
      const input: unknown = { params, query, body, session, request, reply };
      return handler(input as HandlerInput<E>);
    },
  });
}
