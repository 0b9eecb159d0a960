import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { Button } from '../../../components/Button';
import { Column } from '../../../components/Layout';
import { Sheet } from '../../../components/Sheet';
import { useAppTheme } from '../../../theme/theme';
import { nativeDeviceInfo } from '../device-info';

/** Dates and times are wall-clock values, which the device's own zone must not shift. */
const TIME_ZONE_NAME = 'UTC';

interface PickerDialogProps {
  title: string;
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}

/** The library's component would reopen the dialog at `value` whenever a callback prop changed. */
function AndroidPickerDialog({
  mode,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: PickerDialogProps): null {
  const handleConfirm = useEffectEvent(onConfirm);
  const handleCancel = useEffectEvent(onCancel);
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      maximumDate,
      timeZoneName: TIME_ZONE_NAME,
      is24Hour: nativeDeviceInfo.uses24HourClock(),
      onValueChange: (_event, selectedValue) => handleConfirm(selectedValue),
      onDismiss: () => handleCancel(),
      onError: () => handleCancel(),
    });
  });

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

/** iOS has only an inline picker, so a sheet supplies the dialog. */
function IosPickerDialog({
  title,
  value,
  onConfirm,
  onCancel,
  ...pickerProps
}: PickerDialogProps): ReactElement {
  const { colors, dark } = useAppTheme();
  const [selectedValue, setSelectedValue] = useState(value);

  return (
    <Sheet
      isOpen
      title={title}
      onClose={onCancel}
      footer={<Button label="Done" onPress={() => onConfirm(selectedValue)} />}
    >
      <Column align="center">
        <DateTimePicker
          {...pickerProps}
          value={selectedValue}
          display={pickerProps.mode === 'date' ? 'inline' : 'spinner'}
          timeZoneName={TIME_ZONE_NAME}
          accentColor={colors.primary}
          themeVariant={dark ? 'dark' : 'light'}
          onValueChange={(_event, nextValue) => setSelectedValue(nextValue)}
        />
      </Column>
    </Sheet>
  );
}

export const PickerDialog = Platform.OS === 'android' ? AndroidPickerDialog : IosPickerDialog;
