import type { HouseholdMessage } from '@daily-routine/domain/realtime/messages';
import { sql } from 'kysely';
import type { Database } from '../database/database';

export const NOTIFICATION_CHANNEL = 'realtime';

/** What server processes send each other through NOTIFY. */
export type Notification =
  | HouseholdMessage
  | { type: 'close_session_sockets'; sessionId: string }
  | { type: 'close_user_sockets'; userId: string };

/** Sends `message` to the household's sockets on every process, once `transaction` commits. */
export async function publishHouseholdMessage(
  transaction: Database,
  message: HouseholdMessage,
): Promise<void> {
  await sendNotification(transaction, message);
}

/** Makes the session's sockets reauthenticate, once `transaction` commits. */
export async function closeSessionSockets(transaction: Database, sessionId: string): Promise<void> {
  await sendNotification(transaction, { type: 'close_session_sockets', sessionId });
}

/** Makes all of the user's sockets reauthenticate, once `transaction` commits. */
export async function closeUserSockets(transaction: Database, userId: string): Promise<void> {
  await sendNotification(transaction, { type: 'close_user_sockets', userId });
}

async function sendNotification(transaction: Database, notification: Notification): Promise<void> {
  const payload = JSON.stringify(notification);
  await sql`select pg_notify(${NOTIFICATION_CHANNEL}, ${payload})`.execute(transaction);
}
