import type { DateRange, PeriodUnit } from '@daily-routine/domain/insights/date-range';
import type { EmotionCounts } from '@daily-routine/domain/insights/schemas';
import { emotionLabels } from '../feelings/messages';
import { formatLongDate, formatShortDate, formatWeekday } from '../format/dates';

/** Returns "4 to 10 Jan 2027" or "28 Dec 2026 to 3 Jan 2027". */
export function formatDateRange({ startDate, endDate }: DateRange): string {
  const end = formatShortDate(endDate);
  if (startDate === endDate) {
    return end;
  }
  const [day, month, year] = formatShortDate(startDate).split(' ');
  if (startDate.slice(0, 7) === endDate.slice(0, 7)) {
    return `${day} to ${end}`;
  }
  const isSameYear = startDate.slice(0, 4) === endDate.slice(0, 4);
  return isSameYear ? `${day} ${month} to ${end}` : `${day} ${month} ${year} to ${end}`;
}

export function formatPeriodName(period: DateRange, unit: PeriodUnit): string {
  return unit === 'day' ? formatLongDate(period.startDate) : formatDateRange(period);
}

/** Returns the two lines under a column: ["Mon", "11"], ["11", "Jan"] or ["Jan", "2027"]. */
export function formatAxisLabel({ startDate }: DateRange, unit: PeriodUnit): [string, string] {
  const [day = '', month = '', year = ''] = formatShortDate(startDate).split(' ');
  switch (unit) {
    case 'day':
      return [formatWeekday(startDate).slice(0, 3), day];
    case 'week':
      return [day, month];
    case 'month':
      return [month, year];
  }
}

/** Returns "2 happy, 1 worried" or "no entries". */
export function describeEmotionCounts(emotionCounts: EmotionCounts): string {
  const parts = emotionCounts.map(
    ({ emotion, count }) => `${count} ${emotionLabels[emotion].toLowerCase()}`,
  );
  return parts.join(', ') || 'no entries';
}
