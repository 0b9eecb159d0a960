import { formatCount } from '@daily-routine/client/format/text';
import { useRefusedTransitions } from '@daily-routine/client/help/hooks';
import { useHouseholdClient } from '@daily-routine/client/household/hooks';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Banner } from '../../../components/Banner';
import { IconLabel } from '../../../components/IconLabel';
import { useAppNavigation } from '../../../navigation/use-app-navigation';
import { useParentsText } from '../use-parents-text';
import { useLocationStatus } from './use-location-status';

export function LocationStatusNote(): ReactElement | null {
  const navigation = useAppNavigation();
  const status = useLocationStatus();
  const parentsText = useParentsText();
  const { hasRefusals, dismissRefusals } = useRefusedTransitions();
  const placeCount = useStore(
    useHouseholdClient().store,
    ({ confirmedState }) => confirmedState?.places.length ?? 0,
  );

  if (status === null) {
    return null;
  }
  if (status !== 'always') {
    return (
      <Banner
        icon="gps-slash"
        title="Location alerts are off"
        action={{ label: 'Turn on', onPress: () => navigation.navigate('LocationPermission') }}
      />
    );
  }
  if (hasRefusals) {
    return (
      <Banner
        title="A location alert did not send"
        message={`You did nothing wrong. Please tell ${parentsText}.`}
        action={{ label: 'Close this message', onPress: dismissRefusals }}
      />
    );
  }
  const label =
    placeCount === 0
      ? 'No places have location alerts'
      : `Location alerts are on for ${formatCount(placeCount, 'place')}`;
  return <IconLabel isCentered icon="map-pin" label={label} />;
}
