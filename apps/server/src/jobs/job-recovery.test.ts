import { sql } from 'kysely';
import { expect } from 'vitest';
import type { Database } from '../database/database';
import { enqueueEmail } from '../email/send-email-job';
import { test } from '../testing/fixtures';
import { recoverJobs } from './job-recovery';

const content = { subject: 'Sam needs help', heading: 'Sam needs help', paragraphs: [] };

/** Leaves the queued jobs as a worker does that took them `ageSeconds` ago. */
async function lockJobs(database: Database, ageSeconds: number) {
  await sql`
    update graphile_worker._private_jobs
    set attempts = 1, locked_by = 'other', locked_at = now() - make_interval(secs => ${ageSeconds})
    where locked_by is null
  `.execute(database);
}

async function postponeJobsByAnHour(database: Database) {
  await sql`
    select from graphile_worker.reschedule_jobs(
      array(select id from graphile_worker.jobs), run_at => now() + interval '1 hour'
    )
  `.execute(database);
}

test.afterEach(async ({ database }) => {
  await sql`select graphile_worker.force_unlock_workers(array['other'])`.execute(database);
});

test('the job of a killed worker runs again', async ({ database, runJobs, emailSender }) => {
  await enqueueEmail(database, 'mum@example.org', content);
  await lockJobs(database, 36);

  await recoverJobs(database);
  await runJobs();

  expect(emailSender.sentEmails).toHaveLength(1);
});

test('a job that has just started stays locked', async ({ database, runJobs, emailSender }) => {
  await enqueueEmail(database, 'mum@example.org', content);
  await lockJobs(database, 0);

  await recoverJobs(database);
  await runJobs();

  expect(emailSender.sentEmails).toEqual([]);
});

test("a long cron job does not unlock its worker's other jobs", async ({
  database,
  runJobs,
  emailSender,
}) => {
  await sql`select graphile_worker.add_job('close_days', max_attempts => 1)`.execute(database);
  await lockJobs(database, 600);
  await enqueueEmail(database, 'mum@example.org', content);
  await lockJobs(database, 0);

  await recoverJobs(database);
  await runJobs();

  expect(emailSender.sentEmails).toEqual([]);
});

test("a cron job's next occurrence replaces the run of a killed worker", async ({ database }) => {
  const addOccurrence = sql`
    select graphile_worker.add_job('close_days', job_key => 'close_days', max_attempts => 1)
  `;
  await addOccurrence.execute(database);
  await lockJobs(database, 600);

  await addOccurrence.execute(database);

  const { rows } = await sql`select key from graphile_worker.jobs where locked_at is null`.execute(
    database,
  );
  expect(rows).toEqual([{ key: 'close_days' }]);
});

test.for([true, false])(
  'only an urgent email is retried within 20 seconds: isUrgent=%s',
  async (isUrgent, { database }) => {
    await enqueueEmail(database, 'mum@example.org', { ...content, isUrgent });
    await postponeJobsByAnHour(database);

    await recoverJobs(database);

    const { rows } = await sql`
      select run_at <= now() + interval '20 seconds' as is_due_soon from graphile_worker.jobs
    `.execute(database);
    expect(rows).toEqual([{ isDueSoon: isUrgent }]);
  },
);
