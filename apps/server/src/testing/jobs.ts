import { sql } from 'kysely';
import type { Database } from '../database/database';

export async function countQueuedJobs(database: Database): Promise<number> {
  const { rows } = await sql`select id from graphile_worker.jobs`.execute(database);
  return rows.length;
}
