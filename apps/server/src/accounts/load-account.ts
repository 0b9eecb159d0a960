import type { Account } from '@daily-routine/domain/accounts/schemas';
import type { AccessTokenClaims } from '../auth/access-tokens';
import type { Database } from '../database/database';

export async function loadAccount(
  database: Database,
  { userId, sessionId }: AccessTokenClaims,
): Promise<Account> {
  const user = await database
    .selectFrom('users')
    .select(['role', 'displayName', 'email'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  const households = await database
    .selectFrom('householdMembers')
    .innerJoin('households', 'households.id', 'householdMembers.householdId')
    .leftJoin('householdMembers as childMembers', (join) =>
      join
        .onRef('childMembers.householdId', '=', 'households.id')
        .on('childMembers.role', '=', 'child'),
    )
    .leftJoin('users as children', 'children.id', 'childMembers.userId')
    .select(['households.id', 'households.name', 'children.displayName as childName'])
    .where('householdMembers.userId', '=', userId)
    .orderBy('households.createdAt')
    .orderBy('households.id')
    .execute();
  return { userId, sessionId, ...user, households };
}
