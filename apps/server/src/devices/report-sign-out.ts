import { listHouseholdIds, loadChildName } from '../accounts/memberships';
import type { Database } from '../database/database';
import { createSignOutNotice } from './messages';
import { notifyParents } from './notify-parents';

/** A child who has seen the PIN can sign out, which stops every alert from that phone. */
export async function reportChildSignOut(transaction: Database, childId: string): Promise<void> {
  for (const householdId of await listHouseholdIds(transaction, childId)) {
    const notice = createSignOutNotice(await loadChildName(transaction, householdId));
    await notifyParents(transaction, { type: 'settings_changed', householdId }, notice);
  }
}
