import { DatePickerInput } from '@mantine/dates';
import type { ReactElement, Ref } from 'react';
import { Icon } from './Icon';

interface DateFieldProps {
  label: string;
  /** `YYYY-MM-DD`, as are `minDate` and `maxDate`. */
  value: string | null;
  placeholder?: string;
  minDate?: string;
  maxDate?: string;
  error?: string;
  onChange: (date: string) => void;
  ref?: Ref<HTMLButtonElement>;
}

const ariaLabels = {
  previousMonth: 'Previous month',
  nextMonth: 'Next month',
  previousYear: 'Previous year',
  nextYear: 'Next year',
};

export function DateField({ onChange, ...props }: DateFieldProps): ReactElement {
  return (
    <DatePickerInput
      {...props}
      valueFormat="D MMM YYYY"
      defaultDate={props.value ?? props.maxDate}
      maxLevel="year"
      weekendDays={[]}
      hideOutsideDates
      ariaLabels={ariaLabels}
      rightSection={<Icon name="calendar-blank" />}
      rightSectionWidth={36}
      rightSectionPointerEvents="none"
      onChange={(date) => date !== null && onChange(date)}
    />
  );
}
