import type { Database } from '../database/database';
import { recordAuditEntry } from './audit-log';
import { findUserByEmail } from './queries';

/**
 * Creates an administrator, or enables a disabled one, so that an operator can always regain access.
 * @throws Error if `email` belongs to a parent or child.
 */
export function ensureAdmin(
  database: Database,
  { email, displayName }: { email: string; displayName: string },
  now: string,
): Promise<'created' | 'enabled' | 'unchanged'> {
  return database.transaction().execute(async (transaction) => {
    const change = { transaction, actorId: null, now };
    const user = await findUserByEmail(transaction, email);
    if (user === undefined) {
      const { id } = await transaction
        .insertInto('users')
        .values({ role: 'admin', email, displayName, createdAt: now })
        .returning('id')
        .executeTakeFirstOrThrow();
      await recordAuditEntry(change, 'admin_added', { userId: id });
      return 'created';
    }
    if (user.role !== 'admin') {
      throw new Error(`${email} belongs to a ${user.role}. Use another address.`);
    }
    if (user.active) {
      return 'unchanged';
    }
    await transaction
      .updateTable('users')
      .set({ active: true })
      .where('id', '=', user.id)
      .execute();
    await recordAuditEntry(change, 'user_enabled', { userId: user.id });
    return 'enabled';
  });
}
