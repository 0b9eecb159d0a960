import type { LogEntry } from '@daily-routine/domain/feelings/schemas';
import { buildLogEntries } from '@daily-routine/domain/feelings/testing/log-entries';
import { countEmotionsByPeriod } from '@daily-routine/domain/insights/emotion-counts';
import { expect, test } from 'vitest';
import { buildChartColumns } from './chart-columns';

function buildMondayColumn(entries: LogEntry[]) {
  const range = { startDate: '2027-01-11', endDate: '2027-01-17' };
  return buildChartColumns({ range, periods: countEmotionsByPeriod(entries, range) })[0];
}

test.each([
  [0, 0],
  [1, 0.2],
  [30, 1],
])('a day with %i entries fills %d of the plot', (entryCount, expected) => {
  expect(buildMondayColumn(buildLogEntries(entryCount))?.heightRatio).toBe(expected);
});

test('a column states its counts in words', () => {
  const entries = [...buildLogEntries(1), ...buildLogEntries(2, { emotion: 'happy' })];

  expect(buildMondayColumn(entries)?.description).toBe('Monday 11 January: 2 happy, 1 worried');
});
