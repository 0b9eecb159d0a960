import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { createTheme } from '../../../theme/theme';
import { NativeDatePicker } from './NativeDatePicker';
import { NativeTimePicker } from './NativeTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('expo-localization', () => ({ getCalendars: () => [{ uses24hourClock: true }] }));

const theme = createTheme({
  colorScheme: 'light',
  appTextScale: 1,
  systemTextScale: 1,
  windowWidth: 390,
});

function renderPicker(Picker, value) {
  const onConfirm = jest.fn();
  render(
    <ThemeProvider theme={theme}>
      <Picker title="When" value={value} onConfirm={onConfirm} onCancel={jest.fn()} />
    </ThemeProvider>,
  );
  return onConfirm;
}

function getNativeOptions() {
  return jest.mocked(Platform.OS === 'android' ? DateTimePickerAndroid.open : DateTimePicker).mock
    .lastCall[0];
}

function chooseValue(timestamp) {
  act(() => getNativeOptions().onValueChange({}, new Date(timestamp)));
  if (Platform.OS === 'ios') {
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  }
}

test("a time is displayed in UTC, whatever the device's zone", () => {
  renderPicker(NativeTimePicker, '07:45');

  expect(getNativeOptions()).toMatchObject({
    mode: 'time',
    timeZoneName: 'UTC',
    value: new Date('2020-01-15T07:45Z'),
  });
});

test('a chosen time is reported as HH:mm', () => {
  const onConfirm = renderPicker(NativeTimePicker, '07:45');

  chooseValue('2020-01-15T23:05Z');

  expect(onConfirm).toHaveBeenCalledWith('23:05');
});

test('a chosen date is reported as YYYY-MM-DD', () => {
  const onConfirm = renderPicker(NativeDatePicker, '2027-01-11');

  chooseValue('2027-03-28T12:00Z');

  expect(onConfirm).toHaveBeenCalledWith('2027-03-28');
});
