import { deviceMessages } from '@daily-routine/client/devices/messages';
import { useDeviceSignOut } from '@daily-routine/client/devices/use-device-sign-out';
import { useDevices, type DeviceItem } from '@daily-routine/client/devices/use-devices';
import type { Device } from '@daily-routine/domain/devices/schemas';
import { Badge, Button } from '@mantine/core';
import { useState, type ReactElement } from 'react';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { ErrorState } from '../../components/ErrorState';
import { IconTile } from '../../components/IconTile';
import { ListRow, RowList } from '../../components/ListRow';
import { LoadingSkeleton } from '../../components/LoadingSkeleton';
import { SectionCard } from '../../components/SectionCard';
import { showSuccessToast } from '../../components/toasts';

function SignOutDialog({ device, onClose }: { device: Device; onClose: () => void }): ReactElement {
  const { signOutDevice, isSaving, errorMessage } = useDeviceSignOut(device, () => {
    showSuccessToast(deviceMessages.formatSignedOut(device));
    onClose();
  });
  return (
    <ConfirmDialog
      title={deviceMessages.formatSignOutTitle(device)}
      confirmLabel={deviceMessages.signOut}
      isDestructive
      isSaving={isSaving}
      errorMessage={errorMessage}
      onConfirm={signOutDevice}
      onClose={onClose}
    >
      {deviceMessages.formatSignOutEffect(device)}
    </ConfirmDialog>
  );
}

function DeviceRow({ item, onSignOut }: { item: DeviceItem; onSignOut: () => void }): ReactElement {
  const { device, icon, title, description, isCurrent, canSignOut } = item;
  const signOutButton = canSignOut && (
    <Button
      variant="light"
      size="sm"
      aria-label={`${deviceMessages.signOut} ${title}`}
      onClick={onSignOut}
    >
      {deviceMessages.signOut}
    </Button>
  );
  return (
    <ListRow
      leading={<IconTile name={icon} tint={device.role === 'child' ? 'orange' : 'blue'} />}
      title={title}
      subtitle={description}
      trailing={
        isCurrent ? <Badge color="gray">{deviceMessages.currentDevice}</Badge> : signOutButton
      }
    />
  );
}

function DeviceList({ onSignOut }: { onSignOut: (device: Device) => void }): ReactElement {
  const { items, hasFailed, retryLoading } = useDevices();
  if (items === undefined) {
    return hasFailed ? (
      <ErrorState title={deviceMessages.devicesLoadFailed} isCompact onRetry={retryLoading} />
    ) : (
      <LoadingSkeleton rowCount={2} />
    );
  }
  return (
    <RowList>
      {items.map((item) => (
        <DeviceRow
          key={item.device.sessionId}
          item={item}
          onSignOut={() => onSignOut(item.device)}
        />
      ))}
    </RowList>
  );
}

export function DevicesSection(): ReactElement {
  const [deviceToSignOut, setDeviceToSignOut] = useState<Device | null>(null);
  return (
    <SectionCard
      title={deviceMessages.devicesTitle}
      description={deviceMessages.devicesDescription}
    >
      <DeviceList onSignOut={setDeviceToSignOut} />
      {deviceToSignOut && (
        <SignOutDialog device={deviceToSignOut} onClose={() => setDeviceToSignOut(null)} />
      )}
    </SectionCard>
  );
}
