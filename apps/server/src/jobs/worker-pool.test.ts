import { sql } from 'kysely';
import { expect, onTestFinished, vi } from 'vitest';
import { createPool } from '../database/pool';
import { test } from '../testing/fixtures';
import { createWorkerLogger } from './worker-logger';
import { startWorkerPool } from './worker-pool';

test('a runner that gives up is replaced even if its shutdown hangs', async ({
  context,
  database,
  databaseUrl,
}) => {
  const logger = context.logger.child({}, { level: 'silent' });
  const errorSpy = vi.spyOn(logger, 'error');
  const finishCallbacks: (() => void)[] = [];
  const addJob = () => sql`select graphile_worker.add_job('hang')`.execute(database);
  const pgPool = createPool({ connectionString: databaseUrl, lock_timeout: 100 });
  const workerPool = await startWorkerPool(
    {
      pgPool,
      logger: createWorkerLogger(logger),
      noHandleSignals: true,
      concurrency: 2,
      parsedCronItems: [],
      preset: { worker: { completeJobBatchDelay: 0 } },
      taskList: { hang: () => new Promise<void>((resolve) => finishCallbacks.push(resolve)) },
    },
    logger,
  );
  onTestFinished(async () => {
    finishCallbacks.forEach((finishJob) => finishJob());
    await workerPool.stop();
    await pgPool.end();
  });
  await Promise.all([addJob(), addJob()]);
  await expect.poll(() => finishCallbacks).toHaveLength(2);

  // Recording the first job's result times out, and the shutdown then waits for the second job.
  await database.transaction().execute(async (transaction) => {
    await sql`select from graphile_worker._private_jobs for update`.execute(transaction);
    finishCallbacks[0]?.();
    await expect.poll(() => errorSpy).toHaveBeenCalled();
  });
  await addJob();

  await expect.poll(() => finishCallbacks).toHaveLength(3);
});
