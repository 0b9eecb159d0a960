import { expect, test } from 'vitest';
import { formatAge, formatRelativeDate, formatTime } from './dates';

test.each([
  ['00:05', '12:05\u00A0am'],
  ['12:00', '12:00\u00A0pm'],
  ['16:30', '4:30\u00A0pm'],
])('formatTime shows %s on a 12-hour clock as %s', (time, expected) => {
  expect(formatTime(time, false)).toBe(expected);
});

test.each([
  ['2027-01-10', 'Yesterday'],
  ['2027-01-12', 'Tomorrow'],
  ['2027-01-09', 'Saturday 9 January'],
  ['2026-12-31', 'Thursday 31 December 2026'],
])('formatRelativeDate shows %s as %s', (date, expected) => {
  expect(formatRelativeDate(date, '2027-01-11')).toBe(expected);
});

test.each([
  ['2027-01-11T16:00:30Z', 'just now'],
  ['2027-01-11T15:13:00Z', '47 min ago'],
  ['2027-01-11T14:30:00Z', '1 hour ago'],
  ['2027-01-09T15:00:00Z', '2 days ago'],
])('formatAge shows %s at 16:00 as %s', (timestamp, expected) => {
  expect(formatAge(timestamp, '2027-01-11T16:00:00Z')).toBe(expected);
});
