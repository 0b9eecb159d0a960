import { SECOND_MS } from '@daily-routine/domain/common/dates';
import { sql } from 'kysely';
import type { ServerContext } from '../context';
import type { Database } from '../database/database';
import { URGENT_PRIORITY } from './job';
import { startPeriodicTask } from './periodic-task';

// These queries use now(), because the queue's timestamps follow the database's clock.

const RECOVERY_INTERVAL_MS = 5 * SECOND_MS;
/** Well above the timeouts of the email, push and maps adapters. */
const LOCK_TIMEOUT_SECONDS = 35;
const MAX_URGENT_RETRY_DELAY_SECONDS = 20;

/**
 * Unlocks the jobs of a worker that was killed or lost its connection, which graphile-worker would
 * leave locked for 4 hours. If the worker is only slow, its running jobs run twice. A cron job may
 * run for any time, because it has no attempt left.
 */
async function unlockAbandonedJobs(database: Database): Promise<void> {
  await sql`
    select from graphile_worker.force_unlock_workers(array(
      select locked_by from graphile_worker.jobs
      where attempts < max_attempts
        and locked_at < now() - make_interval(secs => ${LOCK_TIMEOUT_SECONDS})
    ))
  `.execute(database);
}

/** Caps the exponential backoff, so that an urgent job runs soon after a long outage ends. */
async function advanceUrgentRetries(database: Database): Promise<void> {
  const latestRunAt = sql`now() + make_interval(secs => ${MAX_URGENT_RETRY_DELAY_SECONDS})`;
  await sql`
    select from graphile_worker.reschedule_jobs(
      array(
        select id from graphile_worker.jobs
        where priority = ${URGENT_PRIORITY} and run_at > ${latestRunAt}
      ),
      run_at => ${latestRunAt}
    )
  `.execute(database);
}

export async function recoverJobs(database: Database): Promise<void> {
  await unlockAbandonedJobs(database);
  await advanceUrgentRetries(database);
}

/** Runs `recoverJobs` periodically. Returns the function that stops it. */
export function startJobRecovery({ database, logger }: ServerContext): () => Promise<void> {
  return startPeriodicTask(RECOVERY_INTERVAL_MS, () =>
    recoverJobs(database).catch((error: unknown) => {
      logger.warn({ err: error }, 'Job recovery failed');
    }),
  );
}
