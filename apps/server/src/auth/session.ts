import type { ClientKind, Role } from '@daily-routine/domain/accounts/schemas';
import type { Database } from '../database/database';
import { UnauthorizedError } from '../http/errors';

/** The signed-in device that made a request. */
export interface Session {
  id: string;
  userId: string;
  role: Role;
  clientKind: ClientKind;
  lastContactAt: string;
  syncedVersion: string | null;
  /** Null unless the request names a household of which the user is a member. */
  householdId: string | null;
  householdVersion: string | null;
}

export interface HouseholdSession extends Session {
  role: 'child' | 'parent';
  householdId: string;
  /** The household's `version` when the request was authenticated. */
  householdVersion: string;
}

export function isHouseholdSession(session: Session): session is HouseholdSession {
  return session.householdId !== null;
}

/**
 * Checks the session, its user and their membership of `householdId` in one query.
 * @throws UnauthorizedError if the session has ended or its user is disabled.
 */
export async function loadSession(
  database: Database,
  sessionId: string,
  householdId: string | null,
): Promise<Session> {
  const session = await database
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .leftJoin('householdMembers', (join) =>
      join
        .onRef('householdMembers.userId', '=', 'sessions.userId')
        .on('householdMembers.householdId', '=', householdId),
    )
    .leftJoin('households', 'households.id', 'householdMembers.householdId')
    .select([
      'sessions.id',
      'sessions.userId',
      'users.role',
      'sessions.clientKind',
      'sessions.lastContactAt',
      'sessions.syncedVersion',
      'households.id as householdId',
      'households.version as householdVersion',
    ])
    .where('sessions.id', '=', sessionId)
    .where('users.active', '=', true)
    .executeTakeFirst();

  if (session === undefined) {
    throw new UnauthorizedError(`The session has ended: sessionId=${sessionId}`, 'session_ended');
  }
  return session;
}
