import pg from 'pg';

/** Terminates every connection to the database, as a restart of PostgreSQL does. */
export async function terminateConnections(databaseUrl: string): Promise<void> {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    await client.query(`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and usename = current_user and pid <> pg_backend_pid()
    `);
  } finally {
    await client.end();
  }
}
