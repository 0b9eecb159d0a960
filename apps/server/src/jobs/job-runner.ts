import {
  parseCronItems,
  runOnce,
  type RunnerOptions,
  type Task,
  type TaskList,
} from 'graphile-worker';
import * as v from 'valibot';
import type { ServerContext } from '../context';
import { createPool, SERVER_QUERY_TIMEOUTS } from '../database/pool';
import type { Feature } from '../feature';
import type { CronJob, UntypedJob, WorkerPoolName } from './job';
import { startJobRecovery } from './job-recovery';
import { createWorkerLogger } from './worker-logger';
import { startWorkerPool, type WorkerPool } from './worker-pool';

const CONCURRENCY_BY_POOL: Record<WorkerPoolName, number> = { alerts: 10, email: 5, general: 5 };

export interface JobRunner {
  /** Starts the workers, the cron schedule and the recovery of abandoned jobs. */
  start(): Promise<void>;
  /** Waits for the running jobs, then releases the workers' connections. */
  stop(): Promise<void>;
  /** Runs every cron job once, whatever its schedule, and rejects if one fails. */
  runCronJobs(): Promise<void>;
  /** Runs queued jobs one at a time until none is due. A failed job stays queued for its retry. */
  drainQueue(): Promise<void>;
}

export function createJobRunner(context: ServerContext, features: Feature[]): JobRunner {
  const jobs = features.flatMap((feature) => feature.jobs ?? []);
  const cronJobs = features.flatMap((feature) => feature.cron ?? []);
  const pgPool = createPool({
    ...SERVER_QUERY_TIMEOUTS,
    connectionString: context.config.databaseUrl,
  });
  const sharedOptions: RunnerOptions = {
    pgPool,
    logger: createWorkerLogger(context.logger),
    noHandleSignals: true,
    // Only in batch mode does the library handle a failure of the query that records a job's result,
    // by stopping the runner. Otherwise a terminated connection causes an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  };
  let workerPools: WorkerPool[] = [];
  let stopJobRecovery: (() => Promise<void>) | undefined;

  function createRunnerOptions(workerPool: string, concurrency: number): RunnerOptions {
    const poolJobs = jobs.filter((job) => job.workerPool === workerPool);
    const poolCronJobs = cronJobs.filter((job) => job.workerPool === workerPool);
    return {
      ...sharedOptions,
      concurrency,
      taskList: createTaskList(context, poolJobs, poolCronJobs),
      parsedCronItems: parseCronItems(
        poolCronJobs.map(({ name, schedule }) => ({
          task: name,
          match: schedule,
          options: { jobKey: name, maxAttempts: 1, backfillPeriod: 0 },
        })),
      ),
    };
  }

  return {
    async start() {
      workerPools = await Promise.all(
        Object.entries(CONCURRENCY_BY_POOL).map(([workerPool, concurrency]) =>
          startWorkerPool(createRunnerOptions(workerPool, concurrency), context.logger),
        ),
      );
      stopJobRecovery = startJobRecovery(context);
    },
    async stop() {
      await stopJobRecovery?.();
      await Promise.all(workerPools.map((workerPool) => workerPool.stop()));
      await pgPool.end();
    },
    async runCronJobs() {
      for (const cronJob of cronJobs) {
        await cronJob.run(context);
      }
    },
    async drainQueue() {
      await runOnce({ ...sharedOptions, taskList: createTaskList(context, jobs, cronJobs) });
    },
  };
}

function createTaskList(context: ServerContext, jobs: UntypedJob[], cronJobs: CronJob[]): TaskList {
  const taskList: Record<string, Task> = {};
  for (const job of jobs) {
    taskList[job.name] = (payload) => job.run(context, v.parse(job.payloadSchema, payload));
  }
  for (const cronJob of cronJobs) {
    taskList[cronJob.name] = () => cronJob.run(context);
  }
  return taskList;
}
