import type { Option } from '@daily-routine/client/tasks/task-options';
import { NativeSelect, type NativeSelectProps } from '@mantine/core';
import type { ReactElement } from 'react';

interface DurationSelectProps extends Omit<NativeSelectProps, 'value' | 'onChange'> {
  options: Option<number | null>[];
  value: number | null;
  onChange: (value: number | null) => void;
}

export function DurationSelect({
  options,
  value,
  onChange,
  ...props
}: DurationSelectProps): ReactElement {
  return (
    <NativeSelect
      {...props}
      data={options.map((option) => ({ value: String(option.value), label: option.label }))}
      value={String(value)}

      onChange={(event) => onChange(options[event.currentTarget.selectedIndex]?.value ?? null)}
    />
  );
}
