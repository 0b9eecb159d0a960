import { useToday } from '@daily-routine/client/household/hooks';
import { DatePickerInput, type DatePickerInputProps } from '@mantine/dates';
import type { ReactElement } from 'react';
import { Icon } from '../../components/Icon';

const ariaLabels = {
  previousMonth: 'Previous month',
  nextMonth: 'Next month',
  previousYear: 'Previous year',
  nextYear: 'Next year',
};

/** Picks a date up to the household's today. */
export function PastDateInput({ maxDate, ...props }: DatePickerInputProps): ReactElement {
  const today = useToday();
  return (
    <DatePickerInput
      valueFormat="D MMM YYYY"
      maxLevel="year"
      maxDate={maxDate ?? today}
      defaultDate={props.value ?? today}
      ariaLabels={ariaLabels}
      rightSection={props.clearable && props.value ? undefined : <Icon name="calendar-blank" />}
      rightSectionPointerEvents={props.clearable && props.value ? 'all' : 'none'}
      {...props}
    />
  );
}
