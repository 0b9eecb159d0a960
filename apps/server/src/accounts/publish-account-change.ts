import type { Database } from '../database/database';
import { closeUserSockets } from '../realtime/notifications';
import { markHouseholdChanged } from '../sync/household-version';
import { listMembers } from './memberships';

/**
 * Announces a change to the household's name or members. The new version refreshes the snapshots,
 * and reauthentication refreshes each member's account and socket subscriptions.
 *
 * Call it before writing to `users` or `sessions`. It locks the household row, which a sync also
 * locks first, and the same order rules out a deadlock.
 */
export async function publishAccountChange(
  transaction: Database,
  householdId: string,
): Promise<void> {
  await markHouseholdChanged(transaction, householdId);
  for (const member of await listMembers(transaction, householdId)) {
    await closeUserSockets(transaction, member.id);
  }
}
