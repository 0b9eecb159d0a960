import { signOutEndpoint } from '@daily-routine/domain/accounts/endpoints';
import { expect } from 'vitest';
import { insertSession, type TestSession } from '../testing/accounts';
import { test } from '../testing/fixtures';
import { registerPushToken } from './testing/phones';

function signOut({ call, refreshToken }: TestSession) {
  return call(signOutEndpoint, { body: { refreshToken } });
}

test.beforeEach(async ({ household }) => {
  await registerPushToken(household.parent);
});

test("parents are told when the child's phone signs out", async ({
  household,
  runJobs,
  pushSender,
}) => {
  await signOut(household.child);
  await runJobs();

  expect(pushSender.sentMessages).toMatchObject([
    { notification: { title: "Sam's phone was signed out" } },
  ]);
});

test("a parent's own sign-out is not announced", async ({
  server,
  household,
  runJobs,
  pushSender,
}) => {
  await signOut(await insertSession(server, household.parent.id, 'portal'));
  await runJobs();

  expect(pushSender.sentMessages).toEqual([]);
});
