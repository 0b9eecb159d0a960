import { MINUTE_MS } from '@daily-routine/domain/common/dates';
import { buildState, buildTask } from '@daily-routine/domain/testing/household-fixture';
import { assert, beforeEach, expect, test } from 'vitest';
import { createDeviceFixture, type DeviceFixture } from '../testing/device-fixture';
import { savePin } from './save-pin';

const PIN = '0042';
const task = buildTask();
let device: DeviceFixture;

function checkPin(digits: string) {
  return device.getHousehold().parentAccess.checkPin(digits);
}

async function enterWrongPins(attemptCount: number) {
  for (let index = 0; index < attemptCount; index += 1) {
    await checkPin('1111');
  }
}

beforeEach(async () => {
  device = await createDeviceFixture({ state: buildState({ tasks: [task] }) });
  const salt = crypto.randomUUID();
  const key = await device.dependencies.cryptography.deriveKey(PIN, salt, 1);
  device.server.runAsParent('setPin', { salt, key, iterationCount: 1, length: 4 });
  await device.client.flushQueues();
});

test('the correct PIN is accepted offline', async () => {
  device.server.setFailureMode('drop_requests');

  expect(await checkPin(PIN)).toMatchObject({ status: 'correct' });
});

test('five wrong PINs lock out the correct one', async () => {
  await enterWrongPins(5);

  expect(await checkPin(PIN)).toEqual({ status: 'locked' });
});

test('the lockout survives a restart', async () => {
  await enterWrongPins(5);

  device.restartClient();

  expect(await checkPin(PIN)).toEqual({ status: 'locked' });
});

test('the lockout ends after five minutes', async () => {
  await enterWrongPins(5);

  device.clock.advanceBy(5 * MINUTE_MS);

  expect(await checkPin(PIN)).toMatchObject({ status: 'correct' });
});

test('a correct PIN resets the failure count', async () => {
  await enterWrongPins(4);
  await checkPin(PIN);

  expect(await checkPin('1111')).toEqual({ status: 'wrong', remainingAttempts: 4 });
});

test('an edit outside parent mode is forbidden', async () => {
  const outcome = await device.submitMutation('deleteTask', { taskId: task.id });

  expect(outcome).toMatchObject({ code: 'forbidden' });
});

test('parent mode keeps signing edits after it changes the PIN', async () => {
  const household = device.getHousehold();
  const result = await checkPin(PIN);
  assert(result.status === 'correct');
  household.parentAccess.unlockParentMode(result.parentKey);
  await savePin(household, device.dependencies.cryptography, '135790');

  await household.submitMutation('updateTask', { taskId: task.id, fields: { stars: 5 } });
  await device.client.flushQueues();

  expect(device.server.getState().tasks).toMatchObject([{ stars: 5 }]);
});
