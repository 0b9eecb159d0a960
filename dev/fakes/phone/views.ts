import type { NativeViews } from '@daily-routine/mobile/src/platform/native-views';
import { createElement } from 'react';

/**
 * Host elements that only hold their props. A test finds one by its label and calls a handler, as in
 * `fireEvent(screen.getByLabelText('Time picker'), 'confirm', '08:00')`.
 */
export const fakeViews: NativeViews = {
  MapView: (props) => createElement('MapView', props),
  DatePicker: (props) =>
    createElement('DatePicker', { ...props, accessibilityLabel: 'Date picker' }),
  TimePicker: (props) =>
    createElement('TimePicker', { ...props, accessibilityLabel: 'Time picker' }),
};
