import type { TaskForm } from '@daily-routine/client/tasks/use-task-form';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Column, Row } from '../../components/Layout';
import { PictureField } from '../../components/PictureField';
import { TextField } from '../../components/TextField';
import { useAppTheme } from '../../theme/theme';

interface TitleFieldsProps {
  taskForm: TaskForm;
  /** Selects a step's fields instead of the task's own. */
  stepIndex?: number;
}

/** The picture and title of a task or of one of its steps. */
export function TitleFields({ taskForm, stepIndex }: TitleFieldsProps): ReactElement {
  const { isLargeText } = useAppTheme();
  const { control } = taskForm.form;
  const isStep = stepIndex !== undefined;
  const prefix = isStep ? (`steps.${stepIndex}.` as const) : '';
  const icon = useController({ control, name: `${prefix}icon` }).field;
  const title = useController({ control, name: `${prefix}title` });

  return (
    <Row gap="md" align="flex-start" wrap={isLargeText}>
      <PictureField value={icon.value} onChange={icon.onChange} />
      <Column style={isLargeText ? { width: '100%' } : { flex: 1 }}>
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
      </Column>
    </Row>
  );
}
