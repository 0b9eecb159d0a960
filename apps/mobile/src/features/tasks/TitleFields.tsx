import type { TaskForm } from '@daily-routine/client/tasks/use-task-form';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { PictureFieldRow } from '../../components/PictureFieldRow';
import { TextField } from '../../components/TextField';

interface TitleFieldsProps {
  taskForm: TaskForm;
  /** Selects a step's fields instead of the task's own. */
  stepIndex?: number;
}

/** The picture and title of a task or of one of its steps. */
export function TitleFields({ taskForm, stepIndex }: TitleFieldsProps): ReactElement {
  const { control } = taskForm.form;
  const isStep = stepIndex !== undefined;
  const prefix = isStep ? (`steps.${stepIndex}.` as const) : '';
  const icon = useController({ control, name: `${prefix}icon` }).field;
  const title = useController({ control, name: `${prefix}title` });

  return (
    <PictureFieldRow value={icon.value} onChange={icon.onChange}>
      <TextField
        ref={title.field.ref}
        label={isStep ? 'What to do' : 'Title'}
        placeholder={isStep ? undefined : 'Such as Get up'}
        autoFocus={isStep && title.field.value === ''}
        enterKeyHint="done"
        value={title.field.value}
        error={title.fieldState.error?.message}
        onChangeText={(text) => taskForm.changeTitle(text, stepIndex)}
      />
    </PictureFieldRow>
  );
}
