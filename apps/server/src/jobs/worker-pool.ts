import { EventEmitter } from 'node:events';
import { SECOND_MS } from '@daily-routine/domain/common/dates';
import type { FastifyBaseLogger } from 'fastify';
import { run, type Runner, type RunnerOptions, type WorkerEvents } from 'graphile-worker';

const RESTART_DELAY_MS = 2 * SECOND_MS;

export interface WorkerPool {
  stop(): Promise<void>;
}

/** A runner whose first query fails caches that error, and rethrows it on every later fetch. */
function shutDownOnCachedError(events: WorkerEvents): void {
  let previousError: unknown;
  events.on('worker:getJob:error', ({ error, worker: { workerPool } }) => {
    if (error === previousError) {
      events.removeAllListeners('worker:getJob:error');
      void workerPool.gracefulShutdown('The workers cannot fetch jobs');
    }
    previousError = error;
  });
}

/** Starts a graphile-worker runner, and replaces it if it gives up after a database error. */
export async function startWorkerPool(
  options: RunnerOptions,
  logger: FastifyBaseLogger,
): Promise<WorkerPool> {
  let runner: Runner | null = null;
  let restartTimer: NodeJS.Timeout | undefined;
  let pendingRestart: Promise<void> | undefined;
  let isStopping = false;

  async function startRunner(): Promise<void> {
    const events: WorkerEvents = new EventEmitter();
    // `runner.promise` waits for the running jobs, and may never settle after repeated errors.
    events.once('pool:gracefulShutdown', ({ message }) => scheduleRestart(new Error(message)));
    shutDownOnCachedError(events);
    runner = await run({ ...options, events });
  }

  function scheduleRestart(error: unknown): void {
    runner = null;
    if (!isStopping) {
      logger.error({ err: error }, 'The worker pool stopped and will restart');
      restartTimer = setTimeout(() => {
        pendingRestart = startRunner().catch(scheduleRestart);
      }, RESTART_DELAY_MS);
    }
  }

  await startRunner();
  return {
    async stop() {
      isStopping = true;
      clearTimeout(restartTimer);
      await pendingRestart;
      await runner?.stop();
    },
  };
}
