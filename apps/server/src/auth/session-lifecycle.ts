import { createHash, randomBytes } from 'node:crypto';
import type { ClientKind } from '@daily-routine/domain/accounts/schemas';
import { listHouseholdIds } from '../accounts/memberships';
import type { Database } from '../database/database';
import {
  closeSessionSockets,
  closeUserSockets,
  publishHouseholdMessage,
} from '../realtime/notifications';

interface NewSession {
  userId: string;
  clientKind: ClientKind;
  deviceName: string;
}

export function hashRefreshToken(refreshToken: string): string {
  return createHash('sha256').update(refreshToken).digest('hex');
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

async function publishDevicesChanged(transaction: Database, userId: string): Promise<void> {
  for (const householdId of await listHouseholdIds(transaction, userId)) {
    await publishHouseholdMessage(transaction, { type: 'devices_changed', householdId });
  }
}
