import { randomUUID } from 'node:crypto';
import type { Database } from '../database/database';
import { publishHouseholdMessage } from '../realtime/notifications';

/** Waits for the household's other writers. Call it before reading rows that will be changed. */
export async function lockHousehold(transaction: Database, householdId: string): Promise<void> {
  await transaction
    .selectFrom('households')
    .select('id')
    .where('id', '=', householdId)
    .forNoKeyUpdate()
    .execute();
}

/** Sets a new `version` and announces it once `transaction` commits. */
export async function markHouseholdChanged(
  transaction: Database,
  householdId: string,
): Promise<void> {
  // A random version cannot be mistaken for an earlier one after a restore from backup.
  const version = randomUUID();
  await transaction
    .updateTable('households')
    .set({ version })
    .where('id', '=', householdId)
    .execute();
  await publishHouseholdMessage(transaction, {
    type: 'household_changed',
    householdId,
    version,
  });
}
