import { exitWithError } from '@daily-routine/server/src/startup/exit-with-error';
import { createDatabaseIfMissing, getDatabaseUrl } from './database';

// Runs the production command, on the development database unless DATABASE_URL is set.
process.env.DATABASE_URL = getDatabaseUrl();
await createDatabaseIfMissing(process.env.DATABASE_URL).catch((error: unknown) =>
  exitWithError('Cannot use PostgreSQL (start it, or set DATABASE_URL)', error),
);
await import('@daily-routine/server/src/create-admin');
