import { addMilliseconds, DAY_MS } from '@daily-routine/domain/common/dates';
import { sql } from 'kysely';
import { buildExpiredCondition, endSession } from '../auth/session-lifecycle';
import type { ServerContext } from '../context';
import type { Feature } from '../feature';

const REMOVED_PARENT_RETENTION_MS = 30 * DAY_MS;

async function deleteExpiredCodes({ database, clock }: ServerContext): Promise<void> {
  const now = clock.getNow();
  await database.deleteFrom('signInCodes').where('expiresAt', '<=', now).execute();
  await database.deleteFrom('rateLimitCounters').where('expiresAt', '<=', now).execute();
}

async function endExpiredSessions({ database, clock }: ServerContext): Promise<void> {
  const sessions = await database
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select('sessions.id')
    .where(buildExpiredCondition(clock.getNow()))
    .execute();
  for (const { id } of sessions) {
    await database.transaction().execute((transaction) => endSession(transaction, id));
  }
}

/** No page lists a parent who has no household, so nobody else could erase their name and address. */
async function deleteRemovedParents({ database, clock }: ServerContext): Promise<void> {
  const cutoff = addMilliseconds(clock.getNow(), -REMOVED_PARENT_RETENTION_MS);
  await sql`
    delete from users
    where role = 'parent'
      and not exists (select from household_members where user_id = users.id)
      and (select max(created_at) from audit_entries where target_user_id = users.id) <= ${cutoff}
  `.execute(database);
}

/** The queue keeps a job that has run out of attempts, and its payload may hold an email. */
async function deleteFailedJobs({ database }: ServerContext): Promise<void> {
  await sql`
    select from graphile_worker.complete_jobs(
      array(select id from graphile_worker.jobs where attempts >= max_attempts and locked_at is null)
    )
  `.execute(database);
}

const hourly = { workerPool: 'general', schedule: '23 * * * *' } as const;

export const retentionFeature: Feature = {
  cron: [
    { ...hourly, name: 'delete_expired_codes', run: deleteExpiredCodes },
    { ...hourly, name: 'end_expired_sessions', run: endExpiredSessions },
    { ...hourly, name: 'delete_removed_parents', run: deleteRemovedParents },
    { ...hourly, name: 'delete_failed_jobs', run: deleteFailedJobs },
  ],
};
