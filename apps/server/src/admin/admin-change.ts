import { sql } from 'kysely';
import type { ServerContext } from '../context';
import { ADVISORY_LOCK_KEYS } from '../database/advisory-lock-keys';
import type { Database } from '../database/database';

/** One administrator's action in progress. */
export interface AdminChange {
  transaction: Database;
  /** Null on the command line. */
  actorId: string | null;
  now: string;
  publicUrl: string;
}

/**
 * Runs `applyChange` in a transaction. Changes run one at a time across all processes, so a check
 * such as "another administrator remains" still holds when the transaction commits.
 */
export function runAdminChange<Result>(
  { database, clock, config }: ServerContext,
  actorId: string,
  applyChange: (change: AdminChange) => Promise<Result>,
): Promise<Result> {
  return database.transaction().execute(async (transaction) => {
    await sql`select pg_advisory_xact_lock(${ADVISORY_LOCK_KEYS.adminChange})`.execute(transaction);
    return applyChange({ transaction, actorId, now: clock.getNow(), publicUrl: config.publicUrl });
  });
}
