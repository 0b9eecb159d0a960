import {
  createChildCodeEndpoint,
  signInChildEndpoint,
} from '@daily-routine/domain/accounts/endpoints';
import { MINUTE_MS } from '@daily-routine/domain/common/dates';
import { expect } from 'vitest';
import { createWrongCode, test as authTest } from './testing/fixtures';

const test = authTest
  .extend('childCode', async ({ household: { parent, params } }) => {
    return (await parent.call(createChildCodeEndpoint, { params })).code;
  })
  .extend('submitChildCode', ({ anonymous, household }) => (code: string) => {
    const body = { email: household.parent.email, code, clientKind: 'phone', deviceName: 'Phone' };
    return anonymous.send(signInChildEndpoint, { body });
  });

test('a displayed code signs in the child', async ({ household, childCode, submitChildCode }) => {
  expect((await submitChildCode(childCode)).json().account.userId).toBe(household.child.id);
});

test('a displayed code never signs in the parent', async ({ household, childCode, submitCode }) => {
  expect((await submitCode(household.parent.email, childCode)).json().code).toBe('invalid_code');
});

test("the parent's emailed code does not work as the child's", async ({
  household,
  requestCode,
  submitChildCode,
}) => {
  const parentCode = await requestCode(household.parent.email);

  expect((await submitChildCode(parentCode)).json().code).toBe('invalid_code');
});

test('a displayed code works once', async ({ childCode, submitChildCode }) => {
  await submitChildCode(childCode);

  expect((await submitChildCode(childCode)).json().code).toBe('invalid_code');
});

test('a displayed code expires after 10 minutes', async ({ clock, childCode, submitChildCode }) => {
  clock.advanceBy(10 * MINUTE_MS);

  expect((await submitChildCode(childCode)).json().code).toBe('invalid_code');
});

test('a displayed code allows five attempts', async ({ childCode, submitChildCode }) => {
  await Promise.all(Array.from({ length: 5 }, () => submitChildCode(createWrongCode(childCode))));

  expect((await submitChildCode(childCode)).json().code).toBe('invalid_code');
});

test('no code is created for a disabled child', async ({ database, household }) => {
  const { parent, child, params } = household;
  await database.updateTable('users').set({ active: false }).where('id', '=', child.id).execute();

  expect((await parent.send(createChildCodeEndpoint, { params })).json().code).toBe('no_child');
});
