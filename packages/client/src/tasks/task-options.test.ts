import { expect, test } from 'vitest';
import { listReminderOptions, toggleWeekday } from './task-options';

test('listReminderOptions includes a stored value that is not a preset', () => {
  expect(listReminderOptions(20)).toContainEqual({ value: 20, label: '20 min before' });
});

test('toggleWeekday inserts an absent weekday in order', () => {
  expect(toggleWeekday([1, 5], 3)).toEqual([1, 3, 5]);
});

test('toggleWeekday removes a present weekday', () => {
  expect(toggleWeekday([1, 3, 5], 3)).toEqual([1, 5]);
});
