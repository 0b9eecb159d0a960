import { runMigrations } from 'graphile-worker';
import { Kysely, Migrator, PostgresDialect, sql, type MigrationProvider } from 'kysely';
import { migrations } from './migration-list';
import { createPool } from './pool';

/** An arbitrary PostgreSQL advisory lock key that all server processes agree on. */
const MIGRATION_LOCK_KEY = 20270101;

/** Brings the job queue's schema and ours up to date. Concurrent callers run one after another. */
export async function migrateDatabase(url: string): Promise<void> {
  const pool = createPool({ connectionString: url });
  const database = new Kysely<unknown>({ dialect: new PostgresDialect({ pool }) });
  try {
    // This transaction only holds the lock. The migrations run on other connections.
    await database.transaction().execute(async (transaction) => {
      await sql`select pg_advisory_xact_lock(${MIGRATION_LOCK_KEY})`.execute(transaction);
      await runMigrations({ pgPool: pool });
      await applyMigrations(database);
    });
  } finally {
    await database.destroy();
  }
}

async function applyMigrations(database: Kysely<unknown>): Promise<void> {
  const provider: MigrationProvider = { getMigrations: async () => migrations };
  const { error, results } = await new Migrator({ db: database, provider }).migrateToLatest();
  if (error !== undefined) {
    const name = results?.find((result) => result.status === 'Error')?.migrationName ?? 'set-up';
    const reason = error instanceof Error ? error.message : 'unknown error';
    throw new Error(`Migration ${name} failed: ${reason}`, { cause: error });
  }
}
