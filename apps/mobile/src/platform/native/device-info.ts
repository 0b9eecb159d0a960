import { modelName } from 'expo-device';
import { getCalendars } from 'expo-localization';
import type { DeviceInfo } from '../device-info';

/** The model, such as "Pixel 8". The name that the owner gave the device can contain their own. */
export const nativeDeviceName = modelName ?? 'Phone';

export const nativeDeviceInfo: DeviceInfo = {
  getTimeZone: () => getCalendars()[0].timeZone,
  uses24HourClock: () => getCalendars()[0].uses24hourClock ?? true,
};
