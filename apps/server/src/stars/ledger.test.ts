import { LEDGER_PAGE_SIZE, listLedgerEntriesEndpoint } from '@daily-routine/domain/stars/endpoints';
import { buildLedgerEntry } from '@daily-routine/domain/stars/testing/build-ledger-entry';
import { expect } from 'vitest';
import type { Database } from '../database/database';
import { insertHousehold, type TestHousehold } from '../testing/accounts';
import { test } from '../testing/fixtures';

async function insertEntries(database: Database, householdId: string, dates: string[]) {
  const rows = dates.map((date) => ({ ...buildLedgerEntry(date), householdId }));
  await database.insertInto('ledgerEntries').values(rows).execute();
  return rows.map(({ id }) => id);
}

function fetchPage(
  { child, params }: TestHousehold,
  query: { beforeDate?: string; cursor?: string } = {},
) {
  return child.call(listLedgerEntriesEndpoint, { params, query });
}

test('pages have no duplicate or gap when timestamps are equal and an entry arrives between them', async ({
  database,
  household,
}) => {
  const expectedIds = await insertEntries(
    database,
    household.id,
    Array<string>(100).fill('2026-12-01'),
  );

  const firstPage = await fetchPage(household);
  await insertEntries(database, household.id, ['2027-01-11']);
  const secondPage = await fetchPage(household, { cursor: firstPage.nextCursor ?? undefined });

  const pagedIds = [...firstPage.entries, ...secondPage.entries].map(({ id }) => id);
  expect(pagedIds.sort()).toEqual(expectedIds.sort());
});

test('a full last page has no cursor', async ({ database, household }) => {
  await insertEntries(database, household.id, Array<string>(LEDGER_PAGE_SIZE).fill('2026-12-01'));

  expect((await fetchPage(household)).nextCursor).toBeNull();
});

test('beforeDate lists the earlier dates, newest first', async ({ database, household }) => {
  await insertEntries(database, household.id, ['2026-12-01', '2026-12-02', '2026-12-03']);

  const { entries } = await fetchPage(household, { beforeDate: '2026-12-03' });

  expect(entries.map(({ date }) => date)).toEqual(['2026-12-02', '2026-12-01']);
});

test("another household's entries are not listed", async ({ database, household, server }) => {
  await insertEntries(database, (await insertHousehold(server)).id, ['2026-12-01']);

  expect((await fetchPage(household)).entries).toEqual([]);
});

test('a malformed cursor answers 400', async ({ household }) => {
  await expect(fetchPage(household, { cursor: 'next' })).rejects.toThrow('answered 400');
});
