import type { LogEntry } from '@daily-routine/domain/feelings/schemas';
import { buildLogEntries } from '@daily-routine/domain/feelings/testing/log-entries';
import { computeInsights } from '@daily-routine/domain/insights/compute-insights';
import { describe, expect, test } from 'vitest';
import { formatDateRange } from './chart-labels';
import { describeTagCount, explainMissingTags } from './messages';
import { buildTimeGrid } from './time-grid';

function computeWeek(logEntries: LogEntry[]) {
  const range = { startDate: '2027-01-11', endDate: '2027-01-17' };
  return computeInsights({ logEntries, taskInstances: [] }, range);
}

describe('tags', () => {
  test('are stated as a count', () => {
    const insights = computeWeek([
      ...buildLogEntries(6, { tags: ['Too loud'] }),
      ...buildLogEntries(3),
    ]);

    expect(insights.difficultTags.map(describeTagCount)).toEqual([
      '6 of 9 worried entries were tagged Too loud',
    ]);
  });

  test('are not listed for four entries', () => {
    expect(computeWeek(buildLogEntries(4, { tags: ['Too loud'] })).difficultTags).toEqual([]);
  });

  test('are not listed for a feeling that is not difficult', () => {
    const insights = computeWeek(buildLogEntries(9, { emotion: 'happy', tags: ['Playing'] }));

    expect(insights.difficultTags).toEqual([]);
  });

  test('are explained as too few for four entries', () => {
    expect(explainMissingTags(computeWeek(buildLogEntries(4)))).toMatch(/too few entries/);
  });
});

describe('the summary of the time grid', () => {
  function summarizeEntries(logEntries: LogEntry[]) {
    return buildTimeGrid(computeWeek(logEntries).timeSlots, 'worried').summary;
  }

  test('names the time of day and the weekday with the most entries', () => {
    const logEntries = [
      ...buildLogEntries(4, { date: '2027-01-11', time: '12:00' }),
      ...buildLogEntries(1, { date: '2027-01-12', time: '16:59' }),
    ];

    expect(summarizeEntries(logEntries)).toBe(
      '5 of 5 worried entries were in the afternoon. 4 of 5 worried entries were on a Monday.',
    );
  });

  test('names neither in a tie', () => {
    const logEntries = [
      ...buildLogEntries(3, { date: '2027-01-11', time: '08:00' }),
      ...buildLogEntries(3, { date: '2027-01-12', time: '18:00' }),
    ];

    expect(summarizeEntries(logEntries)).toMatch(/no one day or time of day had the most/);
  });

  test('says when there are too few entries', () => {
    expect(summarizeEntries(buildLogEntries(4))).toMatch(/too few to compare/);
  });
});

test.each([
  ['2027-01-11', '2027-01-11', '11 Jan 2027'],
  ['2027-01-04', '2027-01-10', '4 to 10 Jan 2027'],
  ['2027-03-29', '2027-04-04', '29 Mar to 4 Apr 2027'],
  ['2026-12-28', '2027-01-03', '28 Dec 2026 to 3 Jan 2027'],
])('formatDateRange from %s to %s is "%s"', (startDate, endDate, expected) => {
  expect(formatDateRange({ startDate, endDate })).toBe(expected);
});
