import { SECOND_MS } from '@daily-routine/domain/common/dates';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../context';
import { startPeriodicTask } from '../jobs/periodic-task';
import { enqueueDelivery } from './delivery/deliver-alert';
import { releaseDueTransitions } from './transitions';

const SWEEP_INTERVAL_MS = 10 * SECOND_MS;

/** Queues every delivery that is due (retries and reminders), and ends debounce windows. */
export async function sweepAlerts(context: ServerContext): Promise<void> {
  const dueKeys = await context.database
    .selectFrom('alertDeliveries')
    .select(['householdId', 'alertId'])
    .where('dueAt', '<=', context.clock.getNow())
    .orderBy('dueAt')
    .execute();
  for (const key of dueKeys) {
    await enqueueDelivery(context.database, key);
  }
  await releaseDueTransitions(context);
}

/**
 * Sweeps in this process while it listens. Cron runs at most once a minute, and its run can die
 * with a process, so cron alone cannot push an alert within 60 seconds of a recovery.
 */
export function registerSweepTimer(server: FastifyInstance, context: ServerContext): void {
  let stopSweeping: (() => Promise<void>) | undefined;

  server.addHook('onListen', async () => {
    stopSweeping = startPeriodicTask(SWEEP_INTERVAL_MS, () =>
      sweepAlerts(context).catch((error: unknown) => {
        context.logger.warn({ err: error }, 'The alert sweep failed');
      }),
    );
  });
  server.addHook('preClose', async () => stopSweeping?.());
}
