import type { KeyValueStorage } from '@daily-routine/client/dependencies';
import { adaptToSecureStorage } from '@daily-routine/client/storage/memory-storage';
import type { FakePlatformOverrides } from './phone/platform';

type DeviceStorages = Required<
  Pick<FakePlatformOverrides, 'storage' | 'secureStorage' | 'systemStorage'>
>;

/** Survives a reload, which therefore acts as a restart of the app. */
export const browserStorage: KeyValueStorage = {
  getItem: (key) => localStorage.getItem(key),
  setItem: (key, value) => localStorage.setItem(key, value),
  removeItem: (key) => localStorage.removeItem(key),
  listKeys: () => Object.keys(localStorage),
};

/** Divides `backingStorage` into the three storages of the phone `deviceName`. */
export function createDeviceStorages(
  backingStorage: KeyValueStorage,
  deviceName: string,
): DeviceStorages {
  const deviceStorage = createPrefixedStorage(backingStorage, `${deviceName}/`);
  return {
    storage: createPrefixedStorage(deviceStorage, 'app/'),
    secureStorage: adaptToSecureStorage(createPrefixedStorage(deviceStorage, 'secure/')),
    systemStorage: createPrefixedStorage(deviceStorage, 'system/'),
  };
}

export function eraseDevice(backingStorage: KeyValueStorage, deviceName: string): void {
  const deviceStorage = createPrefixedStorage(backingStorage, `${deviceName}/`);
  deviceStorage.listKeys().forEach(deviceStorage.removeItem);
}

function createPrefixedStorage(storage: KeyValueStorage, prefix: string): KeyValueStorage {
  return {
    getItem: (key) => storage.getItem(prefix + key),
    setItem: (key, value) => storage.setItem(prefix + key, value),
    removeItem: (key) => storage.removeItem(prefix + key),
    listKeys: () =>
      storage
        .listKeys()
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
  };
}
