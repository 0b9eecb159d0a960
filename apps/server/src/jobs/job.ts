import { sql } from 'kysely';
import type * as v from 'valibot';
import type { ServerContext } from '../context';
import type { Database } from '../database/database';

/**
 * Each pool has its own workers, so a hanging service delays only the jobs of its pool. Every job
 * that sends email belongs in `email`, and `alerts` is reserved for the delivery of alerts by push.
 */
export type WorkerPoolName = 'alerts' | 'email' | 'general';

export interface Job<Payload> {
  /** Stored with queued jobs, so it must not change between releases. */
  name: string;
  workerPool: WorkerPoolName;
  payloadSchema: v.GenericSchema<unknown, Payload>;
  /** Runs at least once. A thrown error causes a retry with exponential backoff. */
  run(context: ServerContext, payload: Payload): Promise<void>;
}

export type UntypedJob = Job<unknown>;

/**
 * Work that depends on the time is a cron job that compares stored deadlines with the injected
 * clock, because the queue's own scheduling follows the database's clock.
 */
export interface CronJob {
  name: string;
  workerPool: WorkerPoolName;
  /** A five-field crontab expression, in UTC. One process runs each occurrence. */
  schedule: string;
  /** Must be idempotent and tolerate overlap. A failed run is repeated only at the next occurrence. */
  run(context: ServerContext): Promise<void>;
}

/** A job of this priority runs before all others, and is retried at least every 30 seconds. */
export const URGENT_PRIORITY = -10;

interface EnqueueOptions {
  /** Within a worker pool, lower numbers run first. The default is 0. */
  priority?: number;
  /** Replaces the queued job that has this key, even if a killed process still holds its lock. */
  jobKey?: string;
  /** The default is 25, which spans about three days unless the priority is urgent. */
  maxAttempts?: number;
}

export function defineJob<Payload>(job: Job<Payload>): Job<Payload> {
  return job;
}

/** Queues `job`, which runs only if `transaction` commits. */
export async function enqueueJob<Payload>(
  transaction: Database,
  job: Job<Payload>,
  payload: NoInfer<Payload>,
  options: EnqueueOptions = {},
): Promise<void> {
  await sql`
    select from graphile_worker.add_job(
      identifier => ${job.name},
      payload => ${JSON.stringify(payload)}::json,
      priority => ${options.priority ?? null}::integer,
      job_key => ${options.jobKey ?? null}::text,
      max_attempts => ${options.maxAttempts ?? null}::integer
    )
  `.execute(transaction);
}
