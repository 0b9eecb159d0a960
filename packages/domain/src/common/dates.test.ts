import { describe, expect, test } from 'vitest';
import { convertToUtc, getLocalDate, getWeekday, isValidDate, listDates } from './dates';

describe('convertToUtc', () => {
  test('keeps the local time across a daylight-saving change', () => {
    const instants = ['2027-03-27', '2027-03-28'].map((date) =>
      convertToUtc(date, '07:50', 'Europe/London'),
    );

    expect(instants).toEqual(['2027-03-27T07:50:00.000Z', '2027-03-28T06:50:00.000Z']);
  });

  test('moves a skipped local time forward by the gap', () => {
    expect(convertToUtc('2027-03-28', '01:30', 'Europe/London')).toBe('2027-03-28T01:30:00.000Z');
  });

  test('uses the first occurrence of a repeated local time', () => {
    expect(convertToUtc('2027-10-31', '01:30', 'Europe/London')).toBe('2027-10-31T00:30:00.000Z');
  });
});

test('getLocalDate returns the date in the given zone', () => {
  expect(getLocalDate('2027-01-12T02:30:00.000Z', 'America/New_York')).toBe('2027-01-11');
});

test('getWeekday numbers Monday 1 and Sunday 7', () => {
  expect(listDates('2027-01-11', '2027-01-17').map(getWeekday)).toEqual([1, 2, 3, 4, 5, 6, 7]);
});

test.each(['2027-02-29', '2027-13-01', '2027-1-1', '11/01/2027', ''])(
  'isValidDate rejects "%s"',
  (text) => {
    expect(isValidDate(text)).toBe(false);
  },
);
