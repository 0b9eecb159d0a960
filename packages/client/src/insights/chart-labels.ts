import type { DateRange, PeriodUnit } from '@daily-routine/domain/insights/date-range';
import type { EmotionCounts } from '@daily-routine/domain/insights/schemas';
import { emotionLabels } from '../feelings/messages';
import { formatLongDate, formatShortDate, formatWeekday } from '../format/dates';

function getDateParts(date: string): { day: string; month: string; year: string } {
  const [day = '', month = '', year = ''] = formatShortDate(date).split(' ');
  return { day, month, year };
}

function formatSpan(start: string, end: string): string {
  return start === end ? start : `${start}–${end}`;
}

/** Returns "4 to 10 Jan 2027" or "28 Dec 2026 to 3 Jan 2027". */
export function formatDateRange({ startDate, endDate }: DateRange): string {
  const end = formatShortDate(endDate);
  if (startDate === endDate) {
    return end;
  }
  const { day, month, year } = getDateParts(startDate);
  if (startDate.slice(0, 7) === endDate.slice(0, 7)) {
    return `${day} to ${end}`;
  }
  const isSameYear = startDate.slice(0, 4) === endDate.slice(0, 4);
  return isSameYear ? `${day} ${month} to ${end}` : `${day} ${month} ${year} to ${end}`;
}

export function formatPeriodName(period: DateRange, unit: PeriodUnit): string {
  return unit === 'day' ? formatLongDate(period.startDate) : formatDateRange(period);
}

/** Returns the two lines under a column: ["Mon", "11"], ["4–10", "Jan"] or ["Jan", "2027"]. */
export function formatAxisLabel(period: DateRange, unit: PeriodUnit): [string, string] {
  const start = getDateParts(period.startDate);
  const end = getDateParts(period.endDate);
  switch (unit) {
    case 'day':
      return [formatWeekday(period.startDate).slice(0, 3), start.day];
    case 'week':
      return [formatSpan(start.day, end.day), formatSpan(start.month, end.month)];
    case 'month':
      return [start.month, start.year];
  }
}

/** Returns "2 happy, 1 worried" or "no entries". */
export function describeEmotionCounts(emotionCounts: EmotionCounts): string {
  const parts = emotionCounts.map(
    ({ emotion, count }) => `${count} ${emotionLabels[emotion].toLowerCase()}`,
  );
  return parts.join(', ') || 'no entries';
}
