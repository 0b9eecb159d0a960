import { usePhoneStatus } from '@daily-routine/client/devices/use-phone-status';
import type { ReactElement } from 'react';
import { Icon } from '../../components/Icon';
import { StatTile } from '../../components/StatTile';

export function PhoneStatusTile(): ReactElement {
  const { icon, value, label } = usePhoneStatus();
  return (
    <StatTile
      leading={<Icon name={icon} size={44} color="var(--color-primary)" />}
      value={value}
      label={label}
    />
  );
}
