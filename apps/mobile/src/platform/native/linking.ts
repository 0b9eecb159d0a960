import { openSettings, openURL } from 'expo-linking';
import { Platform } from 'react-native';
import type { Linking } from '../linking';

/** `canOpenURL` gives false negatives for `tel:` and `sms:`, so only the attempt is reliable. */
async function tryOpening(openApp: () => Promise<unknown>): Promise<boolean> {
  try {
    await openApp();
    return true;
  } catch {
    return false;
  }
}

function openUrl(url: string): Promise<boolean> {
  return tryOpening(() => openURL(url));
}

export const nativeLinking: Linking = {
  openDialler: (phoneNumber) => openUrl(`tel:${phoneNumber}`),
  openTextMessage(phoneNumber, body) {
    const separator = Platform.OS === 'ios' ? '&' : '?';
    return openUrl(`sms:${phoneNumber}${separator}body=${encodeURIComponent(body)}`);
  },
  openUrl,
  openSettings: () => tryOpening(openSettings),
};
