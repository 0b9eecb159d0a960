import type { DatePickerProps, PickerProps } from '@daily-routine/mobile/src/platform/native-views';
import { useState, type ReactElement } from 'react';
import { Modal } from 'react-native';

export function DatePicker(props: DatePickerProps): ReactElement {
  return <PickerDialog {...props} inputType="date" label="Date picker" />;
}

export function TimePicker(props: PickerProps): ReactElement {
  return <PickerDialog {...props} inputType="time" label="Time picker" />;
}

interface PickerDialogProps extends DatePickerProps {
  inputType: 'date' | 'time';
  label: string;
}

function PickerDialog({
  title,
  value,
  minimumDate,
  maximumDate,
  inputType,
  label,
  onConfirm,
  onCancel,
}: PickerDialogProps): ReactElement {
  const [draftValue, setDraftValue] = useState(value);
  return (
    <Modal transparent onRequestClose={onCancel}>
      <div className="system-dialog">
        <form
          onSubmit={(event) => {
            event.preventDefault();
            onConfirm(draftValue);
          }}
        >
          <h2>{title}</h2>
          <input
            required
            type={inputType}
            aria-label={label}
            min={minimumDate}
            max={maximumDate}
            value={draftValue}
            onChange={(event) => setDraftValue(event.target.value)}
          />
          <button type="button" onClick={onCancel}>
            Cancel
          </button>
          <button type="submit">OK</button>
        </form>
      </div>
    </Modal>
  );
}
