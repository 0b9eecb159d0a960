import { formatTime } from '@daily-routine/client/format/dates';
import { getLocalDate, getLocalTime, SECOND_MS } from '@daily-routine/domain/common/dates';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import type { FakePlatform } from '../fakes/phone/platform';

interface PhoneTime {
  now: string;
  today: string;
  timeZone: string;
  formatTimeOf(timestamp: string): string;
}

/** Returns the time as the phone displays it, and renders again each second. */
export function usePhoneTime({ clock, deviceInfo }: FakePlatform): PhoneTime {
  const settings = useStore(deviceInfo.store);
  const timeZone = settings.timeZone ?? 'UTC';
  const [now, setNow] = useState(clock.getNow);

  useEffect(() => {
    const updateNow = (): void => setNow(clock.getNow());
    const timer = setInterval(updateNow, SECOND_MS);
    const unsubscribe = clock.subscribe(updateNow);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [clock]);

  return {
    now,
    today: getLocalDate(now, timeZone),
    timeZone,
    formatTimeOf: (timestamp) =>
      formatTime(getLocalTime(timestamp, timeZone), settings.uses24HourClock),
  };
}
