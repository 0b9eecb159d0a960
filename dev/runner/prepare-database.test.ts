import { insertHousehold } from '@daily-routine/server/src/testing/accounts';
import { test } from '@daily-routine/server/src/testing/fixtures';
import { sql } from 'kysely';
import { expect, onTestFinished } from 'vitest';
import { createThrowawayDatabase } from '../database';
import { prepareDatabase } from './prepare-database';
import { openSavedStateStore } from './saved-state';

test('a missing database is created', async () => {
  const { url, drop } = await createThrowawayDatabase();
  await drop();
  onTestFinished(drop);

  await expect(prepareDatabase(url)).resolves.toBeUndefined();
});

test("a deployment's database is refused", async ({ server, database, databaseUrl }) => {
  await sql`drop schema if exists dev cascade`.execute(database);
  await insertHousehold(server);

  await expect(prepareDatabase(databaseUrl)).rejects.toThrow('did not create');
});

test('the database of an earlier start is accepted', async ({ server, databaseUrl }) => {
  await openSavedStateStore(databaseUrl);
  await insertHousehold(server);

  await expect(prepareDatabase(databaseUrl)).resolves.toBeUndefined();
});
