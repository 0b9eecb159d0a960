import { createDeletionInputSchema } from '@daily-routine/domain/admin/schemas';
import * as v from 'valibot';
import { publishAccountChange } from '../accounts/publish-account-change';
import { InvalidInputError } from '../http/errors';
import type { AdminChange } from './admin-change';
import { recordAuditEntry } from './audit-log';
import { loadHouseholdDetails, loadManagedHousehold, type HouseholdDetails } from './queries';

export async function createHousehold(
  change: AdminChange,
  input: Omit<HouseholdDetails, 'id' | 'createdAt'>,
): Promise<{ id: string }> {
  const household = await change.transaction
    .insertInto('households')
    .values({ ...input, createdAt: change.now })
    .returning(['id', 'name'])
    .executeTakeFirstOrThrow();
  await recordAuditEntry(change, 'household_created', { household });
  return household;
}

export async function renameHousehold(
  change: AdminChange,
  householdId: string,
  name: string,
): Promise<void> {
  const { transaction } = change;
  const household = await loadHouseholdDetails(transaction, householdId);
  if (name === household.name) {
    return;
  }
  await transaction.updateTable('households').set({ name }).where('id', '=', householdId).execute();
  await publishAccountChange(transaction, householdId);
  await recordAuditEntry(change, 'household_renamed', { household: { ...household, name } });
}

/** A parent who belongs to another household keeps their account and sessions. */
export async function deleteHousehold(
  change: AdminChange,
  householdId: string,
  confirmation: string,
): Promise<void> {
  const { transaction } = change;
  const household = await loadManagedHousehold(transaction, householdId);
  const { issues } = v.safeParse(createDeletionInputSchema(household.name), { confirmation });
  if (issues !== undefined) {
    throw new InvalidInputError('confirmation', issues[0].message);
  }

  await publishAccountChange(transaction, householdId);
  await recordAuditEntry(change, 'household_deleted', { household });
  await transaction.deleteFrom('households').where('id', '=', householdId).execute();
  for (const member of household.members.filter(({ householdCount }) => householdCount === 1)) {
    await transaction.deleteFrom('users').where('id', '=', member.id).execute();
  }
}
