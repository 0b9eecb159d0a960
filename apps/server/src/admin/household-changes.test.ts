import {
  createHouseholdEndpoint,
  deleteHouseholdEndpoint,
  getHouseholdEndpoint,
  addMemberEndpoint,
  renameHouseholdEndpoint,
} from '@daily-routine/domain/admin/endpoints';
import { SOCKET_CLOSE_REAUTHENTICATE } from '@daily-routine/domain/realtime/messages';
import { describe, expect } from 'vitest';
import { insertHousehold } from '../testing/accounts';
import { test } from '../testing/fixtures';
import { openAuthenticatedSocket } from '../testing/sockets';

const newHousehold = { name: 'Okafor family', timeZone: 'Europe/Dublin', countryCode: 'IE' };

test('a new household has its details and no members', async ({ admin }) => {
  const { id } = await admin.call(createHouseholdEndpoint, { body: newHousehold });

  const household = await admin.call(getHouseholdEndpoint, { params: { householdId: id } });

  expect(household).toMatchObject({ ...newHousehold, members: [] });
});

test.for([
  ['name', ' '],
  ['timeZone', 'London'],
  ['countryCode', 'Ireland'],
] as const)('an invalid %s is named in a 400', async ([field, value], { admin }) => {
  const response = await admin.send(createHouseholdEndpoint, {
    body: { ...newHousehold, [field]: value },
  });

  expect(response.json()).toMatchObject({ code: 'invalid_input', field });
});

test('renaming a household publishes a new version', async ({
  server,
  database,
  admin,
  household,
}) => {
  const socket = await openAuthenticatedSocket(server, household.parent);

  await admin.call(renameHouseholdEndpoint, {
    params: household.params,
    body: { name: 'Lee family' },
  });

  const { version } = await database
    .selectFrom('households')
    .select('version')
    .where('name', '=', 'Lee family')
    .executeTakeFirstOrThrow();
  expect(await socket.waitForMessage('household_changed')).toMatchObject({ version });
});

describe('deleting a household', () => {
  const body = { confirmation: ' taylor  Family' };

  test('needs its name', async ({ admin, household: { params } }) => {
    const response = await admin.send(deleteHouseholdEndpoint, {
      params,
      body: { confirmation: 'Taylor' },
    });

    expect(response.json()).toMatchObject({ code: 'invalid_input', field: 'confirmation' });
  });

  test('removes it', async ({ admin, household: { params } }) => {
    await admin.call(deleteHouseholdEndpoint, { params, body });

    expect((await admin.send(getHouseholdEndpoint, { params })).statusCode).toBe(404);
  });

  test("deletes its members' accounts", async ({ database, admin, household: { params } }) => {
    await admin.call(deleteHouseholdEndpoint, { params, body });

    expect(await database.selectFrom('users').select('id').execute()).toEqual([{ id: admin.id }]);
  });

  test('keeps a parent who has another household signed in', async ({
    server,
    admin,
    household,
  }) => {
    const { id, email, displayName } = household.parent;
    const { params } = await insertHousehold(server);
    await admin.call(addMemberEndpoint, { params, body: { role: 'parent', email, displayName } });

    await admin.call(deleteHouseholdEndpoint, { params: household.params, body });

    const { members } = await admin.call(getHouseholdEndpoint, { params });
    expect(members).toContainEqual(expect.objectContaining({ id, sessionCount: 1 }));
  });

  test("closes its members' sockets", async ({ server, admin, household: { params, child } }) => {
    const socket = await openAuthenticatedSocket(server, child);

    await admin.call(deleteHouseholdEndpoint, { params, body });

    expect(await socket.closeCode).toBe(SOCKET_CLOSE_REAUTHENTICATE);
  });
});
