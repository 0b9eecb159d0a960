import * as v from 'valibot';
import { addDays, getDaysBetween, getWeekday, listDates } from '../common/dates';
import { dateSchema } from '../common/schemas';

export const MAX_RANGE_DAY_COUNT = 366;

/** A chart has at most this many columns. */
const MAX_PERIOD_COUNT = 14;

/** Both dates are inclusive. */
export const dateRangeSchema = v.pipe(
  v.object({ startDate: dateSchema, endDate: dateSchema }),
  v.forward(
    v.check((range) => countDays(range) >= 1, 'The last day cannot be before the first day.'),
    ['endDate'],
  ),
  v.forward(
    v.check(
      (range) => countDays(range) <= MAX_RANGE_DAY_COUNT,
      `Choose up to one year (${MAX_RANGE_DAY_COUNT} days) at a time.`,
    ),
    ['endDate'],
  ),
);

export type DateRange = { startDate: string; endDate: string };
export type PeriodUnit = 'day' | 'week' | 'month';

export function countDays({ startDate, endDate }: DateRange): number {
  return getDaysBetween(startDate, endDate) + 1;
}

export function getRangeEndingOn(endDate: string, dayCount: number): DateRange {
  return { startDate: addDays(endDate, 1 - dayCount), endDate };
}

/** Returns the week that contains `date`, from Monday to Sunday. */
export function getWeekRange(date: string): DateRange {
  return getRangeEndingOn(addDays(date, 7 - getWeekday(date)), 7);
}

export function filterByRange<Row extends { date: string }>(
  rows: readonly Row[],
  { startDate, endDate }: DateRange,
): Row[] {
  return rows.filter(({ date }) => date >= startDate && date <= endDate);
}

export function getPeriodUnit(range: DateRange): PeriodUnit {
  const dayCount = countDays(range);
  if (dayCount <= MAX_PERIOD_COUNT) {
    return 'day';
  }
  return dayCount <= MAX_PERIOD_COUNT * 7 ? 'week' : 'month';
}

function listPeriodStartDates(range: DateRange): string[] {
  const dates = listDates(range.startDate, range.endDate);
  switch (getPeriodUnit(range)) {
    case 'day':
      return dates;
    case 'week':
      return dates.filter((_date, index) => index % 7 === 0);
    case 'month':
      return dates.filter((date, index) => index === 0 || date.endsWith('-01'));
  }
}

/** Splits `range` into days, 7-day periods from its start, or calendar months, by its length. */
export function splitIntoPeriods(range: DateRange): DateRange[] {
  const startDates = listPeriodStartDates(range);
  return startDates.map((startDate, index) => {
    const nextStartDate = startDates[index + 1];
    return { startDate, endDate: nextStartDate ? addDays(nextStartDate, -1) : range.endDate };
  });
}

/** If the number of days is odd, the second half has the extra day. */
export function splitIntoHalves(range: DateRange): [DateRange, DateRange] {
  const middleDate = addDays(range.startDate, Math.floor(countDays(range) / 2));
  return [
    { startDate: range.startDate, endDate: addDays(middleDate, -1) },
    { startDate: middleDate, endDate: range.endDate },
  ];
}
