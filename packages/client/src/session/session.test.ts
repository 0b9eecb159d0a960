import { refreshSessionEndpoint } from '@daily-routine/domain/accounts/endpoints';
import { buildState, buildTask, START_TIME } from '@daily-routine/domain/testing/household-fixture';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { createDeviceFixture, type DeviceFixture } from '../testing/device-fixture';
import { SIGN_IN_CODE } from '../testing/memory-server';

const task = buildTask();
const contact = {
  id: crypto.randomUUID(),
  name: 'Mum',
  phone: '+442079460120',
  icon: null,
  priority: 1,
  updatedAt: START_TIME,
};
let device: DeviceFixture;

function getSessionState() {
  return device.client.session.store.getState();
}

beforeEach(async () => {
  device = await createDeviceFixture({ state: buildState({ tasks: [task], contacts: [contact] }) });
});

test.each(['drop_requests', 'drop_responses'] as const)(
  'a token refresh under %s keeps the user signed in',
  async (mode) => {
    device.server.setFailureMode(mode);
    device.restartClient();

    await device.client.flushQueues();

    expect(getSessionState().status).toBe('signed_in');
  },
);

test('a locked keychain keeps the user signed in', async () => {
  vi.spyOn(device.dependencies.secureStorage, 'getItem').mockRejectedValue(new Error('Locked'));
  device.restartClient();

  await device.client.flushQueues();

  expect(getSessionState().status).toBe('signed_in');
});

test('an account that could not be stored at sign-in is stored at the next sync', async () => {
  await device.client.session.signOut();
  vi.spyOn(device.dependencies.storage, 'setItem').mockImplementationOnce(() => {
    throw new Error('Disk full');
  });
  await device.signIn();

  await device.client.flushQueues();

  device.restartClient();
  expect(getSessionState().status).toBe('signed_in');
});

test('concurrent refreshes share one request', async () => {
  const handleRefresh = vi.fn(() => ({ accessToken: 'token', account: device.server.account }));
  device.server.handleEndpoint(refreshSessionEndpoint, handleRefresh);

  await Promise.all([
    device.client.session.refreshAccessToken(),
    device.client.session.refreshAccessToken(),
  ]);

  expect(handleRefresh).toHaveBeenCalledOnce();
});

test('a phone signs out while offline', async () => {
  device.server.setFailureMode('drop_requests');

  await device.client.session.signOut();

  expect(getSessionState()).toEqual({ status: 'signed_out', hasEnded: false });
});

describe('when the server ends the session', () => {
  beforeEach(async () => {
    device.server.endSession();
    await device.submitMutation('completeTask', { taskId: task.id, date: '2027-01-11' });
    await device.client.flushQueues();
  });

  test('the user is told that it ended', () => {
    expect(getSessionState()).toEqual({ status: 'signed_out', hasEnded: true });
  });

  test('the snapshot is erased', () => {
    const { storage } = device.dependencies;

    expect(storage.listKeys().map(storage.getItem).join()).not.toContain(task.title);
  });

  test('the contacts survive a restart', () => {
    device.restartClient();

    expect(device.client.households.store.getState().signedOutHelpState?.contacts).toEqual([
      contact,
    ]);
  });

  test('the contacts survive a second session that ends before its first sync', async () => {
    await device.client.session.signIn('email_code', 'child@example.org', SIGN_IN_CODE);
    device.server.endSession();

    await device.client.flushQueues();

    expect(device.client.households.store.getState().signedOutHelpState?.contacts).toEqual([
      contact,
    ]);
  });

  test('the contacts are erased when another user signs in', async () => {
    device.server.account.role = 'parent';

    await device.signIn();

    expect(device.client.households.store.getState().signedOutHelpState).toBeNull();
  });

  test('the outbox is sent after the next sign-in', async () => {
    await device.signIn();

    expect(device.server.getState().taskInstances).toMatchObject([{ state: 'awaiting' }]);
  });
});
