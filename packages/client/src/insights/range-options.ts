import {
  countDays,
  dateRangeSchema,
  getRangeEndingOn,
  type DateRange,
} from '@daily-routine/domain/insights/date-range';
import * as v from 'valibot';

const DEFAULT_DAY_COUNT = 28;

/** `value` is a number of days up to today. They are whole weeks, so that every weekday occurs equally often. */
export const rangePresets = [
  { value: 14, label: '2 weeks' },
  { value: DEFAULT_DAY_COUNT, label: '4 weeks' },
  { value: 84, label: '12 weeks' },
  { value: 364, label: '1 year' },
];

export function getDefaultRange(endDate: string): DateRange {
  return getRangeEndingOn(endDate, DEFAULT_DAY_COUNT);
}

/** Returns the `value` of the preset that equals `range`, or a number that no preset has. */
export function getPresetValue(range: DateRange, today: string): number {
  return range.endDate === today ? countDays(range) : 0;
}

/** Returns the reason that `range` cannot be shown, or undefined if it is valid. */
export function getRangeError(range: DateRange): string | undefined {
  return v.safeParse(dateRangeSchema, range).issues?.[0].message;
}
