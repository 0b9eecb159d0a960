/** Device settings that can change while the app runs, so each call reads them again. */
export interface DeviceInfo {
  /** Returns the IANA zone name, or null if the system reports none. */
  getTimeZone(): string | null;
  uses24HourClock(): boolean;
}
