import { getLocalDate, getLocalTime } from '@daily-routine/domain/common/dates';
import { createContext, useContext, useMemo } from 'react';
import { useHouseholdState, useToday } from '../household/hooks';
import { formatRelativeDate, formatTime } from './dates';

export const Uses24HourClockContext = createContext(true);

export interface Formatters {
  /** "07:45" becomes "7:45" or "7:45 am". */
  formatTime(time: string): string;
  /** The time of day of `timestamp`. */
  formatTimeOf(timestamp: string): string;
  /** "Today", "Yesterday" or "Tuesday 12 January". */
  formatDate(date: string): string;
  /** "7:45" for today, otherwise "Yesterday, 7:45". */
  formatTimestamp(timestamp: string): string;
}

/** Formats in the household's time zone and the device's 12- or 24-hour setting. */
export function useFormatters(): Formatters {
  const uses24HourClock = useContext(Uses24HourClockContext);
  const { timeZone } = useHouseholdState().household;
  const today = useToday();

  return useMemo(() => {
    const formatTimeOf = (timestamp: string): string =>
      formatTime(getLocalTime(timestamp, timeZone), uses24HourClock);
    return {
      formatTimeOf,
      formatTime: (time) => formatTime(time, uses24HourClock),
      formatDate: (date) => formatRelativeDate(date, today),
      formatTimestamp(timestamp) {
        const date = getLocalDate(timestamp, timeZone);
        const time = formatTimeOf(timestamp);
        return date === today ? time : `${formatRelativeDate(date, today)}, ${time}`;
      },
    };
  }, [uses24HourClock, timeZone, today]);
}
