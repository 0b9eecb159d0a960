import { runMigrations } from 'graphile-worker';
import { Kysely, Migrator, PostgresDialect, sql, type MigrationProvider } from 'kysely';
import { ADVISORY_LOCK_KEYS } from './advisory-lock-keys';
import { migrations } from './migration-list';
import { createPool } from './pool';

/** Brings the job queue's schema and ours up to date. Concurrent callers run one after another. */
export async function migrateDatabase(url: string): Promise<void> {
  const pool = createPool({ connectionString: url });
  const database = new Kysely<unknown>({ dialect: new PostgresDialect({ pool }) });
  try {
    // This transaction only holds the lock. The migrations run on other connections.
    await database.transaction().execute(async (transaction) => {
      await sql`select pg_advisory_xact_lock(${ADVISORY_LOCK_KEYS.migration})`.execute(transaction);
      await runMigrations({ pgPool: pool });
      await applyMigrations(database);
    });
  } catch (error) {
    throw new Error('Cannot migrate the database at DATABASE_URL', { cause: error });
  } finally {
    await database.destroy();
  }
}

async function applyMigrations(database: Kysely<unknown>): Promise<void> {
  const provider: MigrationProvider = { getMigrations: async () => migrations };
  const { error, results } = await new Migrator({ db: database, provider }).migrateToLatest();
  if (error !== undefined) {
    const name = results?.find((result) => result.status === 'Error')?.migrationName ?? 'set-up';
    throw new Error(`Migration ${name} failed`, { cause: error });
  }
}
