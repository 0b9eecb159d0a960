import { sql } from 'kysely';
import * as v from 'valibot';
import { expect, onTestFinished, vi } from 'vitest';
import type { ServerContext } from '../context';
import type { Feature } from '../feature';
import { terminateConnections } from '../testing/connections';
import { test } from '../testing/fixtures';
import { countQueuedJobs } from '../testing/jobs';
import { defineJob, enqueueJob, type WorkerPoolName } from './job';
import { createJobRunner } from './job-runner';

function createRecordingJob(workerPool: WorkerPoolName, afterRecording = async () => {}) {
  const payloads: string[] = [];
  const job = defineJob({
    name: `record_${workerPool}`,
    workerPool,
    payloadSchema: v.string(),
    async run(_, payload) {
      payloads.push(payload);
      await afterRecording();
    },
  });
  return { ...job, payloads };
}

function createRunner(context: ServerContext, feature: Feature) {
  const logger = context.logger.child({}, { level: 'silent' });
  const runner = createJobRunner({ ...context, logger }, [feature]);
  onTestFinished(() => runner.stop());
  return runner;
}

test('a job of a transaction that rolls back does not run', async ({ context, database }) => {
  const job = createRecordingJob('general');
  const transaction = await database.startTransaction().execute();
  await enqueueJob(transaction, job, 'rolled back');
  await transaction.rollback().execute();

  await createRunner(context, { jobs: [job] }).drainQueue();

  expect(job.payloads).toEqual([]);
});

test('a lower priority number runs first', async ({ context, database }) => {
  const job = createRecordingJob('general');
  await enqueueJob(database, job, 'normal');
  await enqueueJob(database, job, 'urgent', { priority: -1 });

  await createRunner(context, { jobs: [job] }).drainQueue();

  expect(job.payloads).toEqual(['urgent', 'normal']);
});

test('a repeated jobKey replaces the queued job', async ({ context, database }) => {
  const job = createRecordingJob('general');
  await enqueueJob(database, job, 'first', { jobKey: 'key' });
  await enqueueJob(database, job, 'second', { jobKey: 'key' });

  await createRunner(context, { jobs: [job] }).drainQueue();

  expect(job.payloads).toEqual(['second']);
});

test('runCronJobs ignores the schedule', async ({ context }) => {
  const cronJob = {
    name: 'yearly',
    workerPool: 'general',
    schedule: '0 0 1 1 *',
    run: vi.fn(),
  } as const;

  await createRunner(context, { cron: [cronJob] }).runCronJobs();

  expect(cronJob.run).toHaveBeenCalledOnce();
});

test('hanging email jobs do not delay an alert job', async ({ context, database, emailSender }) => {
  const emailJob = createRecordingJob('email', () =>
    emailSender.sendEmail({ to: 'a@example.org', subject: '', text: '' }),
  );
  const alertJob = createRecordingJob('alerts');
  await createRunner(context, { jobs: [emailJob, alertJob] }).start();
  emailSender.setMode('hanging');
  onTestFinished(() => emailSender.setMode('working'));
  await Promise.all(Array.from({ length: 40 }, () => enqueueJob(database, emailJob, 'email')));

  await enqueueJob(database, alertJob, 'alert');

  await expect.poll(() => alertJob.payloads).toEqual(['alert']);
});

test('workers continue after their connections are terminated during a job', async ({
  context,
  database,
  databaseUrl,
}) => {
  const terminatingJob = createRecordingJob('general', () => terminateConnections(databaseUrl));
  const laterJob = createRecordingJob('alerts');
  await enqueueJob(database, terminatingJob, 'terminate');
  await createRunner(context, { jobs: [terminatingJob, laterJob] }).start();
  await expect.poll(() => countQueuedJobs(database)).toBe(0);

  await enqueueJob(database, laterJob, 'alert');

  await expect.poll(() => laterJob.payloads).toEqual(['alert']);
});

test('workers continue after their first query fails', async ({ context, database }) => {
  // graphile-worker prints the error of each worker that it stops.
  const traceSpy = vi.spyOn(console, 'trace').mockReturnValue();
  onTestFinished(() => traceSpy.mockRestore());
  const job = createRecordingJob('alerts');
  await database.transaction().execute(async (transaction) => {
    await sql`lock table graphile_worker._private_tasks`.execute(transaction);
    await createRunner(context, { jobs: [job] }).start();
    const cancelBlockedQueries = sql`
      select pg_cancel_backend(pid) from pg_stat_activity
      where datname = current_database() and wait_event_type = 'Lock'
        and query like 'insert into%_private_tasks%'
    `;
    await expect
      .poll(() => cancelBlockedQueries.execute(database))
      .toHaveProperty('rows.length', 1);
  });

  await enqueueJob(database, job, 'alert');

  await expect.poll(() => job.payloads).toEqual(['alert']);
});
