import { buildLogEntry } from '@daily-routine/domain/feelings/testing/log-entries';
import { getRangeEndingOn } from '@daily-routine/domain/insights/date-range';
import { getCsvExportPath, getInsightsEndpoint } from '@daily-routine/domain/insights/endpoints';
import { describe, expect } from 'vitest';
import { insertLogEntries } from '../feelings/testing/log-entries';
import { test } from '../testing/fixtures';
import { downloadCsv, parseCsvRows } from './testing/csv';

describe('insights', () => {
  test.for([
    [1, 200],
    [366, 200],
    [367, 400],
    [0, 400],
  ] as const)('for %i days answer %i', async ([dayCount, expected], { household }) => {
    const query = getRangeEndingOn('2027-01-11', dayCount);

    const response = await household.parent.send(getInsightsEndpoint, {
      params: household.params,
      query,
    });

    expect(response.statusCode).toBe(expected);
  });
});

describe('the CSV export', () => {
  test('starts with a byte order mark and the header', async ({ household }) => {
    expect(await downloadCsv(household, 'feelings')).toBe(
      '\uFEFF"Date","Time","Feeling","Strength (1 to 5)","Tags","Note"\r\n',
    );
  });

  test.for(['Crème brûlée', 'Good day 🙂', 'One\nTwo', 'One\r\nTwo', 'He said "no", twice'])(
    'keeps the note %j',
    async (note, { database, household }) => {
      await insertLogEntries(database, household.id, [buildLogEntry({ note })]);

      const rows = parseCsvRows(await downloadCsv(household, 'feelings'));

      expect(rows).toEqual([['2027-01-11', '07:00', 'worried', '4', '', note]]);
    },
  );

  test.for(['=1+1', '+1 star', '- a list', '@home'])(
    'marks the note %j as text',
    async (note, { database, household }) => {
      await insertLogEntries(database, household.id, [buildLogEntry({ note })]);

      const [row] = parseCsvRows(await downloadCsv(household, 'feelings'));

      expect(row?.at(-1)).toBe(`'${note}`);
    },
  );

  test('applies the filters', async ({ database, household }) => {
    await insertLogEntries(database, household.id, [
      buildLogEntry(),
      buildLogEntry({ emotion: 'sad' }),
    ]);

    const rows = parseCsvRows(await downloadCsv(household, 'feelings', { emotions: 'sad' }));

    expect(rows).toHaveLength(1);
  });

  test.for(['feelings', 'tasks'] as const)(
    "of %s is forbidden to the child's session",
    async (name, { household }) => {
      const path = getCsvExportPath(household.id, name);

      const response = await household.child.send({ method: 'GET', path });

      expect(response.statusCode).toBe(403);
    },
  );
});
