import {
  listLogEntriesEndpoint,
  listLogNotesEndpoint,
  LOG_PAGE_SIZE,
} from '@daily-routine/domain/feelings/endpoints';
import {
  matchesLogFilters,
  serializeLogFilters,
  type LogFilters,
} from '@daily-routine/domain/feelings/log-filters';
import { sortNewestFirst } from '@daily-routine/domain/feelings/selectors';
import { buildLogEntries, buildLogEntry } from '@daily-routine/domain/feelings/testing/log-entries';
import { buildEnvelope } from '@daily-routine/domain/testing/household-fixture';
import { describe, expect } from 'vitest';
import { insertHousehold, type TestHousehold } from '../testing/accounts';
import { test } from '../testing/fixtures';
import { syncAs } from '../testing/sync';
import { insertLogEntries } from './testing/log-entries';

function fetchPage({ parent, params }: TestHousehold, query: Record<string, string> = {}) {
  return parent.call(listLogEntriesEndpoint, { params, query });
}

describe('filters', () => {
  const target = buildLogEntry({
    date: '2026-06-15',
    emotion: 'sad',
    intensity: 5,
    tags: ['Hiding', 'Too loud'],
    note: 'ÉCOLE: I didn’t get 100% in my_test \\ today',
  });
  const entries = [
    buildLogEntry({ date: '2026-06-14', tags: ['Too loud at home'], note: '100 in my test' }),
    target,
    buildLogEntry({ date: '2026-06-16' }),
  ];

  describe.for<[string, LogFilters]>([
    ['an inclusive date range', { startDate: '2026-06-15', endDate: '2026-06-15' }],
    ['emotions', { emotions: ['sad', 'angry'] }],
    ['intensities', { intensities: [1, 5] }],
    ['a whole tag', { tag: 'Too loud' }],
    ['text in another case', { search: 'école' }],
    ['a literal percent sign', { search: '100%' }],
    ['a literal underscore', { search: 'my_test' }],
    ['a literal backslash', { search: '\\' }],
    ['text with another form of apostrophe', { search: "didn't" }],
  ])('%s', ([, filters]) => {
    test('select the matching entry on the server', async ({ database, household }) => {
      await insertLogEntries(database, household.id, entries);

      const page = await fetchPage(household, serializeLogFilters(filters));

      expect(page.entries).toEqual([target]);
    });

    test('select the same entry from a snapshot', () => {
      expect(entries.filter((entry) => matchesLogFilters(entry, filters))).toEqual([target]);
    });
  });

  test.for([
    { emotions: 'bored' },
    { intensities: '9' },
    { startDate: '2027-02-30' },
    { cursor: 'abc' },
  ])('answer 400 for %o', async (query, { household: { parent, params } }) => {
    const response = await parent.send(listLogEntriesEndpoint, { params, query });

    expect(response.statusCode).toBe(400);
  });
});

describe('paging', () => {
  test('returns each entry once when all share one timestamp', async ({ database, household }) => {
    const entries = buildLogEntries(LOG_PAGE_SIZE + 5);
    await insertLogEntries(database, household.id, entries);

    const firstPage = await fetchPage(household);
    const secondPage = await fetchPage(household, { cursor: String(firstPage.nextCursor) });

    expect([...firstPage.entries, ...secondPage.entries]).toEqual(sortNewestFirst(entries));
  });

  test('is not shifted by an entry saved between two pages', async ({ database, household }) => {
    await insertLogEntries(database, household.id, buildLogEntries(LOG_PAGE_SIZE + 5));
    const firstPage = await fetchPage(household);

    await insertLogEntries(database, household.id, [buildLogEntry({ time: '09:00' })]);
    const secondPage = await fetchPage(household, { cursor: String(firstPage.nextCursor) });

    expect(secondPage.entries).toHaveLength(5);
  });

  test('has no cursor after a full last page', async ({ database, household }) => {
    await insertLogEntries(database, household.id, buildLogEntries(LOG_PAGE_SIZE));

    expect((await fetchPage(household)).nextCursor).toBeNull();
  });
});

test("the list omits another household's entries", async ({ server, database, household }) => {
  const otherHousehold = await insertHousehold(server);
  await insertLogEntries(database, otherHousehold.id, [buildLogEntry()]);

  expect((await fetchPage(household)).entries).toEqual([]);
});

test('the notes of a range omit entries with no note', async ({ database, household }) => {
  const entry = buildLogEntry({ note: 'Noisy bus' });
  await insertLogEntries(database, household.id, [entry, buildLogEntry()]);

  const { entries } = await household.parent.call(listLogNotesEndpoint, {
    params: household.params,
    query: { startDate: entry.date, endDate: entry.date },
  });

  expect(entries).toEqual([entry]);
});

describe('deleting an entry that is older than the snapshot', () => {
  const entry = buildLogEntry({ date: '2026-11-02' });

  async function syncDeletion(household: TestHousehold, createdAt: string) {
    const input = { entryId: entry.id, date: entry.date };
    await syncAs(household, 'child', buildEnvelope('deleteLogEntry', input, { createdAt }));
  }

  test('works if the child did it offline on the same day', async ({ database, household }) => {
    await insertLogEntries(database, household.id, [entry]);

    await syncDeletion(household, '2026-11-02T20:00:00.000Z');

    expect((await fetchPage(household)).entries).toEqual([]);
  });

  test('is refused on a later day', async ({ database, household }) => {
    await insertLogEntries(database, household.id, [entry]);

    await syncDeletion(household, '2026-11-03T00:00:00.000Z');

    expect((await fetchPage(household)).entries).toEqual([entry]);
  });
});
