import { householdParamsSchema, type EndpointAccess } from '@daily-routine/domain/api/endpoint';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import * as v from 'valibot';
import type { ServerContext } from '../context';
import { ForbiddenError, InvalidInputError } from '../http/errors';
import { isHouseholdSession, loadSession, type HouseholdSession, type Session } from './session';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Required on every route under /api/. */
    access?: EndpointAccess;
  }
  interface FastifyRequest {
    /** Null on a public route. */
    session: Session | null;
  }
}

const HOUSEHOLD_ACCESS_LEVELS: EndpointAccess[] = ['member', 'child', 'parent'];

/** Enforces each route's `config.access` before its body is read. */
export function registerAccessControl(server: FastifyInstance, context: ServerContext): void {
  server.decorateRequest('session', null);

  server.addHook('onRoute', ({ url, config }) => {
    if (url.startsWith('/api/') && config?.access === undefined) {
      throw new Error(`The route declares no config.access: url=${url}`);
    }
  });

  server.addHook('onRequest', async (request) => {
    const { access = 'public' } = request.routeOptions.config;
    if (access === 'public') {
      return;
    }
    const accessToken = request.headers.authorization?.replace(/^Bearer /i, '') ?? '';
    const { sessionId } = await context.accessTokens.verify(accessToken);
    const householdId = HOUSEHOLD_ACCESS_LEVELS.includes(access) ? parseHouseholdId(request) : null;
    const session = await loadSession(context.database, sessionId, householdId);
    if (!hasAccess(session, access)) {
      throw new ForbiddenError(`The route requires ${access} access.`);
    }
    request.session = session;
  });
}

/** Returns the session on a non-JSON route whose `config.access` is `member`, `child` or `parent`. */
export function getHouseholdSession({ session, routeOptions }: FastifyRequest): HouseholdSession {
  if (session === null || !isHouseholdSession(session)) {
    throw new Error(`The route does not require household access: url=${routeOptions.url}`);
  }
  return session;
}

function parseHouseholdId(request: FastifyRequest): string {
  const result = v.safeParse(householdParamsSchema, request.params);
  if (!result.success) {
    throw new InvalidInputError('householdId', result.issues[0].message);
  }
  return result.output.householdId;
}

function hasAccess(session: Session, access: Exclude<EndpointAccess, 'public'>): boolean {
  switch (access) {
    case 'signed_in':
      return true;
    case 'admin':
      return session.role === 'admin';
    case 'member':
      return isHouseholdSession(session);
    case 'child':
    case 'parent':
      return isHouseholdSession(session) && session.role === access;
  }
}
