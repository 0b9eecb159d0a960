import { describe, expect, test } from 'vitest';
import { buildTask, createHouseholdFixture } from '../testing/household-fixture';
import { closePastDays } from './day-close';

const task = buildTask();
const monday = { taskId: task.id, date: '2027-01-11' };

describe('on a 25-hour day in America/New_York', () => {
  function createNewYorkHousehold() {
    return createHouseholdFixture({
      tasks: [task],
      household: { timeZone: 'America/New_York', closedThroughDate: '2027-11-06' },
    });
  }

  test('a task is still todo at 23:00 local time', () => {
    const household = createNewYorkHousehold();

    household.advanceTo('2027-11-08T04:00Z');

    expect(household.listStatesOn('2027-11-07')).toEqual(['todo']);
  });

  test('a task is missed at local midnight', () => {
    const household = createNewYorkHousehold();

    household.advanceTo('2027-11-08T05:00Z');

    expect(household.listStatesOn('2027-11-07')).toEqual(['missed']);
  });

  test('the next day has one todo instance', () => {
    const household = createNewYorkHousehold();

    household.advanceTo('2027-11-08T05:00Z');

    expect(household.listStatesOn('2027-11-08')).toEqual(['todo']);
  });

  test('a second close changes nothing', () => {
    const household = createNewYorkHousehold();

    household.advanceTo('2027-11-08T05:00Z');

    expect(closePastDays(household.state, '2027-11-08')).toEqual([]);
  });
});

test('the close catches up on every day of a downtime', () => {
  const household = createHouseholdFixture({ tasks: [task] });

  household.advanceTo('2027-01-14T07:00Z');

  expect(household.state.taskInstances.map(({ date }) => date)).toEqual([
    '2027-01-11',
    '2027-01-12',
    '2027-01-13',
  ]);
});

test.each([
  ['2027-01-18T23:59Z', 'awaiting'],
  ['2027-01-19T00:00Z', 'missed'],
])('at %s an instance completed on 11 January is %s', (timestamp, expectedState) => {
  const household = createHouseholdFixture({ tasks: [task] });
  household.runAsChild('completeTask', monday);

  household.advanceTo(timestamp);

  expect(household.listStatesOn(monday.date)).toEqual([expectedState]);
});

test('an undone task that is then paused is not missed', () => {
  const household = createHouseholdFixture({ tasks: [task] });
  household.runAsChild('completeTask', monday);
  household.runAsChild('undoCompletion', monday);
  household.runAsParent('updateTask', { taskId: task.id, fields: { paused: true } });

  household.advanceTo('2027-01-12T07:00Z');

  expect(household.state.taskInstances).toEqual([]);
});

test('moving to an earlier zone reopens the closed day', () => {
  const household = createHouseholdFixture({ tasks: [task] });
  household.advanceTo('2027-01-12T01:00Z');

  household.runAsChild('setTimeZone', { timeZone: 'America/New_York' });

  expect(household.listStatesOn(monday.date)).toEqual(['todo']);
});
