import {
  formatRelativeDate,
  formatShortDate,
  formatTime,
} from '@daily-routine/client/format/dates';
import { Uses24HourClockContext } from '@daily-routine/client/format/use-formatters';
import { useNow } from '@daily-routine/client/time/hooks';
import { getLocalDate, getLocalTime } from '@daily-routine/domain/common/dates';
import { use } from 'react';

export const browserTimeZone = new Intl.DateTimeFormat().resolvedOptions().timeZone;

interface LocalFormatters {
  /** "12 Jan 2027". */
  formatDateOf(timestamp: string): string;
  /** "Today" or "Tuesday 12 January". */
  formatDayOf(timestamp: string): string;
  formatTimeOf(timestamp: string): string;
}

/** Formats in the browser's time zone, because an administrator has no household. */
export function useLocalFormatters(): LocalFormatters {
  const uses24HourClock = use(Uses24HourClockContext);
  const today = getLocalDate(useNow(), browserTimeZone);
  return {
    formatDateOf: (timestamp) => formatShortDate(getLocalDate(timestamp, browserTimeZone)),
    formatDayOf: (timestamp) => formatRelativeDate(getLocalDate(timestamp, browserTimeZone), today),
    formatTimeOf: (timestamp) =>
      formatTime(getLocalTime(timestamp, browserTimeZone), uses24HourClock),
  };
}
