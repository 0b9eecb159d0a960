import { syncEndpoint } from '@daily-routine/domain/sync/endpoints';
import { rejectMutation } from '@daily-routine/domain/sync/mutator';
import { buildState, buildTask, START_TIME } from '@daily-routine/domain/testing/household-fixture';
import { assert, expect, test } from 'vitest';
import { serveAlertEndpoints } from '../alerts/testing/alert-endpoints';
import { createHelpActions } from '../help/help-actions';
import { createDeviceFixture } from '../testing/device-fixture';

const task = buildTask();
const instanceKey = { taskId: task.id, date: '2027-01-11' };

/** Returns a phone that has just reconnected with two mutations and then an alert queued. */
async function createPhoneWithQueuedItems() {
  const device = await createDeviceFixture({ state: buildState({ tasks: [task] }) });
  const household = device.getHousehold();
  assert(household !== null);
  serveAlertEndpoints(device.server, device.clock);
  device.server.setFailureMode('drop_requests');
  await household.submitMutation('completeTask', instanceKey);
  await household.submitMutation('undoCompletion', instanceKey);
  await createHelpActions(device.client, household, {
    getLastKnownPosition: async () => null,
    getCurrentPosition: async () => null,
  }).requestHelp({ isPractice: false });
  device.server.setFailureMode('none');
  return { server: device.server, client: device.client, household };
}

test('a forbidden and an invalid mutation are both dropped and recorded', async () => {
  const { server, client, household } = await createPhoneWithQueuedItems();
  server.handleEndpoint(syncEndpoint, ({ body }) => ({
    version: body.version ?? '',
    serverTime: START_TIME,
    results: body.mutations.map(({ id }, index) => ({
      id,
      outcome: rejectMutation(index === 0 ? 'forbidden' : 'invalid_input', 'Refused.'),
    })),
  }));

  await client.flushQueues();

  expect(household.store.getState()).toMatchObject({
    pendingCount: 0,
    rejectedMutations: [
      { rejection: { code: 'forbidden' } },
      { rejection: { code: 'invalid_input' } },
    ],
  });
});

test('an alert does not wait for the mutations that were queued before it', async () => {
  const { server, client } = await createPhoneWithQueuedItems();
  server.handleEndpoint(syncEndpoint, () => new Promise(() => undefined));

  void client.flushQueues();

  await expect.poll(() => server.getState().alerts).toHaveLength(1);
});
