import {
  convertToUtc,
  getMillisecondsBetween,
  HOUR_MS,
  MINUTE_MS,
} from '@daily-routine/domain/common/dates';
import type { TaskInstance } from '@daily-routine/domain/tasks/schemas';

/** A task takes precedence from `LEAD_TIME_MS` before its due time to `GRACE_PERIOD_MS` after it. */
const LEAD_TIME_MS = 30 * MINUTE_MS;
const GRACE_PERIOD_MS = HOUR_MS;

export type TaskTiming = 'earlier' | 'now' | 'next';

export interface CurrentTask {
  instance: TaskInstance;
  timing: TaskTiming;
}

function getTiming(overdueMs: number): TaskTiming {
  if (overdueMs < 0) {
    return 'next';
  }
  return overdueMs <= GRACE_PERIOD_MS ? 'now' : 'earlier';
}

/**
 * Returns the first `todo` instance that is due around `now`, or else the first of the day. A
 * skipped morning task therefore never hides an evening one. `instances` must be in time order.
 */
export function findCurrentTask(
  instances: readonly TaskInstance[],
  now: string,
  timeZone: string,
): CurrentTask | undefined {
  const candidates = instances
    .filter((instance) => instance.state === 'todo')
    .map((instance) => ({
      instance,
      overdueMs: getMillisecondsBetween(
        convertToUtc(instance.date, instance.dueTime, timeZone),
        now,
      ),
    }));
  const current =
    candidates.find(
      ({ overdueMs }) => overdueMs >= -LEAD_TIME_MS && overdueMs <= GRACE_PERIOD_MS,
    ) ?? candidates[0];
  return current && { instance: current.instance, timing: getTiming(current.overdueMs) };
}
