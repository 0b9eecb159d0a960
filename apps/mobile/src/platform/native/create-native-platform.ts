import { systemClock } from '@daily-routine/domain/common/clock';
import * as ExpoSplashScreen from 'expo-splash-screen';
import type { Platform } from '../platform';
import { nativeAppState } from './app-state';
import { nativeBackgroundTasks } from './background-tasks';
import { getBuildSettings } from './build-settings';
import { nativeCryptography } from './cryptography';
import { nativeDeviceInfo, nativeDeviceName } from './device-info';
import { nativeDisplay } from './display';
import { nativeGeofencing } from './geofencing';
import { nativeHaptics } from './haptics';
import { nativeLinking } from './linking';
import { nativeLocation } from './location';
import { createNativeNetwork } from './network';
import { createNativeNfcReader } from './nfc-reader';
import { createNativeNotifications } from './notifications';
import { createNativePhotoCache } from './photo-cache';
import { nativePhotoPicker } from './photo-picker';
import { nativeSpeech } from './speech';
import { openNativeStorage } from './storage';
import { nativeToast } from './toast';
import { NativeDatePicker } from './views/NativeDatePicker';
import { NativeMapView } from './views/NativeMapView';
import { NativeTimePicker } from './views/NativeTimePicker';

/** Rejects if the keychain is locked, and can then be called again. */
export async function createNativePlatform(): Promise<Platform> {
  const { apiUrl, easProjectId } = getBuildSettings();
  const { storage, secureStorage } = await openNativeStorage();

  return {
    clientKind: 'phone',
    apiUrl,
    deviceName: nativeDeviceName,
    clock: systemClock,
    storage,
    secureStorage,
    cryptography: nativeCryptography,
    network: createNativeNetwork(),
    appState: nativeAppState,
    backgroundTasks: nativeBackgroundTasks,
    deviceInfo: nativeDeviceInfo,
    display: nativeDisplay,
    geofencing: nativeGeofencing,
    haptics: nativeHaptics,
    linking: nativeLinking,
    location: nativeLocation,
    nfcReader: createNativeNfcReader(),
    notifications: createNativeNotifications(easProjectId),
    photoCache: createNativePhotoCache(),
    photoPicker: nativePhotoPicker,
    speech: nativeSpeech,
    splashScreen: { hide: ExpoSplashScreen.hide },
    toast: nativeToast,
    views: { MapView: NativeMapView, DatePicker: NativeDatePicker, TimePicker: NativeTimePicker },
  };
}
