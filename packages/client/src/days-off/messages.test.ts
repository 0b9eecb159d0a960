import { expect, test } from 'vitest';
import { formatDateRange } from './messages';

test.each([
  ['2027-01-12', '2027-01-12', 'Tomorrow'],
  ['2027-02-15', '2027-02-19', '15 to 19 February'],
  ['2027-01-25', '2027-02-02', '25 January to 2 February'],
  ['2027-12-20', '2028-01-03', '20 Dec 2027 to 3 Jan 2028'],
])('formatDateRange formats %s to %s as "%s"', (startDate, endDate, expected) => {
  expect(formatDateRange(startDate, endDate, '2027-01-11')).toBe(expected);
});
