import { createThrowawayDatabase } from '@daily-routine/dev/database';
import { startDatabaseProxy } from '@daily-routine/dev/tcp-proxy';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { terminateConnections } from '../testing/connections';
import { test } from '../testing/fixtures';
import { createDatabase } from './database';
import { migrateDatabase } from './migrate';
import { SERVER_QUERY_TIMEOUTS } from './pool';

test('dates and timestamps are read as strings, and counts as numbers', async ({ database }) => {
  const { rows } = await sql`
    select date '2027-03-28' as due_date, timestamptz '2027-03-28 08:00+01' as due_at, count(*)
  `.execute(database);

  expect(rows).toEqual([{ dueDate: '2027-03-28', dueAt: '2027-03-28T07:00:00.000Z', count: 1 }]);
});

test('the pool recovers when a connection in use is terminated', async ({
  database,
  databaseUrl,
}) => {
  await database.connection().execute(async (connection) => {
    await terminateConnections(databaseUrl);
    await expect(sql`select pg_sleep(30)`.execute(connection)).rejects.toThrow();
  });

  await expect.poll(() => database.selectFrom('users').selectAll().execute()).toEqual([]);
});

test('the pool replaces a connection that was dropped silently', async ({
  databaseUrl,
  onTestFinished,
}) => {
  const proxy = await startDatabaseProxy(databaseUrl);
  onTestFinished(proxy.close);
  const database = createDatabase(proxy.url, { ...SERVER_QUERY_TIMEOUTS, query_timeout: 500 });
  onTestFinished(() => database.destroy());

  await database.connection().execute(async () => proxy.setMode('hanging'));
  proxy.setMode('working');

  await expect.poll(() => sql`select 1`.execute(database)).toHaveProperty('rows.length', 1);
});

test('PostgreSQL ends a transaction that the server leaves idle', async ({ database }) => {
  const { rows } = await sql`show idle_in_transaction_session_timeout`.execute(database);

  expect(rows).toEqual([{ idleInTransactionSessionTimeout: '10s' }]);
});

test('several processes can migrate an empty database at once', async ({ onTestFinished }) => {
  const { url, drop } = await createThrowawayDatabase();
  onTestFinished(drop);

  await expect(Promise.all([url, url, url].map(migrateDatabase))).resolves.toHaveLength(3);
});

test('every table of household data is emptied with its household', async ({ database }) => {
  const { rows } = await sql`
    select table_name::text from information_schema.columns
    where table_schema = 'public' and column_name = 'household_id'
    except
    select conrelid::regclass::text from pg_constraint
    join pg_attribute on attrelid = conrelid and attnum = any (conkey)
    where attname = 'household_id' and confdeltype = 'c'
  `.execute(database);

  expect(rows).toEqual([{ tableName: 'audit_entries' }]);
});

test('no foreign key blocks the deletion of a user or session', async ({ database }) => {
  const { rows } = await sql`
    select conname from pg_constraint
    where confrelid in ('users'::regclass, 'sessions'::regclass) and confdeltype not in ('c', 'n')
  `.execute(database);

  expect(rows).toEqual([]);
});
