import { addMilliseconds } from '@daily-routine/domain/common/dates';
import type { Database } from './database';

/**
 * Counts an event across all processes. The first event under `key` starts a window of `windowMs`.
 * @returns The number of events in the current window, including this one.
 */
export async function incrementCounter(
  database: Database,
  key: string,
  windowMs: number,
  now: string,
): Promise<number> {
  await database
    .deleteFrom('rateLimitCounters')
    .where('key', '=', key)
    .where('expiresAt', '<=', now)
    .execute();
  const { count } = await database
    .insertInto('rateLimitCounters')
    .values({ key, count: 1, expiresAt: addMilliseconds(now, windowMs) })
    .onConflict((conflict) =>
      conflict
        .column('key')
        .doUpdateSet((eb) => ({ count: eb('rateLimitCounters.count', '+', 1) })),
    )
    .returning('count')
    .executeTakeFirstOrThrow();
  return count;
}

export async function resetCounters(database: Database, keys: string[]): Promise<void> {
  await database.deleteFrom('rateLimitCounters').where('key', 'in', keys).execute();
}
