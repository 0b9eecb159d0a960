import { taskFormSchema, type TaskFields } from '@daily-routine/domain/tasks/schemas';
import { useState } from 'react';
import { useClient } from '../client-context';
import { getChangedFields } from '../forms/changed-fields';
import { useMutationForm, type MutationForm } from '../forms/use-mutation-form';
import { useStableId } from '../forms/use-stable-id';
import { useSubmitMutation, useToday } from '../household/hooks';
import { suggestPicture } from './suggest-picture';
import { getInitialFields, type TaskSource } from './task-source';

const headings: Record<TaskSource['kind'], string> = {
  new: 'New task',
  template: 'New task',
  edit: 'Edit task',
  duplicate: 'Duplicate task',
};

export interface TaskForm extends MutationForm<TaskFields> {
  heading: string;
  /** Sets the title of the task or a step. Its picture follows until the parent picks one. */
  changeTitle(title: string, stepIndex?: number): void;
}

export function useTaskForm(source: TaskSource, onSaved: (message: string) => void): TaskForm {
  const { createUuid } = useClient().dependencies.cryptography;
  const submitMutation = useSubmitMutation();
  const today = useToday();
  const newTaskId = useStableId();
  const [initialFields] = useState(() => getInitialFields(source, today, createUuid));

  const mutationForm = useMutationForm<TaskFields, TaskFields>({
    schema: taskFormSchema,
    defaultValues: initialFields,
    saveValues: (fields) =>
      source.kind === 'edit'
        ? submitMutation('updateTask', {
            taskId: source.task.id,
            fields: getChangedFields(initialFields, fields),
          })
        : submitMutation('createTask', { taskId: newTaskId, fields }),
    onSaved: () => onSaved(source.kind === 'edit' ? 'Task saved' : 'Task added'),
  });
  const { form } = mutationForm;
  const setOptions = { shouldDirty: true, shouldValidate: form.formState.isSubmitted };

  function changeTitle(title: string, stepIndex?: number): void {
    const prefix = stepIndex === undefined ? '' : (`steps.${stepIndex}.` as const);
    const previous = {
      title: form.getValues(`${prefix}title`),
      icon: form.getValues(`${prefix}icon`),
    };
    const stepId = stepIndex === undefined ? undefined : form.getValues(`steps.${stepIndex}.id`);
    // A child may know a saved task or step by its picture, so only a new one gets suggestions.
    const isNew =
      stepId === undefined
        ? source.kind === 'new'
        : !initialFields.steps.some(({ id }) => id === stepId);
    if (isNew) {
      form.setValue(`${prefix}icon`, suggestPicture(previous, title), setOptions);
    }
    form.setValue(`${prefix}title`, title, setOptions);
  }

  return { ...mutationForm, heading: headings[source.kind], changeTitle };
}
