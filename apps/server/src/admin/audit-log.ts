import type { ListQuery } from '@daily-routine/domain/admin/endpoints';
import {
  ADMIN_PAGE_SIZE,
  type AuditAction,
  type AuditEntry,
} from '@daily-routine/domain/admin/schemas';
import type { Database } from '../database/database';
import type { AdminChange } from './admin-change';
import { createContainsPattern, getPageOffset } from './list-query';
import { listUserHouseholds } from './queries';

interface AuditTarget {
  userId?: string;
  household?: { id: string; name: string };
}

/** Refers to people by id only, so that deleting a person also erases them from the log. */
export async function recordAuditEntry(
  { transaction, actorId, now }: Omit<AdminChange, 'publicUrl'>,
  action: AuditAction,
  { userId, household }: AuditTarget,
): Promise<void> {
  await transaction
    .insertInto('auditEntries')
    .values({
      createdAt: now,
      action,
      actorId,
      targetUserId: userId,
      householdId: household?.id,
      householdName: household?.name,
    })
    .execute();
}

/** Records an action on an account once for each household that it affects. */
export async function recordUserAuditEntry(
  change: AdminChange,
  action: AuditAction,
  userId: string,
): Promise<void> {
  const households = await listUserHouseholds(change.transaction, userId);
  if (households.length === 0) {
    await recordAuditEntry(change, action, { userId });
  }
  for (const household of households) {
    await recordAuditEntry(change, action, { userId, household });
  }
}

export async function listAuditEntries(
  database: Database,
  { search, page, householdId }: ListQuery & { householdId?: string },
): Promise<{ entries: AuditEntry[]; totalCount: number }> {
  const searchedColumns = [
    'auditEntries.householdName',
    'households.name',
    'actors.displayName',
    'actors.email',
    'targets.displayName',
    'targets.email',
  ] as const;
  const pattern = createContainsPattern(search);
  const matches = database
    .selectFrom('auditEntries')
    .leftJoin('households', 'households.id', 'auditEntries.householdId')
    .leftJoin('users as actors', 'actors.id', 'auditEntries.actorId')
    .leftJoin('users as targets', 'targets.id', 'auditEntries.targetUserId')
    // An undefined value adds no condition.
    .where((eb) => eb.and({ householdId }))
    .$if(search !== '', (query) =>
      query.where((eb) => eb.or(searchedColumns.map((column) => eb(column, 'ilike', pattern)))),
    );

  const [{ totalCount }, entries] = await Promise.all([
    matches.select((eb) => eb.fn.countAll<number>().as('totalCount')).executeTakeFirstOrThrow(),
    matches
      .select([
        'auditEntries.id',
        'auditEntries.createdAt',
        'auditEntries.action',
        'auditEntries.householdId',
        'auditEntries.householdName',
        'actors.displayName as actorName',
        'actors.email as actorEmail',
        'targets.displayName as targetName',
      ])
      .$narrowType<{ action: AuditAction }>()
      .orderBy('auditEntries.id', 'desc')
      .limit(ADMIN_PAGE_SIZE)
      .offset(getPageOffset(page))
      .execute(),
  ]);
  return { entries, totalCount };
}
