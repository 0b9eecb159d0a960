import {
  countDays,
  dateRangeSchema,
  getRangeEndingOn,
  type DateRange,
} from '@daily-routine/domain/insights/date-range';
import * as v from 'valibot';

const DEFAULT_DAY_COUNT = 28;

/** Whole weeks, so that every weekday occurs equally often. */
export const rangePresets = [
  { dayCount: 14, label: '2 weeks' },
  { dayCount: DEFAULT_DAY_COUNT, label: '4 weeks' },
  { dayCount: 84, label: '12 weeks' },
  { dayCount: 364, label: '1 year' },
];

export function getDefaultRange(endDate: string): DateRange {
  return getRangeEndingOn(endDate, DEFAULT_DAY_COUNT);
}

export function isPresetRange(range: DateRange, dayCount: number, today: string): boolean {
  return range.endDate === today && countDays(range) === dayCount;
}

/** Returns the reason that `range` cannot be shown, or undefined if it is valid. */
export function getRangeError(range: DateRange): string | undefined {
  return v.safeParse(dateRangeSchema, range).issues?.[0].message;
}
