import {
  listReminderOptions,
  repeatOptions,
  toggleWeekday,
  weekdayOptions,
} from '@daily-routine/client/tasks/task-options';
import { MAX_TASK_STARS, type TaskFields } from '@daily-routine/domain/tasks/schemas';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { DateField } from '../../components/DateField';
import { Field } from '../../components/Field';
import { EqualColumns } from '../../components/Layout';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SelectField } from '../../components/SelectField';
import { StarBadge } from '../../components/StarBadge';
import { Stepper } from '../../components/Stepper';
import { TimeField } from '../../components/TimeField';
import { DayButton, DayButtonRow } from './DayButton';

interface ControlProps {
  control: Control<TaskFields>;
}

function WeekdayField({ control }: ControlProps): ReactElement {
  const { field, fieldState } = useController({ control, name: 'weekdays' });

  return (
    <Field label="Days of the week" isLabelHidden error={fieldState.error?.message}>
      <DayButtonRow role="group" label="Days of the week">
        {weekdayOptions.map(({ value, label }) => (
          <DayButton
            key={value}
            role="checkbox"
            label={label.slice(0, 2)}
            accessibilityLabel={label}
            isSelected={field.value.includes(value)}
            onPress={() => field.onChange(toggleWeekday(field.value, value))}
          />
        ))}
      </DayButtonRow>
    </Field>
  );
}

export function ScheduleFields({ control }: ControlProps): ReactElement {
  const dueTime = useController({ control, name: 'dueTime' }).field;
  const reminder = useController({ control, name: 'reminderMinutes' }).field;
  const repeat = useController({ control, name: 'repeat' }).field;
  const startDate = useController({ control, name: 'startDate' });
  const stars = useController({ control, name: 'stars' }).field;

  return (
    <>
      <EqualColumns>
        <TimeField label="Time" value={dueTime.value} onChange={dueTime.onChange} />
        <SelectField
          label="Reminder"
          options={listReminderOptions(reminder.value)}
          value={reminder.value}
          onChange={reminder.onChange}
        />
      </EqualColumns>
      <Field label="Repeat">
        <SegmentedControl
          label="Repeat"
          options={repeatOptions}
          value={repeat.value}
          onChange={repeat.onChange}
        />
      </Field>
      {repeat.value === 'weekly' && <WeekdayField control={control} />}
      <EqualColumns>
        <DateField
          label={repeat.value === 'none' ? 'Date' : 'Starts'}
          value={startDate.field.value}
          error={startDate.fieldState.error?.message}
          onChange={startDate.field.onChange}
        />
        <Stepper
          label="Stars"
          min={1}
          max={MAX_TASK_STARS}
          value={stars.value}
          onChange={stars.onChange}
        >
          <StarBadge count={stars.value} />
        </Stepper>
      </EqualColumns>
    </>
  );
}
