import pg from 'pg';
import { createDatabaseIfMissing } from '../database';
import { describeDatabaseError } from './describe-database-error';
import { StartupError } from './startup-error';

/**
 * Creates the development database if it is missing.
 * @throws StartupError if it is unreachable, or may be a deployment's. There the seed would add a
 * demo administrator, and the fakes would take real alerts from the job queue.
 */
export async function prepareDatabase(databaseUrl: string): Promise<void> {
  try {
    await createDatabaseIfMissing(databaseUrl);
  } catch (error) {
    throw new StartupError(describeDatabaseError(error, databaseUrl), { cause: error });
  }
  if (await isDeploymentDatabase(databaseUrl)) {
    throw new StartupError(
      'This database has households that "npm run dev" did not create. Set DATABASE_URL to a database of another name.',
    );
  }
}

/** Only `npm run dev` creates `dev.saved_state`, and it does so before the first household. */
async function isDeploymentDatabase(databaseUrl: string): Promise<boolean> {
  const client = new pg.Client(databaseUrl);
  const hasRows = async (query: string): Promise<boolean> =>
    (await client.query(query)).rows.length > 0;

  await client.connect();
  try {
    return (
      (await hasRows("SELECT 1 WHERE to_regclass('dev.saved_state') IS NULL")) &&
      (await hasRows("SELECT 1 WHERE to_regclass('public.households') IS NOT NULL")) &&
      (await hasRows('SELECT 1 FROM public.households LIMIT 1'))
    );
  } finally {
    await client.end();
  }
}
