import type { ReactElement } from 'react';
import type { PickerProps } from '../../native-views';
import { PickerDialog } from './PickerDialog';

const ARBITRARY_DATE = '2020-01-15';

export function NativeTimePicker({ value, onConfirm, ...dialogProps }: PickerProps): ReactElement {
  return (
    <PickerDialog
      {...dialogProps}
      mode="time"
      value={new Date(`${ARBITRARY_DATE}T${value}:00.000Z`)}
      onConfirm={(selectedValue) => onConfirm(selectedValue.toISOString().slice(11, 16))}
    />
  );
}
