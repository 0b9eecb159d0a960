import { expect, test } from 'vitest';
import { buildState, buildTask, START_TIME } from '../testing/household-fixture';
import { listInstancesOn } from './instances';
import { getTaskChange } from './task-change';

function getChangeOn(date, overrides) {
  const state = buildState({ tasks: [buildTask(overrides)] });
  return getTaskChange(state, listInstancesOn(state, date)[0]);
}

test('a daily task is new on the day after it was created', () => {
  expect(getChangeOn('2027-01-12', { createdAt: START_TIME })).toEqual({ kind: 'new' });
});

test('a daily task is no longer new two days after it was created', () => {
  expect(getChangeOn('2027-01-13', { createdAt: START_TIME })).toBeNull();
});

test('a changed time is announced at the next weekly occurrence', () => {
  const task = {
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
