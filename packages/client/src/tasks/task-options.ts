import { sortByKey } from '@daily-routine/domain/common/arrays';
import type { TaskFields } from '@daily-routine/domain/tasks/schemas';
import { getWeekdayName } from '../format/dates';
import { toggleItem } from '../forms/toggle-item';
import { formatDuration } from './messages';

export interface Option<Value> {
  value: Value;
  label: string;
}

const reminderPresetMinutes = [0, 5, 10, 15, 30, 60, 120];
const timerPresetSeconds = [15, 30, 60, 120, 180, 300, 600, 900, 1200, 1800, 2700, 3600];

export const repeatOptions: Option<TaskFields['repeat']>[] = [
  { value: 'none', label: 'Once' },
  { value: 'daily', label: 'Daily' },
  { value: 'weekly', label: 'Weekly' },
];

export const weekdayOptions: Option<number>[] = [1, 2, 3, 4, 5, 6, 7].map((value) => ({
  value,
  label: getWeekdayName(value),
}));

function insertSorted(values: number[], value: number | null): number[] {
  return value === null || values.includes(value) ? values : sortByKey([...values, value], Number);
}

export function toggleWeekday(weekdays: number[], weekday: number): number[] {
  return sortByKey(toggleItem(weekdays, weekday), Number);
}

/** Lists the presets, and `currentMinutes` if it is not one of them. */
export function listReminderOptions(currentMinutes: number | null): Option<number | null>[] {
  return [
    { value: null, label: 'No reminder' },
    ...insertSorted(reminderPresetMinutes, currentMinutes).map((value) => ({
      value,
      label: value === 0 ? 'At the time' : `${formatDuration(value * 60)} before`,
    })),
  ];
}

/** Lists the presets, and `currentSeconds` if it is not one of them. */
export function listTimerOptions(currentSeconds: number | null): Option<number | null>[] {
  return [
    { value: null, label: 'No timer' },
    ...insertSorted(timerPresetSeconds, currentSeconds).map((value) => ({
      value,
      label: formatDuration(value),
    })),
  ];
}
