import { SECOND_MS } from '@daily-routine/domain/common/dates';
import type { FastifyBaseLogger } from 'fastify';
import { run, type Runner, type RunnerOptions } from 'graphile-worker';

const RESTART_DELAY_MS = 2 * SECOND_MS;

export interface WorkerPool {
  stop(): Promise<void>;
}

/** Starts a graphile-worker runner, and restarts it if it gives up after a database error. */
export async function startWorkerPool(
  options: RunnerOptions,
  logger: FastifyBaseLogger,
): Promise<WorkerPool> {
  let runner: Runner | null = null;
  let restartTimer: NodeJS.Timeout | undefined;
  let pendingRestart: Promise<void> | undefined;
  let isStopping = false;
  let previousFetchError: unknown;

  async function startRunner(): Promise<void> {
    runner = await run(options);
    runner.promise.then(scheduleRestart, scheduleRestart);
    runner.events.on('worker:getJob:error', handleFetchError);
  }

  /** A runner whose first query fails caches that error, and rethrows it on every later fetch. */
  function handleFetchError({ error }: { error: unknown }): void {
    if (error === previousFetchError) {
      void stopRunner();
    }
    previousFetchError = error;
  }

  async function stopRunner(): Promise<void> {
    const stoppingRunner = runner;
    runner = null;
    // `stop` rejects if the runner is already stopping by itself.
    await Promise.allSettled([stoppingRunner?.stop(), stoppingRunner?.promise]);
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
      await stopRunner();
    },
  };
}
