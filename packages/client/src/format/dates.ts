import {
  getDaysBetween,
  getMillisecondsBetween,
  getWeekday,
  MINUTE_MS,
} from '@daily-routine/domain/common/dates';
import { formatCount } from './text';

// The app is in English, and fixed names give the same text on Hermes, Node and every browser.
const weekdayNames = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];
const monthNames = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];

/** @param weekday An ISO weekday, 1 for Monday. */
export function getWeekdayName(weekday: number): string {
  return weekdayNames[weekday - 1] ?? '';
}

function getMonthName(date: string): string {
  return monthNames[Number(date.slice(5, 7)) - 1] ?? '';
}

/** Returns "Tuesday". */
export function formatWeekday(date: string): string {
  return getWeekdayName(getWeekday(date));
}

/** Returns "12 January". */
export function formatDayAndMonth(date: string): string {
  return `${Number(date.slice(8))} ${getMonthName(date)}`;
}

/** Returns "Tuesday 12 January". */
export function formatLongDate(date: string): string {
  return `${formatWeekday(date)} ${formatDayAndMonth(date)}`;
}

/** Returns "12 Jan 2027". */
export function formatShortDate(date: string): string {
  return `${Number(date.slice(8))} ${getMonthName(date).slice(0, 3)} ${date.slice(0, 4)}`;
}

/** Returns "Today", "Yesterday", "Tomorrow" or "Tuesday 12 January", with the year if it differs. */
export function formatRelativeDate(date: string, today: string): string {
  const relativeName = ['Yesterday', 'Today', 'Tomorrow'][getDaysBetween(today, date) + 1];
  const year = date.slice(0, 4);
  return relativeName ?? formatLongDate(date) + (today.startsWith(year) ? '' : ` ${year}`);
}

/** Formats an `HH:mm` time as "16:05" or "4:05 pm". */
export function formatTime(time: string, uses24HourClock: boolean): string {
  const hour = Number(time.slice(0, 2));
  const minutes = time.slice(3, 5);
  if (uses24HourClock) {
    return `${hour}:${minutes}`;
  }
  return `${hour % 12 || 12}:${minutes}\u00A0${hour < 12 ? 'am' : 'pm'}`;
}

/** Returns "1:20" for 80 seconds. */
export function formatCountdown(totalSeconds: number): string {
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}

/** Returns "just now", "4 min ago", "3 hours ago" or "2 days ago". */
export function formatAge(timestamp: string, now: string): string {
  const minuteCount = Math.floor(getMillisecondsBetween(timestamp, now) / MINUTE_MS);
  const hourCount = Math.floor(minuteCount / 60);
  if (minuteCount < 1) {
    return 'just now';
  }
  if (hourCount < 1) {
    return `${minuteCount} min ago`;
  }
  return `${hourCount < 24 ? formatCount(hourCount, 'hour') : formatCount(Math.floor(hourCount / 24), 'day')} ago`;
}
