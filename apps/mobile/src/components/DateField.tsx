import { formatShortDate } from '@daily-routine/client/format/dates';
import { useState, type ReactElement } from 'react';
import { usePlatform } from '../platform/platform-context';
import type { FieldProps } from './Field';
import { PickerField } from './PickerField';

interface DateFieldProps extends FieldProps {
  /** `YYYY-MM-DD`. */
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  onChange: (date: string) => void;
}

export function DateField({
  value,
  minimumDate,
  maximumDate,
  onChange,
  ...fieldProps
}: DateFieldProps): ReactElement {
  const { DatePicker } = usePlatform().views;
  const [isOpen, setIsOpen] = useState(false);

  function confirmDate(date: string): void {
    setIsOpen(false);
    onChange(date);
  }

  return (
    <>
      <PickerField
        {...fieldProps}
        valueText={formatShortDate(value)}
        icon="calendar-blank"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DatePicker
          title={fieldProps.label}
          value={value}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onConfirm={confirmDate}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
