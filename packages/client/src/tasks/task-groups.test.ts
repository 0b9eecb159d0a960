import { buildState, buildTask } from '@daily-routine/domain/testing/household-fixture';
import { expect, test } from 'vitest';
import { listTaskGroups } from './task-groups';

test.each([
  [{ dueTime: '11:59' }, 'Morning'],
  [{ dueTime: '12:00' }, 'Afternoon'],
  [{ dueTime: '17:00' }, 'Evening'],
  [{ paused: true }, 'Paused'],
  [{ repeat: 'none', startDate: '2027-01-10' }, 'Past one-off tasks'],
] as const)('a task with %j is listed under "%s" only', (fields, expectedLabel) => {
  const groups = listTaskGroups(buildState({ tasks: [buildTask(fields)] }), '2027-01-11');

  expect(groups.map((group) => group.label)).toEqual([expectedLabel]);
});
