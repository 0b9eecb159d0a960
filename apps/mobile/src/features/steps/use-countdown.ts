import { useClient } from '@daily-routine/client/client-context';
import { useSecondsUntil } from '@daily-routine/client/time/hooks';
import { startTimer, type StepTimer } from './step-timer';

export interface Countdown {
  status: 'running' | 'paused' | 'finished';
  remainingSeconds: number;
  /** The share of the duration that remains, from 1 to 0. */
  remainingFraction: number;
  /** Pauses a running timer, resumes a paused one and restarts a finished one. */
  toggleTimer(): void;
}

/** Follows `timer` second by second. Returns null if there is no timer. */
export function useCountdown(
  timer: StepTimer | null,
  durationSeconds: number | null,
  onChange: (timer: StepTimer) => void,
): Countdown | null {
  const { clock } = useClient();
  const secondsUntilEnd = useSecondsUntil(timer?.status === 'running' ? timer.endsAt : null);
  if (timer === null || durationSeconds === null) {
    return null;
  }

  // A clock change or an edit of the step can leave more time than the whole duration.
  const remainingSeconds = Math.min(
    durationSeconds,
    timer.status === 'running' ? secondsUntilEnd : timer.remainingSeconds,
  );
  const status = remainingSeconds === 0 ? 'finished' : timer.status;
  return {
    status,
    remainingSeconds,
    remainingFraction: remainingSeconds / durationSeconds,
    toggleTimer() {
      if (status === 'running') {
        onChange({ status: 'paused', remainingSeconds });
      } else {
        onChange(
          startTimer(status === 'paused' ? remainingSeconds : durationSeconds, clock.getNow()),
        );
      }
    },
  };
}
