import type { ReactElement } from 'react';
import type { DatePickerProps } from '../../native-views';
import { PickerDialog } from './PickerDialog';

function convertToNoon(date: string): Date {
  return new Date(`${date}T12:00:00.000Z`);
}

export function NativeDatePicker({
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  ...dialogProps
}: DatePickerProps): ReactElement {
  return (
    <PickerDialog
      {...dialogProps}
      mode="date"
      value={convertToNoon(value)}
      minimumDate={minimumDate === undefined ? undefined : convertToNoon(minimumDate)}
      maximumDate={maximumDate === undefined ? undefined : convertToNoon(maximumDate)}
      onConfirm={(selectedValue) => onConfirm(selectedValue.toISOString().slice(0, 10))}
    />
  );
}
