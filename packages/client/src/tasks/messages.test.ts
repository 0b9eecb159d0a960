import { expect, test } from 'vitest';
import { describeRepeat, formatDuration } from './messages';

const today = '2027-01-11';

test.each([
  [[1, 2, 3, 4, 5], 'Weekdays'],
  [[7, 6], 'Weekends'],
  [[3], 'Every Wednesday'],
  [[5, 1, 3], 'Mon, Wed, Fri'],
])('describeRepeat describes weekdays %j as "%s"', (weekdays, expected) => {
  expect(describeRepeat({ repeat: 'weekly', weekdays, startDate: today }, today)).toBe(expected);
});

test('describeRepeat names a startDate in the future', () => {
  expect(describeRepeat({ repeat: 'daily', weekdays: [], startDate: '2027-02-01' }, today)).toBe(
    'Every day, from 1 Feb 2027',
  );
});

test.each([
  [30, '30 sec'],
  [90, '1 min 30 sec'],
  [7200, '2 hours'],
])('formatDuration formats %i seconds as "%s"', (seconds, expected) => {
  expect(formatDuration(seconds)).toBe(expected);
});
