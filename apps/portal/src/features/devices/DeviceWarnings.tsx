import { useDeviceWarnings } from '@daily-routine/client/devices/use-device-warnings';
import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';

export function DeviceWarnings(): ReactElement[] {
  return useDeviceWarnings().map(({ id, icon, title, message }) => (
    <Banner key={id} tone="warning" icon={icon} title={title}>
      {message}
    </Banner>
  ));
}
