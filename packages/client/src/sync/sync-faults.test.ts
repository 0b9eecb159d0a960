import { createFakeClock } from '@daily-routine/dev/fakes/clock';
import { HISTORY_DAY_COUNT } from '@daily-routine/domain/household/state';
import { syncEndpoint } from '@daily-routine/domain/sync/endpoints';
import { mutators } from '@daily-routine/domain/sync/mutators';
import { buildState, buildTask } from '@daily-routine/domain/testing/household-fixture';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { createDeviceFixture, type DeviceFixture } from '../testing/device-fixture';

const SERVER_BODY_LIMIT_BYTES = 1024 * 1024;

const task = buildTask();
const state = buildState({ tasks: [task] });
let device: DeviceFixture;

function submitPaddedTitle(paddingLength: number) {
  const title = `Floss${' '.repeat(paddingLength)}`;
  return device.submitMutation('updateTask', { taskId: task.id, fields: { title } });
}

function throwInjectedError(): never {
  throw new Error('Injected failure');
}

beforeEach(async () => {
  device = await createDeviceFixture({ role: 'parent', state });
});

afterEach(() => {
  vi.restoreAllMocks();
});

describe('after a failed snapshot write', () => {
  test('the next sync stores the snapshot although nothing has changed', async () => {
    device.server.runAsParent('updateHouseholdSettings', { countryCode: 'FR' });
    vi.spyOn(device.dependencies.storage, 'setItem').mockImplementationOnce(throwInjectedError);
    await device.client.flushQueues();

    await device.client.flushQueues();

    device.restartClient();
    expect(device.getVisibleState().household.countryCode).toBe('FR');
  });

  test('the answered mutations are not replayed over those of the next batch', async () => {
    for (const countryCode of [...Array(100).fill('IE'), 'FR']) {
      void device.submitMutation('updateHouseholdSettings', { countryCode });
    }
    vi.spyOn(device.dependencies.storage, 'setItem').mockImplementationOnce(throwInjectedError);

    await device.client.flushQueues();

    expect(device.getVisibleState().household.countryCode).toBe('FR');
  });
});

test('a queued mutation whose mutator throws does not stop the app from starting', async () => {
  device.server.setFailureMode('drop_requests');
  await device.submitMutation('deleteTask', { taskId: task.id });
  vi.spyOn(mutators.deleteTask, 'apply').mockImplementation(throwInjectedError);

  device.restartClient();

  expect(device.getVisibleState().tasks).toEqual([task]);
});

test('a mutation that could never fit in a request is rejected at once', async () => {
  expect(await submitPaddedTitle(SERVER_BODY_LIMIT_BYTES)).toMatchObject({ code: 'invalid_input' });
});

test("an outbox of large mutations is sent in requests under the server's body limit", async () => {
  const fetchSpy = vi.spyOn(device.server.network, 'fetch');
  for (let index = 0; index < 100; index += 1) {
    void submitPaddedTitle(30_000);
  }

  await device.client.flushQueues();

  const bodySizes = fetchSpy.mock.calls.map(([, { body }]) => Buffer.byteLength(String(body)));
  expect(Math.max(...bodySizes)).toBeLessThan(SERVER_BODY_LIMIT_BYTES);
});

test('a mutation that needs the network is answered when the session has just ended', async () => {
  const household = device.getHousehold();
  await device.client.session.signOut();

  expect(await household.submitMutation('removeCard', {})).toMatchObject({ status: 'rejected' });
});

test("a zone that the device does not know is replaced by the device's own", async () => {
  const household = { ...state.household, timeZone: 'Europe/Unknown' };
  device.server.handleEndpoint(syncEndpoint, () => ({
    version: crypto.randomUUID(),
    serverTime: device.clock.getNow(),
    results: [],
    state: { ...state, household },
  }));
  await device.client.flushQueues();

  device.restartClient();

  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  expect(device.getVisibleState().household.timeZone).toBe(timeZone);
});

test('"I did it" counts when the household moved east before the phone synced', async () => {
  device = await createDeviceFixture({ role: 'child', state });
  device.server.setFailureMode('drop_requests');
  device.clock.setNow('2027-01-11T20:00:00.000Z');
  await device.submitMutation('completeTask', { taskId: task.id, date: '2027-01-11' });
  device.server.runAsParent('setTimeZone', { timeZone: 'Asia/Tokyo' });

  device.server.setFailureMode('none');
  await device.client.flushQueues();

  expect(device.server.getState().taskInstances).toMatchObject([{ state: 'awaiting' }]);
});

test('a clock that is years fast closes only the days that a snapshot holds', () => {
  device.dependencies.clock = createFakeClock('2037-01-11T07:00:00.000Z');

  device.restartClient();

  expect(device.getVisibleState().taskInstances).toHaveLength(HISTORY_DAY_COUNT);
});

test('the correction of a fast clock ends when that clock is reset offline', async () => {
  const deviceClock = createFakeClock('2028-01-11T07:00:00.000Z');
  device.dependencies.clock = deviceClock;
  device.restartClient();
  await device.client.flushQueues();

  deviceClock.setNow('2027-01-11T08:00:00.000Z');
  device.restartClient();

  expect(device.client.clock.getNow()).toBe('2027-01-11T08:00:00.000Z');
});

test('a clock correction that could not be stored is stored at the next sync', async () => {
  device.dependencies.clock = createFakeClock('2028-01-11T07:00:00.000Z');
  device.restartClient();
  vi.spyOn(device.dependencies.storage, 'setItem').mockImplementationOnce(throwInjectedError);
  await device.client.flushQueues();

  await device.client.flushQueues();

  device.restartClient();
  expect(device.client.clock.getNow()).toBe(device.clock.getNow());
});
