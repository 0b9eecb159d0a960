import { useDeviceWarnings } from '@daily-routine/client/devices/use-device-warnings';
import { useChildName, useHouseholdClient } from '@daily-routine/client/household/hooks';
import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { useNotificationPermission } from '../notifications/use-notification-permission';

export function DeviceWarnings(): ReactElement {
  const childName = useChildName();
  const { role } = useHouseholdClient();
  const { isOff, turnOnNotifications } = useNotificationPermission();
  const isOffOnOwnPhone = role === 'parent' && isOff;
  // The banner for this phone says the same as `no_parent_push`, and offers the remedy.
  const warnings = useDeviceWarnings().filter(
    ({ id }) => !(isOffOnOwnPhone && id === 'no_parent_push'),
  );

  return (
    <>
      {isOffOnOwnPhone && (
        <Banner
          icon="bell-slash"
          title="This phone can't get alerts"
          message={`Turn on notifications to be told at once when ${childName} needs help.`}
          action={{ label: 'Turn on notifications', onPress: turnOnNotifications }}
        />
      )}
      {warnings.map(({ id, ...bannerProps }) => (
        <Banner key={id} {...bannerProps} />
      ))}
    </>
  );
}
