import { getMillisecondsBetween, SECOND_MS } from '@daily-routine/domain/common/dates';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useClient } from '../client-context';

const COUNTDOWN_INTERVAL_MS = 250;

/** Returns the current time, and renders again when the minute changes. */
export function useNow(): string {
  return useStore(useClient().clock.minuteStore, ({ now }) => now);
}

/** Returns the seconds until `deadline`, rounded up; 0 once it has passed or if it is null. */
export function useSecondsUntil(deadline: string | null): number {
  const { clock } = useClient();
  const remainingSeconds = getSecondsUntil(deadline, clock.getNow());
  const [, setRenderedSeconds] = useState(remainingSeconds);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    const updateSeconds = (): void => setRenderedSeconds(getSecondsUntil(deadline, clock.getNow()));
    updateSeconds();
    const timer = setInterval(updateSeconds, COUNTDOWN_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [clock, deadline, isRunning]);

  return remainingSeconds;
}

function getSecondsUntil(deadline: string | null, now: string): number {
  return deadline === null
    ? 0
    : Math.max(0, Math.ceil(getMillisecondsBetween(now, deadline) / SECOND_MS));
}
