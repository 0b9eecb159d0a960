import { FIX_TIMEOUT_MS } from '@daily-routine/client/help/help-actions';
import { getMillisecondsBetween, MINUTE_MS } from '@daily-routine/domain/common/dates';
import { useEffect, useState, useSyncExternalStore } from 'react';
import type { Position } from '../../../platform/location';
import { usePlatform } from '../../../platform/platform-context';
import { useLocationStatus } from '../location/use-location-status';

/** Directions from an older cached fix could start in the wrong street. */
const MAX_CACHED_FIX_AGE_MS = 2 * MINUTE_MS;

interface LivePosition {
  position: Position | null;
  /** True until the first request for a fresh fix has ended. */
  isLocating: boolean;
}

/** Follows the phone's position while the app is in the foreground. */
export function useLivePosition(): LivePosition {
  const { location, appState, clock } = usePlatform();
  const locationStatus = useLocationStatus();
  const appStatus = useSyncExternalStore(appState.subscribe, appState.getStatus);
  const [position, setPosition] = useState<Position | null>(null);
  const [isLocating, setIsLocating] = useState(true);

  useEffect(() => {
    if (locationStatus === null || appStatus === 'background') {
      return undefined;
    }
    let isActive = true;

    function isRecent(fix: Position | null): fix is Position {
      return (
        fix !== null &&
        getMillisecondsBetween(fix.recordedAt, clock.getNow()) <= MAX_CACHED_FIX_AGE_MS
      );
    }

    function acceptFix(fix: Position | null): void {
      if (isActive && fix !== null) {
        setPosition((current) => (current && current.recordedAt > fix.recordedAt ? current : fix));
      }
    }

    async function locatePhone(): Promise<void> {
      const cachedFix = await location.getLastKnownPosition();
      acceptFix(isRecent(cachedFix) ? cachedFix : null);
      acceptFix(await location.getCurrentPosition(FIX_TIMEOUT_MS));
      if (isActive) {
        setIsLocating(false);
      }
    }

    setIsLocating(true);
    setPosition((current) => (isRecent(current) ? current : null));
    void locatePhone();
    const stopWatching = location.watchPosition(acceptFix);
    return () => {
      isActive = false;
      stopWatching();
    };
  }, [location, clock, locationStatus, appStatus]);

  return { position, isLocating };
}
