import type { KeyValueStorage } from '@daily-routine/client/dependencies';
import type { DeviceInfo } from '@daily-routine/mobile/src/platform/device-info';
import type { StoreApi } from 'zustand/vanilla';
import { createPersistentStore } from './persistent-store';

interface DeviceSettings {
  timeZone: string | null;
  uses24HourClock: boolean;
}

export interface FakeDeviceInfo extends DeviceInfo {
  store: StoreApi<DeviceSettings>;
}

export function createFakeDeviceInfo(systemStorage: KeyValueStorage): FakeDeviceInfo {
  const store = createPersistentStore<DeviceSettings>(systemStorage, 'device-info', {
    timeZone: 'Europe/London',
    uses24HourClock: true,
  });
  return {
    store,
    getTimeZone: () => store.getState().timeZone,
    uses24HourClock: () => store.getState().uses24HourClock,
  };
}
