import { beforeEach, expect, test } from 'vitest';
import { listDates } from '../common/dates';
import { listInstancesOn } from '../tasks/instances';
import {
  buildTask,
  createHouseholdFixture,
  type HouseholdFixture,
} from '../testing/household-fixture';
import type { DayOffFields } from './schemas';

const schoolTask = buildTask({ title: 'Pack school bag' });
let household: HouseholdFixture;

beforeEach(() => {
  household = createHouseholdFixture({ tasks: [buildTask(), schoolTask] });
});

function saveDayOff(overrides: Partial<DayOffFields> = {}) {
  const fields = {
    label: 'Half term',
    startDate: '2027-02-15',
    endDate: '2027-02-19',
    taskIds: null,
    ...overrides,
  };
  return household.runAsParent('saveDayOff', { dayOffId: crypto.randomUUID(), fields });
}

test('nothing is missed on days off', () => {
  saveDayOff();

  household.advanceTo('2027-02-20T07:00Z');

  expect(listDates('2027-02-15', '2027-02-19').flatMap(household.listStatesOn)).toEqual([]);
});

test('tasks resume on the day after the range', () => {
  saveDayOff();

  expect(household.listStatesOn('2027-02-20')).toEqual(['todo', 'todo']);
});

test('a range for chosen tasks leaves the others due', () => {
  saveDayOff({ taskIds: [schoolTask.id] });

  expect(listInstancesOn(household.state, '2027-02-15')).toMatchObject([{ title: 'Brush teeth' }]);
});

test('a day off entered afterwards removes the missed instances of that day', () => {
  household.advanceTo('2027-01-12T07:00Z');

  saveDayOff({ startDate: '2027-01-11', endDate: '2027-01-11' });

  expect(household.listStatesOn('2027-01-11')).toEqual([]);
});

test('a range that ends before it starts is rejected', () => {
  expect(saveDayOff({ endDate: '2027-02-14' })).toMatchObject({ field: 'fields.endDate' });
});
