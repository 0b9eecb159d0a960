import { expect, test } from 'vitest';
import { listDates } from '../common/dates';
import { buildTask } from '../testing/household-fixture';
import { isTaskScheduledOn } from './schedule';
import type { Task } from './schemas';

function listScheduledDays(overrides: Partial<Task>) {
  const task = buildTask(overrides);
  return listDates('2027-01-11', '2027-01-28')
    .filter((date) => isTaskScheduledOn(task, date))
    .map((date) => Number(date.slice(8)));
}

test('a weekly task skips a start date that is not a chosen weekday', () => {
  expect(
    listScheduledDays({ repeat: 'weekly', weekdays: [3, 6], startDate: '2027-01-15' }),
  ).toEqual([16, 20, 23, 27]);
});

test('a task with no repeat occurs on its start date only', () => {
  expect(listScheduledDays({ repeat: 'none', startDate: '2027-01-15' })).toEqual([15]);
});

test('a daily task occurs from its start date', () => {
  expect(listScheduledDays({ startDate: '2027-01-26' })).toEqual([26, 27, 28]);
});

test('a paused task does not occur', () => {
  expect(listScheduledDays({ paused: true })).toEqual([]);
});

test('a deleted task does not occur', () => {
  expect(listScheduledDays({ deletedAt: '2027-01-02T00:00:00.000Z' })).toEqual([]);
});
