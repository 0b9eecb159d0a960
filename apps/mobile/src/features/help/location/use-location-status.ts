import { useEffect, useState } from 'react';
import type { LocationStatus } from '../../../platform/location';
import { usePlatform } from '../../../platform/platform-context';

/** Returns null until the status has been read. */
export function useLocationStatus(): LocationStatus | null {
  const { location } = usePlatform();
  const [status, setStatus] = useState<LocationStatus | null>(null);
  useEffect(() => {
    const readStatus = (): void => void location.getStatus().then(setStatus);
    readStatus();
    return location.subscribeToStatus(readStatus);
  }, [location]);
  return status;
}
