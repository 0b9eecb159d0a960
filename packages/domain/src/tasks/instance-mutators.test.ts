import { beforeEach, describe, expect, test } from 'vitest';
import {
  buildTask,
  createHouseholdFixture,
  PARENT_ID,
  type HouseholdFixture,
} from '../testing/household-fixture';
import { listInstancesOn } from './instances';

const task = buildTask();
const monday = { taskId: task.id, date: '2027-01-11' };
const validation = { ...monday, stars: 3 };
let household: HouseholdFixture;

beforeEach(() => {
  household = createHouseholdFixture({ tasks: [task] });
});

describe('completeTask', () => {
  test('moves the instance to awaiting', () => {
    household.runAsChild('completeTask', monday);

    expect(household.listStatesOn(monday.date)).toEqual(['awaiting']);
  });

  test('pays no stars', () => {
    household.runAsChild('completeTask', monday);

    expect(household.state.household.starBalance).toBe(0);
  });

  test('counts when it was made before midnight and arrives after the close', () => {
    household.advanceTo('2027-01-12T07:00Z');

    household.runAsChild('completeTask', monday, { createdAt: '2027-01-11T21:00:00Z' });

    expect(household.listStatesOn(monday.date)).toEqual(['awaiting']);
  });

  test('is rejected when it was made after the day ended', () => {
    household.advanceTo('2027-01-12T00:10Z');

    expect(household.runAsChild('completeTask', monday)).toMatchObject({ code: 'day_ended' });
  });

  test('is rejected for a date after tomorrow', () => {
    const outcome = household.runAsChild('completeTask', { ...monday, date: '2027-01-13' });

    expect(outcome).toMatchObject({ code: 'future_date' });
  });

  test('counts when the task was deleted meanwhile', () => {
    household.runAsParent('deleteTask', { taskId: task.id });

    household.runAsChild('completeTask', monday);

    expect(household.listStatesOn(monday.date)).toEqual(['awaiting']);
  });
});

describe('undoCompletion', () => {
  test('returns the instance to todo', () => {
    household.runAsChild('completeTask', monday);

    household.runAsChild('undoCompletion', monday);

    expect(household.listStatesOn(monday.date)).toEqual(['todo']);
  });

  test('is rejected after validation', () => {
    household.runAsParent('validateTask', validation);

    expect(household.runAsChild('undoCompletion', monday)).toMatchObject({
      code: 'already_validated',
    });
  });
});

describe('returnTask', () => {
  beforeEach(() => {
    household.runAsChild('completeTask', monday);
  });

  test('returns the instance to todo with the reason and its author', () => {
    household.runAsParent('returnTask', { ...monday, reason: 'Back teeth too' });

    expect(listInstancesOn(household.state, monday.date)).toMatchObject([
      { state: 'todo', returnReason: 'Back teeth too', returnedByUserId: PARENT_ID },
    ]);
  });

  test('makes the instance of a past date missed', () => {
    household.advanceTo('2027-01-12T07:00Z');

    household.runAsParent('returnTask', { ...monday, reason: '' });

    expect(household.listStatesOn(monday.date)).toEqual(['missed']);
  });
});

describe('validateTask', () => {
  test('pays the stars that the parent saw, despite a later edit', () => {
    household.runAsParent('updateTask', { taskId: task.id, fields: { stars: 9 } });

    household.runAsParent('validateTask', validation);

    expect(household.state.household.starBalance).toBe(3);
  });

  test('pays once when it is repeated', () => {
    household.runAsParent('validateTask', validation);
    household.runAsParent('validateTask', validation);

    expect(household.state.ledgerEntries).toMatchObject([{ delta: 3 }]);
  });

  test('on the next morning leaves the instance done through later closes', () => {
    household.advanceTo('2027-01-11T23:50Z');
    household.runAsChild('completeTask', monday);
    household.advanceTo('2027-01-12T07:30Z');

    household.runAsParent('validateTask', validation);
    household.advanceTo('2027-01-20T07:30Z');

    expect(household.listStatesOn(monday.date)).toEqual(['done']);
  });

  test("for yesterday leaves today's instance todo", () => {
    household.advanceTo('2027-01-12T07:30Z');

    household.runAsParent('validateTask', validation);

    expect(household.listStatesOn('2027-01-12')).toEqual(['todo']);
  });
});
