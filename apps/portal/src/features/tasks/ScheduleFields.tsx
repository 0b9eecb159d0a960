import { listReminderOptions, repeatOptions } from '@daily-routine/client/tasks/task-options';
import type { TaskFields } from '@daily-routine/domain/tasks/schemas';
import { Input, SegmentedControl, TextInput } from '@mantine/core';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { DateField } from '../../components/DateField';
import { DurationSelect } from './DurationSelect';
import { StarStepper } from './StarStepper';
import classes from './TaskDialog.module.css';
import { WeekdayPicker } from './WeekdayPicker';

export function ScheduleFields({ control }: { control: Control<TaskFields> }): ReactElement {
  const dueTime = useController({ control, name: 'dueTime' });
  const reminder = useController({ control, name: 'reminderMinutes' }).field;
  const repeat = useController({ control, name: 'repeat' }).field;
  const weekdays = useController({ control, name: 'weekdays' });
  const startDate = useController({ control, name: 'startDate' });
  const stars = useController({ control, name: 'stars' }).field;

  return (
    <>
      <div className={classes.fieldPair}>
        <TextInput
          {...dueTime.field}
          type="time"
          label="Time"
          error={dueTime.fieldState.error?.message}
        />
        <DurationSelect
          label="Reminder"
          options={listReminderOptions(reminder.value)}
          value={reminder.value}
          onChange={reminder.onChange}
        />
      </div>
      <Input.Wrapper label="Repeat" labelElement="div">
        <SegmentedControl
          aria-label="Repeat"
          fullWidth
          data={repeatOptions}
          value={repeat.value}
          onChange={repeat.onChange}
        />
      </Input.Wrapper>
      {repeat.value === 'weekly' && (
        <WeekdayPicker
          value={weekdays.field.value}
          error={weekdays.fieldState.error?.message}
          onChange={weekdays.field.onChange}
        />
      )}
      <div className={classes.fieldPair}>
        <DateField
          {...startDate.field}
          label={repeat.value === 'none' ? 'Date' : 'Starts'}
          error={startDate.fieldState.error?.message}
        />
        <StarStepper value={stars.value} onChange={stars.onChange} />
      </div>
    </>
  );
}
