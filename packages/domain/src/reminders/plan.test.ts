import { describe, expect, test } from 'vitest';
import { buildDayOff } from '../days-off/testing/build-day-off';
import type { HouseholdState } from '../household/state';
import {
  buildState,
  buildTask,
  createHouseholdFixture,
  START_TIME,
} from '../testing/household-fixture';
import { planReminders } from './plan';

function listReminderTimes(state: HouseholdState, startAt: string, count: number) {
  const { reminders } = planReminders(state, new Date(startAt).toISOString());
  return reminders.slice(0, count).map(({ remindAt }) => remindAt.slice(5, 16));
}

describe('timing', () => {
  test('a reminder is at the due time minus the offset', () => {
    const state = buildState({ tasks: [buildTask()] });

    expect(listReminderTimes(state, START_TIME, 2)).toEqual(['01-11T07:50', '01-12T07:50']);
  });

  test('a reminder whose time has passed is left out', () => {
    const state = buildState({ tasks: [buildTask()] });

    expect(listReminderTimes(state, '2027-01-11T07:50Z', 1)).toEqual(['01-12T07:50']);
  });

  test('the local time holds across a daylight-saving change', () => {
    const state = buildState({ tasks: [buildTask()] });

    expect(listReminderTimes(state, '2027-03-27T00:00Z', 2)).toEqual([
      '03-27T07:50',
      '03-28T06:50',
    ]);
  });

  test("an offset that crosses midnight refers to the next day's instance", () => {
    const state = buildState({ tasks: [buildTask({ dueTime: '00:05' })] });

    expect(planReminders(state, START_TIME).reminders[0]).toMatchObject({
      remindAt: '2027-01-11T23:55:00.000Z',
      instance: { date: '2027-01-12' },
    });
  });

  test('a one-off task months ahead is planned', () => {
    const state = buildState({ tasks: [buildTask({ repeat: 'none', startDate: '2027-12-01' })] });

    expect(listReminderTimes(state, START_TIME, 2)).toEqual(['12-01T07:50']);
  });

  test.each([{ reminderMinutes: null }, { paused: true }, { deletedAt: START_TIME }])(
    'a task with %j has no reminder',
    (overrides) => {
      const state = buildState({ tasks: [buildTask(overrides)] });

      expect(planReminders(state, START_TIME)).toEqual({ reminders: [], renewalNoticeAt: null });
    },
  );

  test('days off have no reminders', () => {
    const dayOff = buildDayOff('2027-02-15', '2027-02-19');
    const state = buildState({ tasks: [buildTask()], daysOff: [dayOff] });

    expect(listReminderTimes(state, '2027-02-14T20:00Z', 1)).toEqual(['02-20T07:50']);
  });
});

describe('completion', () => {
  const task = buildTask({ dueTime: '18:00' });
  const instanceKey = { taskId: task.id, date: '2027-01-11' };

  function createFixtureWithCompletedTask() {
    const fixture = createHouseholdFixture({ tasks: [task] });
    fixture.advanceTo('2027-01-11T16:00Z');
    fixture.runAsChild('completeTask', instanceKey);
    return fixture;
  }

  test('an awaiting task is reminded of only on the following days', () => {
    const { state } = createFixtureWithCompletedTask();

    expect(listReminderTimes(state, '2027-01-11T16:01Z', 2)).toEqual([
      '01-12T17:50',
      '01-13T17:50',
    ]);
  });

  test('a done task has no reminder that day', () => {
    const fixture = createFixtureWithCompletedTask();

    fixture.runAsParent('validateTask', { ...instanceKey, stars: 3 });

    expect(listReminderTimes(fixture.state, '2027-01-11T16:01Z', 1)).toEqual(['01-12T17:50']);
  });

  test('an undo restores the reminder', () => {
    const fixture = createFixtureWithCompletedTask();

    fixture.runAsChild('undoCompletion', instanceKey);

    expect(listReminderTimes(fixture.state, '2027-01-11T16:01Z', 1)).toEqual(['01-11T17:50']);
  });
});

describe('limit', () => {
  const hourlyTasks = Array.from({ length: 10 }, (_, index) =>
    buildTask({ dueTime: `${String(8 + index).padStart(2, '0')}:00`, reminderMinutes: 0 }),
  );
  const plan = planReminders(buildState({ tasks: hourlyTasks }), '2027-01-11T06:00:00.000Z');

  test('the earliest 60 reminders are planned', () => {
    expect([plan.reminders.length, plan.reminders.at(-1)?.remindAt]).toEqual([
      60,
      '2027-01-16T17:00:00.000Z',
    ]);
  });

  test('the renewal notice replaces the first reminder that does not fit', () => {
    expect(plan.renewalNoticeAt).toBe('2027-01-17T08:00:00.000Z');
  });

  test('a single weekly task also ends with a renewal notice', () => {
    const state = buildState({ tasks: [buildTask({ repeat: 'weekly', weekdays: [7] })] });

    expect(planReminders(state, START_TIME).renewalNoticeAt).not.toBeNull();
  });
});
