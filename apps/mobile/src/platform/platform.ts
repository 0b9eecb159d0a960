import type { ClientDependencies } from '@daily-routine/client/dependencies';
import type { AppState } from './app-state';
import type { BackgroundTasks } from './background-tasks';
import type { DeviceInfo } from './device-info';
import type { Display } from './display';
import type { Geofencing } from './geofencing';
import type { Haptics } from './haptics';
import type { Linking } from './linking';
import type { Location } from './location';
import type { NativeViews } from './native-views';
import type { NfcReader } from './nfc-reader';
import type { Notifications } from './notifications';
import type { PhotoCache } from './photo-cache';
import type { PhotoPicker } from './photo-picker';
import type { Speech } from './speech';
import type { SplashScreen } from './splash-screen';
import type { Toast } from './toast';

/**
 * Everything that the app needs from the device. The entry point builds it, and no other module
 * imports a native library that stands behind it. It can be passed to `createClient` as it is.
 */
export interface Platform extends ClientDependencies {
  appState: AppState;
  backgroundTasks: BackgroundTasks;
  deviceInfo: DeviceInfo;
  display: Display;
  geofencing: Geofencing;
  haptics: Haptics;
  linking: Linking;
  location: Location;
  nfcReader: NfcReader;
  notifications: Notifications;
  photoCache: PhotoCache;
  photoPicker: PhotoPicker;
  speech: Speech;
  splashScreen: SplashScreen;
  toast: Toast;
  views: NativeViews;
}
