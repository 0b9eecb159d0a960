import { beforeEach, describe, expect, test } from 'vitest';
import { listDates } from '../common/dates';
import { buildTask, createHouseholdFixture } from '../testing/household-fixture';

describe('a daily task paused on 14 February and resumed on 20 February', () => {
  const task = buildTask();
  let household: ReturnType<typeof createHouseholdFixture>;

  beforeEach(() => {
    household = createHouseholdFixture({ tasks: [task] });
    household.advanceTo('2027-02-14T20:00Z');
    household.runAsParent('updateTask', { taskId: task.id, fields: { paused: true } });
    household.advanceTo('2027-02-20T07:00Z');
    household.runAsParent('updateTask', { taskId: task.id, fields: { paused: false } });
  });

  test('has no instance on the days between', () => {
    expect(listDates('2027-02-15', '2027-02-19').flatMap(household.listStatesOn)).toEqual([]);
  });

  test('has one instance on the day that it is resumed', () => {
    expect(household.listStatesOn('2027-02-20')).toEqual(['todo']);
  });
});
