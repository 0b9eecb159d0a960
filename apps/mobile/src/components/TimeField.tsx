import { useFormatters } from '@daily-routine/client/format/use-formatters';
import { useState, type ReactElement } from 'react';
import { usePlatform } from '../platform/platform-context';
import type { FieldProps } from './Field';
import { PickerField } from './PickerField';

interface TimeFieldProps extends FieldProps {
  /** `HH:mm`. */
  value: string;
  onChange: (time: string) => void;
}

export function TimeField({ value, onChange, ...fieldProps }: TimeFieldProps): ReactElement {
  const { TimePicker } = usePlatform().views;
  const { formatTime } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);

  function confirmTime(time: string): void {
    setIsOpen(false);
    onChange(time);
  }

  return (
    <>
      <PickerField
        {...fieldProps}
        valueText={formatTime(value)}
        icon="clock"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <TimePicker
          title={fieldProps.label}
          value={value}
          onConfirm={confirmTime}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
