import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import type { Database } from '../database/database';

export async function countQueuedJobs(database: Database): Promise<number> {
  const { rows } = await sql`select id from graphile_worker.jobs`.execute(database);
  return rows.length;
}

/** Runs each queued job once, without waiting for its backoff delay. */
export async function retryQueuedJobs(server: FastifyInstance): Promise<void> {
  await sql`
    select from graphile_worker.reschedule_jobs(
      array(select id from graphile_worker.jobs),
      run_at => now()
    )
  `.execute(server.context.database);
  await server.jobRunner.drainQueue();
}
