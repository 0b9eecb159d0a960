import { addMilliseconds, SECOND_MS } from '@daily-routine/domain/common/dates';
import { timestampSchema } from '@daily-routine/domain/common/schemas';
import * as v from 'valibot';

/** A running timer is a deadline, so it keeps time while the app is suspended or closed. */
export const stepTimerSchema = v.variant('status', [
  v.object({ status: v.literal('running'), endsAt: timestampSchema }),
  v.object({ status: v.literal('paused'), remainingSeconds: v.number() }),
]);
export type StepTimer = v.InferOutput<typeof stepTimerSchema>;

export function startTimer(durationSeconds: number, now: string): StepTimer {
  return { status: 'running', endsAt: addMilliseconds(now, durationSeconds * SECOND_MS) };
}
