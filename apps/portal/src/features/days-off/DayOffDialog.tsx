import { dayOffMessages } from '@daily-routine/client/days-off/messages';
import { useDayOffForm } from '@daily-routine/client/days-off/use-day-off-form';
import { useChildName } from '@daily-routine/client/household/hooks';
import type { DayOff } from '@daily-routine/domain/days-off/schemas';
import { SimpleGrid, TextInput } from '@mantine/core';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { DateField } from '../../components/DateField';
import { FormDialog } from '../../components/FormDialog';
import { Suggestions } from '../../components/Suggestions';
import { createSuccessHandler } from '../../components/toasts';
import { TaskChoice } from './TaskChoice';

interface DayOffDialogProps {
  /** Null creates a range. */
  dayOff: DayOff | null;
  onClose: () => void;
}

export function DayOffDialog({ dayOff, onClose }: DayOffDialogProps): ReactElement {
  const dayOffForm = useDayOffForm(dayOff, createSuccessHandler(onClose));
  const childName = useChildName();
  const { control } = dayOffForm.form;
  const label = useController({ control, name: 'label' });
  const startDate = useController({ control, name: 'startDate' });
  const endDate = useController({ control, name: 'endDate' });
  const taskIds = useController({ control, name: 'taskIds' });

  return (
    <FormDialog
      title={dayOffForm.heading}
      submitLabel="Save days off"
      isDirty={dayOffForm.isDirty}
      isSaving={dayOffForm.isSaving}
      errorMessage={dayOffForm.errorMessage}
      onSubmit={dayOffForm.submitForm}
      onClose={onClose}
    >
      <TextInput
        {...label.field}
        label={`What ${childName} will see`}
        autoComplete="off"
        error={label.fieldState.error?.message}
        data-autofocus
      />
      <Suggestions suggestions={dayOffMessages.labelSuggestions} onSelect={label.field.onChange} />
      <SimpleGrid cols={2} spacing="sm">
        <DateField
          {...startDate.field}
          label="First day"
          error={startDate.fieldState.error?.message}
          onChange={dayOffForm.changeStartDate}
        />
        <DateField
          {...endDate.field}
          label="Last day"
          minDate={startDate.field.value}
          error={endDate.fieldState.error?.message}
        />
      </SimpleGrid>
      <TaskChoice
        tasks={dayOffForm.tasks}
        value={taskIds.field.value}
        error={taskIds.fieldState.error?.message}
        onChange={taskIds.field.onChange}
      />
    </FormDialog>
  );
}
