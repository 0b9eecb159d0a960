import { buildEnvelope, buildTaskFields } from '@daily-routine/domain/testing/household-fixture';
import type { FastifyInstance } from 'fastify';
import { expect } from 'vitest';
import type { Database } from '../database/database';
import { insertHousehold } from '../testing/accounts';
import { test } from '../testing/fixtures';
import { applyAs } from '../testing/sync';
import { closeDueHouseholds } from './close-days';

async function insertHouseholdWithTask(server: FastifyInstance, timeZone: string) {
  const household = await insertHousehold(server, { timeZone });
  await applyAs(
    household,
    'parent',
    buildEnvelope('createTask', { taskId: crypto.randomUUID(), fields: buildTaskFields() }),
  );
  return household;
}

function listInstances(database: Database) {
  return database.selectFrom('taskInstances').select(['householdId', 'date', 'state']).execute();
}

test('the job closes only the households whose own midnight has passed', async ({
  server,
  context,
  database,
  clock,
}) => {
  const london = await insertHouseholdWithTask(server, 'Europe/London');
  await insertHouseholdWithTask(server, 'America/New_York');
  clock.setNow('2027-01-12T00:01:00.000Z');

  await closeDueHouseholds(context);

  expect(await listInstances(database)).toEqual([
    { householdId: london.id, date: '2027-01-11', state: 'missed' },
  ]);
});

test('overlapping runs after a month of downtime store each day once', async ({
  server,
  context,
  database,
  clock,
}) => {
  await insertHouseholdWithTask(server, 'Europe/London');
  clock.setNow('2027-02-10T00:01:00.000Z');

  await Promise.all([closeDueHouseholds(context), closeDueHouseholds(context)]);

  expect(await listInstances(database)).toHaveLength(30);
});
