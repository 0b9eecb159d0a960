import { toggleWeekday, weekdayOptions } from '@daily-routine/client/tasks/task-options';
import { Input, UnstyledButton } from '@mantine/core';
import type { ReactElement } from 'react';
import classes from './TaskDialog.module.css';

interface WeekdayPickerProps {
  value: number[];
  error?: string;
  onChange: (weekdays: number[]) => void;
}

export function WeekdayPicker({ value, error, onChange }: WeekdayPickerProps): ReactElement {
  return (
    <Input.Wrapper error={error} errorProps={{ role: 'alert' }}>
      <div role="group" aria-label="Days of the week" className={classes.weekdays}>
        {weekdayOptions.map((option) => (
          <UnstyledButton
            key={option.value}
            className={classes.weekday}
            aria-label={option.label}
            aria-pressed={value.includes(option.value)}
            onClick={() => onChange(toggleWeekday(value, option.value))}
          >
            {option.label.slice(0, 2)}
          </UnstyledButton>
        ))}
      </div>
    </Input.Wrapper>
  );
}
