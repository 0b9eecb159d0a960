import { DAY_MS } from '@daily-routine/domain/common/dates';
import { buildContacts } from '@daily-routine/domain/contacts/testing/build-contacts';
import { buildState, buildTask } from '@daily-routine/domain/testing/household-fixture';
import { beforeEach, describe, expect, test } from 'vitest';
import { createDeviceFixture } from '../testing/device-fixture';

describe('a phone with two queued mutations that restarts offline three days later', () => {
  const tasks = [buildTask(), buildTask({ title: 'Get dressed' })];
  const contacts = buildContacts('Mum');
  let device: Awaited<ReturnType<typeof createDeviceFixture>>;

  beforeEach(async () => {
    device = await createDeviceFixture({ state: buildState({ tasks, contacts }) });
    device.server.setFailureMode('drop_requests');
    for (const { id: taskId } of tasks) {
      await device.getHousehold()?.submitMutation('completeTask', { taskId, date: '2027-01-11' });
    }
    device.clock.advanceBy(3 * DAY_MS);
    device.restartClient();
    await device.client.flushQueues();
  });

  test('stays signed in', () => {
    expect(device.client.session.store.getState().status).toBe('signed_in');
  });

  test('still has the contacts to call', () => {
    expect(device.getVisibleState()?.contacts).toEqual(contacts);
  });

  test('sends both mutations when it reconnects', async () => {
    device.server.setFailureMode('none');

    await device.client.flushQueues();

    const { taskInstances } = device.server.getState();
    expect(taskInstances.filter(({ state }) => state === 'awaiting')).toHaveLength(2);
  });
});
