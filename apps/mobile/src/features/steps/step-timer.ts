import { addMilliseconds, getMillisecondsBetween } from '@daily-routine/domain/common/dates';
import { timestampSchema } from '@daily-routine/domain/common/schemas';
import * as v from 'valibot';

/** A running timer is a deadline, so it keeps time while the app is suspended or closed. */
export const stepTimerSchema = v.variant('status', [
  v.object({ status: v.literal('idle') }),
  v.object({ status: v.literal('running'), endsAt: timestampSchema }),
  v.object({ status: v.literal('paused'), remainingMs: v.number() }),
]);
export type StepTimer = v.InferOutput<typeof stepTimerSchema>;

export const idleTimer: StepTimer = { status: 'idle' };

/** Returns a value from 0 to `durationMs`, even if the clock or the step's duration has changed. */
export function getRemainingMs(timer: StepTimer, durationMs: number, now: string): number {
  if (timer.status === 'idle') {
    return durationMs;
  }
  const remainingMs =
    timer.status === 'running' ? getMillisecondsBetween(now, timer.endsAt) : timer.remainingMs;
  return Math.min(durationMs, Math.max(0, remainingMs));
}

/** Starts an idle timer, or resumes a paused one. */
export function startTimer(timer: StepTimer, durationMs: number, now: string): StepTimer {
  return {
    status: 'running',
    endsAt: addMilliseconds(now, getRemainingMs(timer, durationMs, now)),
  };
}

export function pauseTimer(timer: StepTimer, durationMs: number, now: string): StepTimer {
  return { status: 'paused', remainingMs: getRemainingMs(timer, durationMs, now) };
}
