import { getZone } from './time-zones';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Returns true if `text` is an existing `YYYY-MM-DD` date between the years 1900 and 2999. */
export function isValidDate(text: string): boolean {
  return (
    /^(19|2\d)\d\d-\d\d-\d\d$/.test(text) &&
    !Number.isNaN(Date.parse(text)) &&
    addDays(text, 0) === text
  );
}

export function isValidTimeZone(timeZone: string): boolean {
  return getZone(timeZone).isValid;
}

export function addMilliseconds(timestamp: string, durationMs: number): string {
  return new Date(Date.parse(timestamp) + durationMs).toISOString();
}

/** Returns `end - start`, which is negative if `end` is earlier. */
export function getMillisecondsBetween(start: string, end: string): number {
  return Date.parse(end) - Date.parse(start);
}

export function addDays(date: string, dayCount: number): string {
  return addMilliseconds(date, dayCount * DAY_MS).slice(0, 10);
}

export function getDaysBetween(startDate: string, endDate: string): number {
  return getMillisecondsBetween(startDate, endDate) / DAY_MS;
}

/** Lists the dates from `startDate` to `endDate` inclusive; empty if `endDate` is earlier. */
export function listDates(startDate: string, endDate: string): string[] {
  const dateCount = Math.max(0, getDaysBetween(startDate, endDate) + 1);
  return Array.from({ length: dateCount }, (_, index) => addDays(startDate, index));
}

/** Returns the ISO weekday of `date`: 1 is Monday and 7 is Sunday. */
export function getWeekday(date: string): number {
  return new Date(date).getUTCDay() || 7;
}

/** Returns the `YYYY-MM-DD` date of `timestamp` in `timeZone`. */
export function getLocalDate(timestamp: string, timeZone: string): string {
  return getLocalIsoString(timestamp, timeZone).slice(0, 10);
}

/** Returns the `HH:mm` time of `timestamp` in `timeZone`. */
export function getLocalTime(timestamp: string, timeZone: string): string {
  return getLocalIsoString(timestamp, timeZone).slice(11, 16);
}

function getLocalIsoString(timestamp: string, timeZone: string): string {
  const offsetMinutes = getZone(timeZone).offset(Date.parse(timestamp));
  if (Number.isNaN(offsetMinutes)) {
    throw new RangeError(`Invalid instant or zone: timestamp=${timestamp}, timeZone=${timeZone}`);
  }
  return addMilliseconds(timestamp, offsetMinutes * MINUTE_MS);
}

/**
 * Returns the instant of the wall-clock `time` on `date` in `timeZone`, as an ISO string.
 * A skipped local time moves forward by the gap; a repeated one uses its first occurrence.
 */
export function convertToUtc(date: string, time: string, timeZone: string): string {
  const zone = getZone(timeZone);
  const wallClockMs = Date.parse(`${date}T${time}:00Z`);
  const getEpochMs = (offset: number): number => wallClockMs - offset * MINUTE_MS;
  const isInEffect = (offset: number): boolean => zone.offset(getEpochMs(offset)) === offset;

  const earlierOffset = zone.offset(wallClockMs - DAY_MS);
  const laterOffset = zone.offset(wallClockMs + DAY_MS);
  const offset = [earlierOffset, laterOffset].find(isInEffect) ?? earlierOffset;
  return new Date(getEpochMs(offset)).toISOString();
}
