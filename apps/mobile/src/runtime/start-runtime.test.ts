import { createClient } from '@daily-routine/client/create-client';
import { createMemoryServer, SIGN_IN_CODE } from '@daily-routine/client/testing/memory-server';
import { createFakeClock } from '@daily-routine/dev/fakes/clock';
import { createFakePlatform } from '@daily-routine/dev/fakes/phone/platform';
import { addMilliseconds, HOUR_MS, MINUTE_MS } from '@daily-routine/domain/common/dates';
import { reportDeviceStatusEndpoint } from '@daily-routine/domain/devices/endpoints';
import { buildState, buildTask, START_TIME } from '@daily-routine/domain/testing/household-fixture';
import { snoozeTask } from '../features/reminders/snooze-task';
import { startRuntime } from './start-runtime';

const task = buildTask();
const instanceKey = { taskId: task.id, date: '2027-01-11' };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

/** Runs the pending promises, and the retries that fall due within a minute. */
function runPendingWork() {
  return jest.advanceTimersByTimeAsync(MINUTE_MS);
}

/** Starts the runtime with no UI and signs in. */
async function startPhone({ role = 'child', clockErrorMs = 0 } = {}) {
  const clock = createFakeClock(addMilliseconds(START_TIME, clockErrorMs));
  const serverClock = { getNow: () => addMilliseconds(clock.getNow(), -clockErrorMs) };
  const server = createMemoryServer({
    clock: serverClock,
    role,
    state: buildState({ tasks: [task] }),
  });
  const reportedStatuses = [];
  server.handleEndpoint(reportDeviceStatusEndpoint, ({ body }) => {
    reportedStatuses.push(body);
    return {};
  });
  const platform = createFakePlatform({ clock, transport: server.network });
  const client = createClient(platform);
  const stopRuntime = startRuntime(platform, client);
  await client.session.signIn('email_code', `${role}@example.org`, SIGN_IN_CODE);
  await runPendingWork();
  return { platform, client, server, reportedStatuses, stopRuntime };
}

function listScheduledTimes({ notifications }) {
  return notifications.store.getState().scheduled.map(({ triggerAt }) => triggerAt.slice(5, 16));
}

function listPresentedTitles({ notifications }) {
  return notifications.store.getState().presented.map(({ title }) => title);
}

describe('background', () => {
  test("a change does not reach a closed app's socket", async () => {
    const { platform, server } = await startPhone();
    platform.appState.setStatus('background');

    server.runAsParent('updateTask', { taskId: task.id, fields: { dueTime: '09:00' } });
    await runPendingWork();

    expect(listScheduledTimes(platform)[0]).toBe('01-11T07:50');
  });

  test.each(['push', 'periodic'])(
    'a %s wake reschedules the reminders before it ends',
    async (reason) => {
      const { platform, server } = await startPhone();
      platform.appState.setStatus('background');
      server.runAsParent('updateTask', { taskId: task.id, fields: { dueTime: '09:00' } });

      await platform.backgroundTasks.wakeApp(reason);

      expect(listScheduledTimes(platform).slice(0, 2)).toEqual(['01-11T08:50', '01-12T08:50']);
    },
  );

  test('a wake sends the queued mutations', async () => {
    const { platform, client, server } = await startPhone();
    platform.appState.setStatus('background');
    platform.network.setMode('no_internet');
    await client.households.store.getState().selected.submitMutation('completeTask', instanceKey);
    await runPendingWork();

    platform.network.setMode('online');
    await platform.backgroundTasks.wakeApp('periodic');

    expect(server.getState().taskInstances).toMatchObject([{ state: 'awaiting' }]);
  });
});

describe('reminders', () => {
  test('they continue for days while the app is closed', async () => {
    const { platform, stopRuntime } = await startPhone();
    stopRuntime();

    platform.clock.setNow('2027-01-13T07:50:00.000Z');

    expect(listPresentedTitles(platform)).toEqual(['Brush teeth', 'Brush teeth', 'Brush teeth']);
  });

  test('the last scheduled notification asks the user to open the app', async () => {
    const { platform } = await startPhone();

    expect(platform.notifications.store.getState().scheduled.slice(60)).toMatchObject([
      { title: 'Open Daily Routine' },
    ]);
  });

  test('a renamed task is reminded of by its new title', async () => {
    const { platform, server } = await startPhone();

    server.runAsParent('updateTask', { taskId: task.id, fields: { title: 'Floss' } });
    await runPendingWork();
    platform.clock.advanceBy(HOUR_MS);

    expect(listPresentedTitles(platform)).toEqual(['Floss']);
  });

  test('completing a task offline cancels its reminder and its snooze', async () => {
    const { platform, client } = await startPhone();
    platform.network.setMode('offline');
    await snoozeTask(platform, client, instanceKey);

    await client.households.store.getState().selected.submitMutation('completeTask', instanceKey);
    await runPendingWork();

    expect(listScheduledTimes(platform)[0]).toBe('01-12T07:50');
  });

  test('completing a task clears its delivered reminder', async () => {
    const { platform, client } = await startPhone();
    platform.clock.advanceBy(HOUR_MS);

    await client.households.store.getState().selected.submitMutation('completeTask', instanceKey);
    await runPendingWork();

    expect(listPresentedTitles(platform)).toEqual([]);
  });

  test('a snooze survives a restart', async () => {
    const { platform, client, stopRuntime } = await startPhone();
    await snoozeTask(platform, client, instanceKey);

    stopRuntime();
    startRuntime(platform, createClient(platform));
    await runPendingWork();

    expect(listScheduledTimes(platform).slice(0, 2)).toEqual(['01-11T07:10', '01-11T07:50']);
  });

  test("another feature's notification is left scheduled", async () => {
    const { platform } = await startPhone();
    await platform.notifications.schedule({ id: 'timer', triggerAt: '2027-01-11T07:02:00.000Z' });

    await platform.backgroundTasks.wakeApp('periodic');

    expect(await platform.notifications.listScheduledIds()).toContain('timer');
  });

  test('a phone whose clock is an hour fast is reminded at the true time', async () => {
    const { platform } = await startPhone({ clockErrorMs: HOUR_MS });

    expect(listScheduledTimes(platform)[0]).toBe('01-11T08:50');
  });

  test('they are scheduled as soon as permission is granted', async () => {
    const { platform } = await startPhone();
    platform.notifications.setPermission('not_asked');
    await runPendingWork();

    await platform.notifications.requestPermission();
    await runPendingWork();

    expect(listScheduledTimes(platform)[0]).toBe('01-11T07:50');
  });

  test("a parent's phone schedules none", async () => {
    const { platform } = await startPhone({ role: 'parent' });

    expect(listScheduledTimes(platform)).toEqual([]);
  });

  test('none remain after the session ends', async () => {
    const { platform, server } = await startPhone();

    server.endSession();
    await platform.backgroundTasks.wakeApp('periodic');

    expect(listScheduledTimes(platform)).toEqual([]);
  });
});

describe('time zone', () => {
  async function moveToNewYork({ deviceInfo, backgroundTasks }) {
    deviceInfo.store.setState({ timeZone: 'America/New_York' });
    await backgroundTasks.wakeApp('periodic');
    await runPendingWork();
  }

  test("the household follows the child's phone", async () => {
    const { platform, server } = await startPhone();

    await moveToNewYork(platform);

    expect(server.getState().household.timeZone).toBe('America/New_York');
  });

  test("the household does not follow a parent's phone", async () => {
    const { platform, server } = await startPhone({ role: 'parent' });

    await moveToNewYork(platform);

    expect(server.getState().household.timeZone).toBe('Europe/London');
  });

  test("a parent's choice stands while the phone's zone is unchanged", async () => {
    const { platform, server } = await startPhone();

    server.runAsParent('setTimeZone', { timeZone: 'Europe/Paris' });
    await platform.backgroundTasks.wakeApp('periodic');
    await runPendingWork();

    expect(server.getState().household.timeZone).toBe('Europe/Paris');
  });
});

describe('device status', () => {
  test('the push token is reported after sign-in', async () => {
    const { platform, reportedStatuses } = await startPhone();

    expect(reportedStatuses.at(-1).pushToken).toBe(
      platform.notifications.store.getState().pushToken,
    );
  });

  test('a report that fails is retried', async () => {
    const { platform, reportedStatuses } = await startPhone();
    platform.network.setMode('no_internet');
    platform.location.setStatus('switched_off');
    await runPendingWork();

    platform.network.setMode('online');
    await runPendingWork();

    expect(reportedStatuses.at(-1).locationStatus).toBe('switched_off');
  });

  test('an unchanged status is not reported again', async () => {
    const { platform, reportedStatuses } = await startPhone();
    const reportCount = reportedStatuses.length;

    await platform.backgroundTasks.wakeApp('periodic');

    expect(reportedStatuses).toHaveLength(reportCount);
  });
});
