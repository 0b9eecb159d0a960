import { expect, test } from 'vitest';
import { parseLogFilters, serializeLogFilters, type LogFilters } from './log-filters';

test('filters survive serializing and parsing', () => {
  const filters: LogFilters = {
    startDate: '2027-01-01',
    endDate: '2027-01-11',
    emotions: ['worried', 'sad'],
    intensities: [4, 5],
    tag: 'Loud, busy',
    search: '100% & more',
  };

  expect(parseLogFilters(serializeLogFilters(filters))).toEqual(filters);
});

test('serializeLogFilters omits empty filters', () => {
  expect(serializeLogFilters({ emotions: [], search: ' ', tag: undefined })).toEqual({});
});

test('parseLogFilters drops only the invalid parameters', () => {
  const parameters = { startDate: '2027-02-30', emotions: 'bored', intensities: '4', page: '2' };

  expect(parseLogFilters(parameters)).toEqual({ intensities: [4] });
});
