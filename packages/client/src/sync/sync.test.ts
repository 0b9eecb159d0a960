import { createFakeClock } from '@daily-routine/dev/fakes/clock';
import { buildAlert } from '@daily-routine/domain/alerts/testing/builders';
import { syncEndpoint } from '@daily-routine/domain/sync/endpoints';
import {
  buildState,
  buildTask,
  buildTaskFields,
  START_TIME,
} from '@daily-routine/domain/testing/household-fixture';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { ApiError } from '../api/errors';
import { createDeviceFixture, type DeviceFixture } from '../testing/device-fixture';

const task = buildTask();
const validation = { taskId: task.id, date: '2027-01-11', stars: 3 };
const state = buildState({ tasks: [task] });
let device: DeviceFixture;

function getReplicaState() {
  return device.getHousehold().store.getState();
}

function getVisibleBalance() {
  return device.getVisibleState().household.starBalance;
}

function failStorageMethod(methodName: 'setItem' | 'removeItem') {
  return vi.spyOn(device.dependencies.storage, methodName).mockImplementation(() => {
    throw new Error('Disk full');
  });
}

async function reconnectAndFlush() {
  device.server.setFailureMode('none');
  await device.client.flushQueues();
}

beforeEach(async () => {
  vi.useFakeTimers();
  device = await createDeviceFixture({ role: 'parent', state });
});

afterEach(() => {
  vi.useRealTimers();
});

describe('offline', () => {
  beforeEach(() => {
    device.server.setFailureMode('drop_requests');
  });

  test('a mutation is visible before submitMutation resolves', () => {
    void device.submitMutation('validateTask', validation);

    expect(getVisibleBalance()).toBe(3);
  });

  test('a queued mutation is visible after a restart', async () => {
    await device.submitMutation('validateTask', validation);

    device.restartClient();

    expect(getVisibleBalance()).toBe(3);
  });

  test('a queued mutation is retried without user action', async () => {
    await device.submitMutation('validateTask', validation);
    await vi.advanceTimersByTimeAsync(0);

    device.server.setFailureMode('none');
    await vi.advanceTimersByTimeAsync(1000);

    expect(device.server.getState().household.starBalance).toBe(3);
  });

  test('an outbox larger than one batch is sent completely', async () => {
    for (let index = 0; index < 150; index += 1) {
      await device.submitMutation('createTask', {
        taskId: crypto.randomUUID(),
        fields: buildTaskFields(),
      });
    }

    await reconnectAndFlush();

    expect(device.server.getState().tasks).toHaveLength(151);
  });

  test('queued mutations keep their order across a restart', async () => {
    for (const stars of [1, 2, 4, 5, 6, 7, 8, 9, 10, 2, 7]) {
      await device.submitMutation('updateTask', { taskId: task.id, fields: { stars } });
    }
    const { listKeys } = device.dependencies.storage;
    device.dependencies.storage.listKeys = () => listKeys().reverse();

    device.restartClient();

    expect(device.getVisibleState().tasks).toMatchObject([{ stars: 7 }]);
  });

  test("yesterday's task is missed after midnight", () => {
    device.clock.setNow('2027-01-12T00:00:00.000Z');

    device.client.clock.updateMinuteStore();

    expect(device.getVisibleState().taskInstances).toMatchObject([
      { date: '2027-01-11', state: 'missed' },
    ]);
  });

  test('a mutation that requires the network is not queued', async () => {
    await device.submitMutation('removeCard', {});

    expect(getReplicaState().pendingCount).toBe(0);
  });
});

describe('when the server rejects a queued mutation', () => {
  const edit = { taskId: task.id, fields: { title: 'Floss' } };

  beforeEach(async () => {
    device.server.setFailureMode('drop_requests');
    await device.submitMutation('updateTask', edit);
    await device.submitMutation('validateTask', validation);
    device.server.runAsParent('deleteTask', { taskId: task.id });
    await reconnectAndFlush();
  });

  test('the mutation behind it is applied', () => {
    expect(device.server.getState().household.starBalance).toBe(3);
  });

  test('it leaves the outbox', () => {
    expect(getReplicaState().pendingCount).toBe(0);
  });

  test('it stays recorded with its input after a restart', () => {
    device.restartClient();

    expect(getReplicaState().rejectedMutations).toMatchObject([
      { mutation: { input: edit }, rejection: { code: 'not_found' } },
    ]);
  });
});

test('a lost response does not pay twice', async () => {
  device.server.setFailureMode('drop_responses');
  await device.submitMutation('validateTask', validation);
  await device.client.flushQueues();

  await reconnectAndFlush();

  expect(getVisibleBalance()).toBe(3);
});

test.each([401, 429, 500, 503])('status %i keeps the mutation queued', async (status) => {
  device.server.handleEndpoint(syncEndpoint, () => {
    throw new ApiError(status, { code: 'failure', message: 'Injected failure' });
  });

  await device.submitMutation('validateTask', validation);
  await device.client.flushQueues();

  expect(getReplicaState().pendingCount).toBe(1);
});

test('an entry that the snapshot contains is not replayed after a stop before its removal', async () => {
  failStorageMethod('removeItem');
  await device.submitMutation('updateHouseholdSettings', { countryCode: 'IE' });
  await device.client.flushQueues();
  device.server.runAsParent('updateHouseholdSettings', { countryCode: 'FR' });
  await device.client.flushQueues();

  device.restartClient();

  expect(device.getVisibleState().household.countryCode).toBe('FR');
});

describe('when the storage write fails', () => {
  beforeEach(() => {
    failStorageMethod('setItem');
  });

  test('the mutation is rejected with the cause', async () => {
    expect(await device.submitMutation('validateTask', validation)).toMatchObject({
      code: 'storage_failed',
    });
  });

  test('the mutation is not shown', async () => {
    await device.submitMutation('validateTask', validation);

    expect(getVisibleBalance()).toBe(0);
  });
});

test('an unreadable snapshot is preserved when a new one is stored', async () => {
  const { storage } = device.dependencies;
  storage.setItem(`${device.getHousehold().keyPrefix}snapshot`, '{"truncated');

  device.restartClient();
  await device.client.flushQueues();

  expect(storage.listKeys().map(storage.getItem)).toContain('{"truncated');
});

test('a sync corrects a device clock that is a year fast', async () => {
  device.dependencies.clock = createFakeClock('2028-01-11T07:00:00.000Z');
  device.restartClient();

  await device.client.flushQueues();

  expect(device.client.clock.getNow()).toBe(START_TIME);
});

test('a change on another device arrives through the socket', async () => {
  device.client.enterForeground();
  await vi.advanceTimersByTimeAsync(100);

  device.server.runAsParent('validateTask', validation);

  await vi.waitFor(() => expect(getVisibleBalance()).toBe(3));
});

test('a parent sees an alert from the socket while syncs fail', async () => {
  device.client.enterForeground();
  await vi.advanceTimersByTimeAsync(100);
  device.server.setFailureMode('drop_requests');
  const alert = buildAlert();

  device.server.broadcastMessage({
    type: 'household_changed',
    householdId: state.household.id,
    version: crypto.randomUUID(),
    alert,
  });

  await vi.waitFor(() => expect(device.getVisibleState().alerts).toEqual([alert]));
});

describe('in the portal', () => {
  beforeEach(async () => {
    device = await createDeviceFixture({ role: 'parent', clientKind: 'portal', state });
  });

  test('submitMutation resolves after the server has applied it', async () => {
    await device.submitMutation('validateTask', validation);

    expect(device.server.getState().household.starBalance).toBe(3);
  });

  test('submitMutation is rejected when offline', async () => {
    device.server.setFailureMode('drop_requests');

    expect(await device.submitMutation('validateTask', validation)).toMatchObject({
      code: 'offline',
    });
  });
});
