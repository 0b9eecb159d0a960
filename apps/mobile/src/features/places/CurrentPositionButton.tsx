import { SECOND_MS } from '@daily-routine/domain/common/dates';
import type { Coordinates } from '@daily-routine/domain/maps/schemas';
import { MIN_RADIUS_M } from '@daily-routine/domain/places/schemas';
import { useState, type ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import type { LocationStatus } from '../../platform/location';
import { usePlatform } from '../../platform/platform-context';

const POSITION_TIMEOUT_MS = 15 * SECOND_MS;

const failureMessages = {
  no_permission: 'Turn on precise location for this app to use where you are.',
  no_fix:
    'The phone cannot tell exactly where it is. Try again outside, or search for the address.',
};

function isPrecise(status: LocationStatus): boolean {
  return status === 'foreground_only' || status === 'always';
}

export function CurrentPositionButton({
  onFound,
}: {
  onFound: (coordinates: Coordinates) => void;
}): ReactElement {
  const { location, linking } = usePlatform();
  const [status, setStatus] = useState<'idle' | 'locating' | keyof typeof failureMessages>('idle');

  async function findPosition(): Promise<void> {
    setStatus('locating');
    const hasPermission =
      isPrecise(await location.getStatus()) ||
      isPrecise(await location.requestForegroundPermission());
    if (!hasPermission) {
      setStatus('no_permission');
      return;
    }
    const position = await location.getCurrentPosition(POSITION_TIMEOUT_MS);
    // A vaguer fix could leave the real place outside its own circle.
    if (position === null || (position.accuracyM ?? 0) > MIN_RADIUS_M) {
      setStatus('no_fix');
      return;
    }
    setStatus('idle');
    onFound(position);
  }

  return (
    <>
      <Button
        variant="tonal"
        size="small"
        icon="gps-fix"
        label="Use where I am"
        isLoading={status === 'locating'}
        onPress={findPosition}
      />
      {status === 'no_fix' && <Banner title={failureMessages.no_fix} />}
      {status === 'no_permission' && (
        <Banner
          title="Location is off"
          message={failureMessages.no_permission}
          action={{ label: 'Open Settings', onPress: () => void linking.openSettings() }}
        />
      )}
    </>
  );
}
