import {
  EXERCISE_SECONDS,
  getBreathingStep,
  type BreathingStep,
} from '@daily-routine/domain/calm-plan/breathing';
import { addMilliseconds, SECOND_MS } from '@daily-routine/domain/common/dates';
import { useState } from 'react';
import { useClient } from '../client-context';
import { useSecondsUntil } from '../time/hooks';

interface Breathing {
  /** Null unless the exercise is running. */
  step: BreathingStep | null;
  isFinished: boolean;
  startExercise(): void;
  stopExercise(): void;
}

export function useBreathing(): Breathing {
  const { clock } = useClient();
  const [endsAt, setEndsAt] = useState<string | null>(null);
  const remainingSeconds = useSecondsUntil(endsAt);
  // A correction of the clock can move the time backwards.
  const elapsedSeconds = Math.max(0, EXERCISE_SECONDS - remainingSeconds);

  return {
    step: remainingSeconds > 0 ? getBreathingStep(elapsedSeconds) : null,
    isFinished: endsAt !== null && remainingSeconds === 0,
    startExercise: () => setEndsAt(addMilliseconds(clock.getNow(), EXERCISE_SECONDS * SECOND_MS)),
    stopExercise: () => setEndsAt(null),
  };
}
