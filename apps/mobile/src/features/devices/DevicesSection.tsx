import { deviceMessages } from '@daily-routine/client/devices/messages';
import { useDeviceSignOut } from '@daily-routine/client/devices/use-device-sign-out';
import { useDevices } from '@daily-routine/client/devices/use-devices';
import { useHouseholdClient } from '@daily-routine/client/household/hooks';
import type { Device } from '@daily-routine/domain/devices/schemas';
import { useState, type ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ErrorState } from '../../components/ErrorState';
import { IconButton } from '../../components/IconButton';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { LoadingState } from '../../components/LoadingState';
import { SectionHeader } from '../../components/SectionHeader';
import { usePlatform } from '../../platform/platform-context';

function SignOutSheet({ device, onClose }: { device: Device; onClose: () => void }): ReactElement {
  const { toast } = usePlatform();
  const { signOutDevice, isSaving, errorMessage } = useDeviceSignOut(device, () => {
    toast.show(deviceMessages.formatSignedOut(device));
    onClose();
  });
  return (
    <ConfirmSheet
      isOpen
      title={deviceMessages.formatSignOutTitle(device)}
      message={deviceMessages.formatSignOutEffect(device)}
      confirmLabel="Sign it out"
      isDestructive
      isLoading={isSaving}
      onConfirm={signOutDevice}
      onCancel={onClose}
    >
      {errorMessage !== null && <Banner tone="urgent" title={errorMessage} />}
    </ConfirmSheet>
  );
}

function DeviceList({ onSignOut }: { onSignOut: (device: Device) => void }): ReactElement {
  const { items, hasFailed, retryLoading } = useDevices();
  if (items === undefined) {
    return hasFailed ? (
      <ErrorState size="section" title={deviceMessages.devicesLoadFailed} onRetry={retryLoading} />
    ) : (
      <LoadingState />
    );
  }
  return (
    <ListGroup>
      {items.map(({ device, icon, title, description, isCurrent, canSignOut }) => (
        <ListRow
          key={device.sessionId}
          icon={icon}
          title={title}
          subtitle={isCurrent ? deviceMessages.currentDevice : description}
          action={
            canSignOut && (
              <IconButton
                icon="sign-out"
                label={`${deviceMessages.signOut} ${title}`}
                onPress={() => onSignOut(device)}
              />
            )
          }
        />
      ))}
    </ListGroup>
  );
}

export function DevicesSection(): ReactElement {
  const { role } = useHouseholdClient();
  const [deviceToSignOut, setDeviceToSignOut] = useState<Device | null>(null);
  return (
    <>
      <SectionHeader title={deviceMessages.devicesTitle} />
      {role === 'parent' ? (
        <DeviceList onSignOut={setDeviceToSignOut} />
      ) : (
        <ListGroup>
          <ListRow
            icon="lock-simple"
            title="Not available with the PIN"
            subtitle="To see devices or sign one out, use the website or the app on your own phone."
          />
        </ListGroup>
      )}
      {deviceToSignOut && (
        <SignOutSheet device={deviceToSignOut} onClose={() => setDeviceToSignOut(null)} />
      )}
    </>
  );
}
