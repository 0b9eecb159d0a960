import { assert, expect, test } from 'vitest';
import type { DayOff } from '../days-off/schemas';
import { buildDayOff } from '../days-off/testing/build-day-off';
import { buildState, buildTask, START_TIME } from '../testing/household-fixture';
import { listInstancesOn } from './instances';
import type { Task } from './schemas';
import { getTaskChange } from './task-change';

function getChangeOn(date: string, overrides: Partial<Task>, daysOff: DayOff[] = []) {
  const state = buildState({ tasks: [buildTask(overrides)], daysOff });
  const [instance] = listInstancesOn(state, date);
  assert(instance !== undefined);
  return getTaskChange(state, instance);
}

test('a daily task is new on the day after it was created', () => {
  expect(getChangeOn('2027-01-12', { createdAt: START_TIME })).toEqual({ kind: 'new' });
});

test('a daily task is no longer new two days after it was created', () => {
  expect(getChangeOn('2027-01-13', { createdAt: START_TIME })).toBeNull();
});

test('a changed time is announced at the next weekly occurrence', () => {
  const task: Partial<Task> = {
    repeat: 'weekly',
    weekdays: [6],
    previousDueTime: '09:00',
    timeChangedAt: START_TIME,
  };

  expect(getChangeOn('2027-01-16', task)).toEqual({
    kind: 'time_changed',
    previousDueTime: '09:00',
  });
});

test('a time that changed during days off is announced on the first day after them', () => {
  const task = { previousDueTime: '09:00', timeChangedAt: START_TIME };
  const holiday = buildDayOff('2027-01-11', '2027-01-24');

  expect(getChangeOn('2027-01-25', task, [holiday])).toMatchObject({ kind: 'time_changed' });
});
