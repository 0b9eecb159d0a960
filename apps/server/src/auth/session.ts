import type { ClientKind, Role } from '@daily-routine/domain/accounts/schemas';
import type { Database } from '../database/database';
import { executePreparedText } from '../database/prepared-statements';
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
  const sql = `
    select sessions.id, user_id, role, client_kind, last_contact_at, synced_version, (
      select version from households
      where id = $2 and exists (
        select from household_members
        where household_id = $2 and user_id = sessions.user_id
      )
    ) as household_version
    from sessions join users on users.id = sessions.user_id
    where sessions.id = $1 and users.active
  `;

  const [session] = await executePreparedText<Omit<Session, 'householdId'>>(database, {
    sql,
    parameters: [sessionId, householdId],
  });
  if (session === undefined) {
    throw new UnauthorizedError(`The session has ended: sessionId=${sessionId}`, 'session_ended');
  }
  return { ...session, householdId: session.householdVersion === null ? null : householdId };
}
