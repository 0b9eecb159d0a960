import { MAX_STEP_COUNT, type TaskFields } from '@daily-routine/domain/tasks/schemas';
import { useFieldArray, type Control } from 'react-hook-form';
import { useClient } from '../client-context';
import { DEFAULT_PICTURE } from './suggest-picture';

export interface StepList {
  /** One React key per step, in order. The fields of a step are at `steps.<index>`. */
  keys: string[];
  isFull: boolean;
  addStep(): void;
  removeStep(index: number): void;
  moveStep(fromIndex: number, toIndex: number): void;
}

/** Edits the steps of the task form that `control` belongs to. */
export function useStepList(control: Control<TaskFields>): StepList {
  const { createUuid } = useClient().dependencies.cryptography;
  const { fields, append, remove, move } = useFieldArray({ control, name: 'steps' });

  return {
    keys: fields.map((field) => field.id),
    isFull: fields.length >= MAX_STEP_COUNT,
    addStep: () =>
      append(
        { id: createUuid(), title: '', icon: DEFAULT_PICTURE, timerSeconds: null },
        { focusName: `steps.${fields.length}.title` },
      ),
    removeStep: remove,
    moveStep: move,
  };
}
