import { createDatabaseIfMissing, getDatabaseUrl } from './database';
import { describeDatabaseError } from './runner/describe-database-error';

// Runs the production command, on the development database unless DATABASE_URL is set.
const databaseUrl = getDatabaseUrl();
await createDatabaseIfMissing(databaseUrl).catch((error: unknown) => {
  console.error(describeDatabaseError(error, databaseUrl));
  process.exit(1);
});
process.env.DATABASE_URL = databaseUrl;
await import('@daily-routine/server/src/create-admin');
