import type { MapViewProps } from '@daily-routine/client/maps/map-view-props';
import type { ComponentType } from 'react';

/** A picker is a modal dialog: it opens when mounted, and its owner unmounts it in either callback. */
export interface PickerProps {
  title: string;
  /** `YYYY-MM-DD` for a date picker, `HH:mm` for a time picker. */
  value: string;
  onConfirm: (value: string) => void;
  onCancel: () => void;
}

export interface DatePickerProps extends PickerProps {
  minimumDate?: string;
  maximumDate?: string;
}

export interface NativeViews {
  /** Fills its parent. */
  MapView: ComponentType<MapViewProps>;
  DatePicker: ComponentType<DatePickerProps>;
  TimePicker: ComponentType<PickerProps>;
}
