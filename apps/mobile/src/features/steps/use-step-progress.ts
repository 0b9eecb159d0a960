import { useClient } from '@daily-routine/client/client-context';
import { useHouseholdClient } from '@daily-routine/client/household/hooks';
import type { TaskStep } from '@daily-routine/domain/tasks/schemas';
import { useEffect, useState } from 'react';
import * as v from 'valibot';
import type { InstanceKey } from '../today/use-task-instance';
import { startTimer, stepTimerSchema, type StepTimer } from './step-timer';

const storedProgressSchema = v.object({
  date: v.string(),
  stepId: v.string(),
  timer: v.nullable(stepTimerSchema),
});
type StoredProgress = v.InferOutput<typeof storedProgressSchema>;

export type NonEmptySteps = [TaskStep, ...TaskStep[]];

interface StepProgress {
  step: TaskStep;
  /** Null if the step has no timer. */
  timer: StepTimer | null;
  /** Also starts the timer of `step`. */
  openStep(step: TaskStep): void;
  setTimer(timer: StepTimer): void;
}

function startStep(date: string, { id, timerSeconds }: TaskStep, now: string): StoredProgress {
  return { date, stepId: id, timer: timerSeconds === null ? null : startTimer(timerSeconds, now) };
}

/** The child's position in a task's steps. It stays on this phone, as one stored value per task. */
export function useStepProgress({ taskId, date }: InstanceKey, steps: NonEmptySteps): StepProgress {
  const { storage, clock } = useClient();
  const storageKey = `${useHouseholdClient().keyPrefix}step-progress/${taskId}`;
  const [progress, setProgress] = useState(() => {
    const stored = storage.readValue(storageKey, storedProgressSchema);
    return stored?.date === date ? stored : startStep(date, steps[0], clock.getNow());
  });

  useEffect(() => {
    storage.writeValue(storageKey, progress);
  }, [storage, storageKey, progress]);

  // Undefined if a parent has removed the step since it was opened.
  const storedStep = steps.find((step) => step.id === progress.stepId);
  return {
    step: storedStep ?? steps[0],
    timer: storedStep ? progress.timer : null,
    openStep: (step) => setProgress(startStep(date, step, clock.getNow())),
    setTimer: (timer) => setProgress({ ...progress, timer }),
  };
}
