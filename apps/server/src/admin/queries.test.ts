import { listHouseholdsEndpoint } from '@daily-routine/domain/admin/endpoints';
import { ADMIN_PAGE_SIZE } from '@daily-routine/domain/admin/schemas';
import { expect } from 'vitest';
import { insertHousehold, insertUser } from '../testing/accounts';
import { test } from '../testing/fixtures';

test.for([
  ['household name', ' OKAF '],
  ['member name', 'ngozi'],
  ['member address', 'n.o@'],
])('a search matches part of a %s', async ([, search], { server, admin }) => {
  await insertHousehold(server);
  const { id } = await insertHousehold(server, { name: 'Okafor family' });
  await insertUser(server, {
    role: 'parent',
    displayName: 'Ngozi',
    email: 'n.o@example.org',
    householdId: id,
  });

  const result = await admin.call(listHouseholdsEndpoint, { query: { search } });

  expect(result).toMatchObject({ totalCount: 1, households: [{ id }] });
});

test.for(['%', '_', '\\'])(
  'a search treats %s as literal text',
  async (search, { server, admin }) => {
    await insertHousehold(server);

    expect(await admin.call(listHouseholdsEndpoint, { query: { search } })).toEqual({
      totalCount: 0,
      households: [],
    });
  },
);

test('the pages list each household once', async ({ database, admin, clock }) => {
  const names = Array.from({ length: ADMIN_PAGE_SIZE + 1 }, (_, index) => `Family ${index}`);
  const details = { timeZone: 'Europe/London', countryCode: 'GB', createdAt: clock.getNow() };
  await database
    .insertInto('households')
    .values(names.map((name) => ({ name, ...details })))
    .execute();

  const pages = await Promise.all(
    ['1', '2'].map((page) => admin.call(listHouseholdsEndpoint, { query: { page } })),
  );

  const listedNames = pages.flatMap((page) => page.households).map((household) => household.name);
  expect(listedNames.sort()).toEqual(names.sort());
});

test('an invalid page is named in a 400', async ({ admin }) => {
  const response = await admin.send(listHouseholdsEndpoint, { query: { page: '0' } });

  expect(response.json()).toMatchObject({ code: 'invalid_input', field: 'page' });
});
