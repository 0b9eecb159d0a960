import type { IconName } from '@daily-routine/design/icons';
import { sortByKey } from '@daily-routine/domain/common/arrays';
import { listDevicesEndpoint } from '@daily-routine/domain/devices/endpoints';
import type { Device } from '@daily-routine/domain/devices/schemas';
import { canSignOutDevice } from '@daily-routine/domain/devices/selectors';
import { useQuery } from '@tanstack/react-query';
import { getDevicesQueryKey } from '../api/query-client';
import { useClient } from '../client-context';
import { formatAge } from '../format/dates';
import { useHouseholdClient } from '../household/hooks';
import { useAccount } from '../session/hooks';
import { useNow } from '../time/hooks';

export interface DeviceItem {
  device: Device;
  icon: IconName;
  title: string;
  description: string;
  isCurrent: boolean;
  canSignOut: boolean;
}

interface DeviceList {
  /** Undefined until the list has loaded. */
  items: DeviceItem[] | undefined;
  hasFailed: boolean;
  retryLoading(): void;
}

function describeDevice(device: Device, now: string): string {
  const contact = `Connected ${formatAge(device.lastContactAt, now)}`;
  if (device.role === 'child') {
    return `${contact} · ${device.hasLatestChanges ? 'Up to date' : 'Changes waiting'}`;
  }
  if (device.clientKind === 'phone') {
    return `${contact} · ${device.canReceivePush ? 'Gets alerts' : "Can't get alerts"}`;
  }
  return contact;
}

/** Lists the household's signed-in devices. Requires a parent's own session. */
export function useDevices(): DeviceList {
  const { api } = useClient();
  const { householdId } = useHouseholdClient();
  const { sessionId, userId } = useAccount();
  const now = useNow();
  const { data, isError, refetch } = useQuery({
    queryKey: [...getDevicesQueryKey(householdId), 'list'],
    queryFn: () => api.callEndpoint(listDevicesEndpoint, { params: { householdId } }),
  });

  const items = data?.devices.map((device): DeviceItem => {
    const isCurrent = device.sessionId === sessionId;
    return {
      device,
      icon: device.clientKind === 'phone' ? 'device-mobile' : 'desktop',
      title: `${device.userName} · ${device.deviceName}`,
      description: describeDevice(device, now),
      isCurrent,
      canSignOut: !isCurrent && canSignOutDevice(device, userId),
    };
  });
  // The server's order, by last contact, would move a row while somebody reaches for its button.
  const sortedItems =
    items && sortByKey(items, ({ device, title }) => `${device.role} ${title} ${device.sessionId}`);
  return { items: sortedItems, hasFailed: isError, retryLoading: () => void refetch() };
}
