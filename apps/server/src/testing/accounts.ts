import { randomUUID } from 'node:crypto';
import type { ClientKind, Role } from '@daily-routine/domain/accounts/schemas';
import type { FastifyInstance } from 'fastify';
import { createSession } from '../auth/session-lifecycle';
import { createApiCaller, type ApiCaller } from './api-caller';

export interface TestSession extends ApiCaller {
  sessionId: string;
  refreshToken: string;
  /** Signs a new token on each call, so that moving the clock does not sign the user out. */
  getAccessToken(): Promise<string>;
}

export interface TestUser extends TestSession {
  id: string;
  displayName: string;
  email: string;
}

export interface TestHousehold {
  id: string;
  /** The `params` of an endpoint whose path has only `:householdId`. */
  params: { householdId: string };
  parent: TestUser;
  child: TestUser;
}

interface UserOptions {
  role: Role;
  displayName?: string;
  email?: string;
  householdId?: string;
  /** The default is `phone` for a child, and `portal` for anybody else. */
  clientKind?: ClientKind;
}

/** Signs the user in on another device. */
export async function insertSession(
  server: FastifyInstance,
  userId: string,
  clientKind: ClientKind,
): Promise<TestSession> {
  const { database, clock, accessTokens } = server.context;
  const newSession = { userId, clientKind, deviceName: `Test ${clientKind}` };
  const { sessionId, refreshToken } = await createSession(database, newSession, clock.getNow());
  const getAccessToken = (): Promise<string> => accessTokens.sign({ userId, sessionId });
  return { sessionId, refreshToken, getAccessToken, ...createApiCaller(server, getAccessToken) };
}

/** Inserts a signed-in user, who is a member of `options.householdId` if that is given. */
export async function insertUser(server: FastifyInstance, options: UserOptions): Promise<TestUser> {
  const { database, clock } = server.context;
  const id = randomUUID();
  const {
    role,
    householdId,
    displayName = 'Robin',
    email = `${role}-${id}@example.org`,
    clientKind = role === 'child' ? 'phone' : 'portal',
  } = options;
  await database
    .insertInto('users')
    .values({ id, role, displayName, email, createdAt: clock.getNow() })
    .execute();
  if (householdId !== undefined) {
    await database
      .insertInto('householdMembers')
      .values({ householdId, userId: id, role })
      .execute();
  }
  return { id, displayName, email, ...(await insertSession(server, id, clientKind)) };
}

/** Inserts a household with a signed-in parent, Alex, and a signed-in child, Sam. */
export async function insertHousehold(
  server: FastifyInstance,
  { name = 'Taylor family', timeZone = 'Europe/London', countryCode = 'GB' } = {},
): Promise<TestHousehold> {
  const { database, clock } = server.context;
  const householdId = randomUUID();
  await database
    .insertInto('households')
    .values({ id: householdId, name, timeZone, countryCode, createdAt: clock.getNow() })
    .execute();
  return {
    id: householdId,
    params: { householdId },
    parent: await insertUser(server, { role: 'parent', displayName: 'Alex', householdId }),
    child: await insertUser(server, { role: 'child', displayName: 'Sam', householdId }),
  };
}
