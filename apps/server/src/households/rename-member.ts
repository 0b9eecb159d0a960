import { canRenameMember } from '@daily-routine/domain/household/member-rules';
import { listHouseholdIds, listMembers } from '../accounts/memberships';
import { publishAccountChange } from '../accounts/publish-account-change';
import type { HouseholdSession } from '../auth/session';
import type { Database } from '../database/database';
import { ForbiddenError, NotFoundError } from '../http/errors';

export async function renameMember(
  transaction: Database,
  session: HouseholdSession,
  userId: string,
  displayName: string,
): Promise<void> {
  const members = await listMembers(transaction, session.householdId);
  const member = members.find(({ id }) => id === userId);
  if (member === undefined) {
    throw new NotFoundError(`Member not found: userId=${userId}`);
  }
  if (!canRenameMember(member, session.userId)) {
    throw new ForbiddenError(`The member is another parent: userId=${userId}`);
  }

  for (const householdId of await listHouseholdIds(transaction, userId)) {
    await publishAccountChange(transaction, householdId);
  }
  await transaction.updateTable('users').set({ displayName }).where('id', '=', userId).execute();
}
