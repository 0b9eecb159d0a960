import type { Database } from '../database/database';

/** Returns the ids in a fixed order, so that transactions which lock these rows cannot deadlock. */
export async function listHouseholdIds(database: Database, userId: string): Promise<string[]> {
  const memberships = await database
    .selectFrom('householdMembers')
    .select('householdId')
    .where('userId', '=', userId)
    .orderBy('householdId')
    .execute();
  return memberships.map((membership) => membership.householdId);
}
