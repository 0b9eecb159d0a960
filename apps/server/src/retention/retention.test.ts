import { removeParentEndpoint } from '@daily-routine/domain/admin/endpoints';
import { DAY_MS, HOUR_MS } from '@daily-routine/domain/common/dates';
import { expect } from 'vitest';
import { test } from '../auth/testing/fixtures';
import { sendEmailJob } from '../email/send-email-job';
import { enqueueJob } from '../jobs/job';
import { countQueuedJobs } from '../testing/jobs';

test('only expired codes are deleted', async ({
  database,
  household,
  clock,
  requestCode,
  runCronJobs,
}) => {
  await requestCode(household.parent.email);
  clock.advanceBy(HOUR_MS);
  await requestCode(household.child.email);

  await runCronJobs();

  expect(await database.selectFrom('signInCodes').select('userId').execute()).toEqual([
    { userId: household.child.id },
  ]);
});

test('only expired sessions are deleted', async ({ database, household, clock, runCronJobs }) => {
  clock.advanceBy(30 * DAY_MS);

  await runCronJobs();

  expect(await database.selectFrom('sessions').select('id').execute()).toEqual([
    { id: household.child.sessionId },
  ]);
});

test.for([
  [29, 1],
  [30, 0],
] as const)(
  '%i days after a removal from their only household, a parent has %i accounts',
  async ([dayCount, expectedCount], { database, admin, household, clock, runCronJobs }) => {
    await admin.call(removeParentEndpoint, {
      params: { ...household.params, userId: household.parent.id },
    });
    clock.advanceBy(dayCount * DAY_MS);

    await runCronJobs();

    expect(
      await database.selectFrom('users').select('id').where('role', '=', 'parent').execute(),
    ).toHaveLength(expectedCount);
  },
);

test('only jobs that are out of attempts are deleted', async ({
  server,
  database,
  emailSender,
  runJobs,
  runCronJobs,
}) => {
  const email = { to: 'a@example.org', subject: '', text: '', html: '' };
  server.log.level = 'silent';
  emailSender.setMode('failing');
  await enqueueJob(database, sendEmailJob, email, { maxAttempts: 1 });
  await enqueueJob(database, sendEmailJob, email);
  await runJobs();

  await runCronJobs();

  expect(await countQueuedJobs(database)).toBe(1);
});
