import { createHash, randomBytes } from 'node:crypto';
import type { ClientKind, Role } from '@daily-routine/domain/accounts/schemas';
import { addMilliseconds, DAY_MS, HOUR_MS } from '@daily-routine/domain/common/dates';
import { sql, type Expression, type SqlBool } from 'kysely';
import { listHouseholdIds } from '../accounts/memberships';
import type { Database } from '../database/database';
import {
  closeSessionSockets,
  closeUserSockets,
  publishHouseholdMessage,
} from '../realtime/notifications';
import type { AccessTokenClaims } from './access-tokens';

export const INACTIVITY_LIMITS_MS = {
  admin: 12 * HOUR_MS,
  portal: 30 * DAY_MS,
  phone: 90 * DAY_MS,
};

interface NewSession {
  userId: string;
  clientKind: ClientKind;
  deviceName: string;
}

function hashRefreshToken(refreshToken: string): string {
  return createHash('sha256').update(refreshToken).digest('hex');
}

/** Builds the condition "has been inactive for too long" over `sessions` joined with `users`. */
export function buildExpiredCondition(now: string): Expression<SqlBool> {
  const { admin, portal, phone } = INACTIVITY_LIMITS_MS;
  return sql`(sessions.last_contact_at <= case
    when users.role = 'admin' then ${addMilliseconds(now, -admin)}::timestamptz
    when sessions.client_kind = 'portal' then ${addMilliseconds(now, -portal)}::timestamptz
    else ${addMilliseconds(now, -phone)}::timestamptz
  end)`;
}

export async function createSession(
  transaction: Database,
  session: NewSession,
  now: string,
): Promise<{ sessionId: string; refreshToken: string }> {
  const refreshToken = randomBytes(32).toString('base64url');
  const { id } = await transaction
    .insertInto('sessions')
    .values({
      ...session,
      refreshTokenHash: hashRefreshToken(refreshToken),
      createdAt: now,
      lastContactAt: now,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  await transaction
    .updateTable('users')
    .set({ firstSignedInAt: now })
    .where('id', '=', session.userId)
    .where('firstSignedInAt', 'is', null)
    .execute();
  await publishDevicesChanged(transaction, session.userId);
  return { sessionId: id, refreshToken };
}

/**
 * Restarts the session's inactivity period. The token does not rotate, because a lost response must
 * never sign a child out.
 * @returns Undefined if the session has ended or expired, or its user is disabled.
 */
export function renewSession(
  database: Database,
  refreshToken: string,
  now: string,
): Promise<AccessTokenClaims | undefined> {
  return database
    .updateTable('sessions')
    .from('users')
    .set({ lastContactAt: now })
    .whereRef('users.id', '=', 'sessions.userId')
    .where('sessions.refreshTokenHash', '=', hashRefreshToken(refreshToken))
    .where('users.active', '=', true)
    .where((eb) => eb.not(buildExpiredCondition(now)))
    .returning(['sessions.id as sessionId', 'sessions.userId'])
    .executeTakeFirst();
}

export function findSession(
  database: Database,
  refreshToken: string,
): Promise<{ id: string; userId: string; role: Role } | undefined> {
  return database
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['sessions.id', 'userId', 'role'])
    .where('refreshTokenHash', '=', hashRefreshToken(refreshToken))
    .executeTakeFirst();
}

/** Deletes the session with its push token and closes its sockets. Ignores an unknown `sessionId`. */
export async function endSession(transaction: Database, sessionId: string): Promise<void> {
  const session = await transaction
    .deleteFrom('sessions')
    .where('id', '=', sessionId)
    .returning('userId')
    .executeTakeFirst();
  if (session !== undefined) {
    await closeSessionSockets(transaction, sessionId);
    await publishDevicesChanged(transaction, session.userId);
  }
}

export async function endUserSessions(transaction: Database, userId: string): Promise<void> {
  await transaction.deleteFrom('sessions').where('userId', '=', userId).execute();
  await closeUserSockets(transaction, userId);
  await publishDevicesChanged(transaction, userId);
}

export async function publishDevicesChanged(transaction: Database, userId: string): Promise<void> {
  for (const householdId of await listHouseholdIds(transaction, userId)) {
    await publishHouseholdMessage(transaction, { type: 'devices_changed', householdId });
  }
}
