import {
  buildPosition,
  buildTransition,
  HOME,
} from '@daily-routine/domain/alerts/testing/builders';
import { reportTransitionEndpoint } from '@daily-routine/domain/geofencing/endpoints';
import type { Transition } from '@daily-routine/domain/geofencing/schemas';
import { describe, expect } from 'vitest';
import { test as alertTest } from './testing/fixtures';

function getTimestamp(time: string): string {
  return `2027-01-11T${time}:00.000Z`;
}

function buildExit(time: string): Transition {
  return buildTransition({ createdAt: getTimestamp(time), position: buildPosition(500) });
}

function buildEnter(time: string): Transition {
  return buildTransition({ kind: 'geofence_enter', createdAt: getTimestamp(time) });
}

/** Home, with `alertOn` set to `exit`. */
const test = alertTest.extend('home', async ({ alerts, household, database, clock }) => {
  await database
    .insertInto('places')
    .values({ ...HOME, householdId: household.id, alertOn: 'exit' })
    .execute();
  return {
    /** Each transition arrives at `arrivalTime`, or by default when it happens. */
    async reportTransitions(transitions: Transition[], arrivalTime?: string) {
      for (const body of transitions) {
        clock.setNow(arrivalTime === undefined ? body.createdAt : getTimestamp(arrivalTime));
        await household.child.call(reportTransitionEndpoint, { params: household.params, body });
      }
    },
    async listAlertTimesAt(time: string) {
      clock.setNow(getTimestamp(time));
      await alerts.runAfter(0);
      return (await alerts.listAlerts()).map(({ createdAt }) => createdAt.slice(11, 16)).sort();
    },
  };
});

test('an exit is pushed to the parents', async ({ home, alerts }) => {
  await home.reportTransitions([buildExit('08:00')]);
  await alerts.runAfter(0);

  expect(alerts.listPushTitles()).toEqual(['Sam left Home']);
});

test('an uncertain exit says "may have left"', async ({ home, alerts }) => {
  await home.reportTransitions([{ ...buildExit('08:00'), isUncertain: true }]);
  await alerts.runAfter(0);

  expect(alerts.listPushTitles()).toEqual(['Sam may have left Home']);
});

test('a kind that alertOn excludes raises no alert', async ({ home }) => {
  await home.reportTransitions([buildEnter('08:00')]);

  expect(await home.listAlertTimesAt('09:00')).toEqual([]);
});

test('a transition of a deleted place raises no alert', async ({ home }) => {
  await home.reportTransitions([{ ...buildExit('08:00'), placeId: crypto.randomUUID() }]);

  expect(await home.listAlertTimesAt('09:00')).toEqual([]);
});

test('a second exit within the window raises no alert if the child returns', async ({ home }) => {
  await home.reportTransitions([
    buildExit('08:00'),
    buildEnter('08:02'),
    buildExit('08:05'),
    buildEnter('08:07'),
  ]);

  expect(await home.listAlertTimesAt('08:10')).toEqual(['08:00']);
});

describe('a second exit within the window, if the child stays out,', () => {
  test.beforeEach(({ home }) =>
    home.reportTransitions([buildExit('08:00'), buildEnter('08:02'), buildExit('08:05')]),
  );

  test('raises no alert before the window ends', async ({ home }) => {
    expect(await home.listAlertTimesAt('08:09')).toEqual(['08:00']);
  });

  test('raises an alert with its original time when the window ends', async ({ home }) => {
    expect(await home.listAlertTimesAt('08:10')).toEqual(['08:00', '08:05']);
  });
});

test('the position of a suppressed transition is not stored', async ({ home, alerts }) => {
  await home.reportTransitions([buildExit('08:00'), buildExit('08:05')]);
  await home.listAlertTimesAt('08:10');

  expect((await alerts.listAlerts())[0]).toMatchObject({
    createdAt: getTimestamp('08:05'),
    lat: null,
  });
});

test('transitions that arrive together are debounced by event time', async ({ home }) => {
  await home.reportTransitions(
    [
      buildExit('08:00'),
      buildEnter('08:02'),
      buildExit('08:05'),
      buildEnter('08:30'),
      buildExit('08:40'),
    ],
    '09:00',
  );

  expect(await home.listAlertTimesAt('09:00')).toEqual(['08:00', '08:05', '08:40']);
});

test('a late duplicate does not revive a suppressed exit', async ({ home }) => {
  const secondExit = buildExit('08:05');
  await home.reportTransitions([buildExit('08:00'), secondExit, buildEnter('08:07')]);

  await home.reportTransitions([secondExit], '08:08');

  expect(await home.listAlertTimesAt('08:10')).toEqual(['08:00']);
});

test('a repeat after a lost response raises one alert', async ({ home }) => {
  const exit = buildExit('08:00');

  await home.reportTransitions([exit, exit]);

  expect(await home.listAlertTimesAt('09:00')).toEqual(['08:00']);
});
