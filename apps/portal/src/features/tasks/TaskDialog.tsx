import type { TaskSource } from '@daily-routine/client/tasks/task-source';
import { useTaskForm } from '@daily-routine/client/tasks/use-task-form';
import { Group, Stack, TextInput } from '@mantine/core';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { FormDialog } from '../../components/FormDialog';
import { PicturePicker } from '../../components/PicturePicker';
import { createSuccessHandler } from '../../components/toasts';
import { ScheduleFields } from './ScheduleFields';
import { StepsEditor } from './StepsEditor';
import classes from './TaskDialog.module.css';

interface TaskDialogProps {
  source: TaskSource;
  onClose: () => void;
}

export function TaskDialog({ source, onClose }: TaskDialogProps): ReactElement {
  const taskForm = useTaskForm(source, createSuccessHandler(onClose));
  const { control } = taskForm.form;
  const icon = useController({ control, name: 'icon' });
  const title = useController({ control, name: 'title' });

  return (
    <FormDialog
      title={taskForm.heading}
      size="xl"
      submitLabel="Save task"
      isDirty={taskForm.isDirty}
      isSaving={taskForm.isSaving}
      errorMessage={taskForm.errorMessage}
      onSubmit={taskForm.submitForm}
      onClose={onClose}
    >
      <div className={classes.columns}>
        <Stack gap="lg">
          <Group wrap="nowrap" align="flex-start" gap="lg">
            <PicturePicker value={icon.field.value} onChange={icon.field.onChange} />
            <TextInput
              {...title.field}
              label="Title"
              placeholder="Such as Brush teeth"
              autoComplete="off"
              flex={1}
              error={title.fieldState.error?.message}
              onChange={(event) => taskForm.changeTitle(event.currentTarget.value)}
              data-autofocus
            />
          </Group>
          <ScheduleFields control={control} />
        </Stack>
        <StepsEditor control={control} onChangeTitle={taskForm.changeTitle} />
      </div>
    </FormDialog>
  );
}
