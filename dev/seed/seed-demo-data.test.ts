import { listDates } from '@daily-routine/domain/common/dates';
import { createDatabase, type Database } from '@daily-routine/server/src/database/database';
import { migrateDatabase } from '@daily-routine/server/src/database/migrate';
import { beforeAll, expect, test } from 'vitest';
import { createThrowawayDatabase } from '../database';
import { seedDemoData } from './seed-demo-data';

const FIRST_START_AT = '2027-01-12T16:20:00.000Z';
const SECOND_START_AT = '2027-01-14T07:30:00.000Z';
const SEED_TIMEOUT_MS = 120_000;

let database: Database;

beforeAll(async () => {
  const { url, drop } = await createThrowawayDatabase();
  await migrateDatabase(url);
  await seedDemoData(url, { now: FIRST_START_AT });
  await seedDemoData(url, { now: SECOND_START_AT, seededUntil: FIRST_START_AT });
  database = createDatabase(url);
  return async () => {
    await database.destroy();
    await drop();
  };
}, SEED_TIMEOUT_MS);

test('every day from three weeks before the first start to the second has a done task', async () => {
  const rows = await database
    .selectFrom('taskInstances')
    .select('date')
    .distinct()
    .where('state', '=', 'done')
    .orderBy('date')
    .execute();

  expect(rows.map(({ date }) => date)).toEqual(listDates('2026-12-22', '2027-01-14'));
});

test('no stars are earned after the present moment', async () => {
  const futureEntries = await database
    .selectFrom('ledgerEntries')
    .select('id')
    .where('createdAt', '>', SECOND_START_AT)
    .execute();

  expect(futureEntries).toEqual([]);
});

test("last night's task awaits a check in the early morning", async () => {
  const instances = await database
    .selectFrom('taskInstances')
    .select('title')
    .where('state', '=', 'awaiting')
    .where('date', '=', '2027-01-13')
    .execute();

  expect(instances).toEqual([{ title: 'Get ready for bed' }]);
});

test('a second start does not repeat the tasks', async () => {
  const tasks = await database
    .selectFrom('tasks')
    .select('id')
    .where('title', '=', 'Brush teeth')
    .execute();

  expect(tasks).toHaveLength(1);
});
