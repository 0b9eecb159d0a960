import type { KeyValueStorage } from '@daily-routine/client/dependencies';
import {
  adaptToSecureStorage,
  createMemoryStorage,
} from '@daily-routine/client/storage/memory-storage';
import type { Platform } from '@daily-routine/mobile/src/platform/platform';
import { createFakeClock, type FakeClock } from '../clock';
import { createFakeAppState, type FakeAppState } from './app-state';
import { createFakeBackgroundTasks, type FakeBackgroundTasks } from './background-tasks';
import { webCryptography } from './cryptography';
import { createFakeDeviceInfo, type FakeDeviceInfo } from './device-info';
import { createFakeDisplay, type FakeDisplay } from './display';
import {
  createFakeHaptics,
  createFakeSpeech,
  createFakeToast,
  type FakeHaptics,
  type FakeSpeech,
  type FakeToast,
} from './feedback';
import { createFakeGeofencing, type FakeGeofencing } from './geofencing';
import { createFakeLinking, type FakeLinking } from './linking';
import { createFakeLocation, type FakeLocation } from './location';
import {
  createFakeNetwork,
  unreachableTransport,
  type FakeNetwork,
  type Transport,
} from './network';
import { createFakeNfcReader, type FakeNfcReader } from './nfc-reader';
import { createFakeNotifications, type FakeNotifications } from './notifications';
import { createFakePhotoCache, createFakePhotoPicker, type FakePhotoPicker } from './photos';
import { createFakeSplashScreen, type FakeSplashScreen } from './splash-screen';
import { fakeViews } from './views';

/** Each fake has a zustand `store`, through which its state can be read, observed and set. */
export interface FakePlatform extends Platform {
  appState: FakeAppState;
  backgroundTasks: FakeBackgroundTasks;
  clock: FakeClock;
  deviceInfo: FakeDeviceInfo;
  display: FakeDisplay;
  geofencing: FakeGeofencing;
  haptics: FakeHaptics;
  linking: FakeLinking;
  location: FakeLocation;
  network: FakeNetwork;
  nfcReader: FakeNfcReader;
  notifications: FakeNotifications;
  photoPicker: FakePhotoPicker;
  speech: FakeSpeech;
  splashScreen: FakeSplashScreen;
  toast: FakeToast;
}

type ReplaceableKey =
  'apiUrl' | 'cryptography' | 'deviceName' | 'secureStorage' | 'storage' | 'views';

export interface FakePlatformOverrides extends Partial<Pick<Platform, ReplaceableKey>> {
  clock?: FakeClock;
  /** By default the server is unreachable. */
  transport?: Transport;
  /** Holds the operating system's state: permissions, notifications, geofences and position. */
  systemStorage?: KeyValueStorage;
}

/**
 * Creates a phone that is online, in the foreground, with every permission granted. To simulate a
 * restart, call it again with the same `storage`, `secureStorage` and `systemStorage`.
 */
export function createFakePlatform({
  clock = createFakeClock('2027-01-11T07:00:00.000Z'),
  transport = unreachableTransport,
  systemStorage = createMemoryStorage(),
  ...replacements
}: FakePlatformOverrides = {}): FakePlatform {
  const backgroundTasks = createFakeBackgroundTasks();
  const location = createFakeLocation(clock, systemStorage);
  const network = createFakeNetwork(transport, systemStorage);

  return {
    clientKind: 'phone',
    apiUrl: 'https://api.example.test',
    deviceName: 'Test phone',
    clock,
    storage: createMemoryStorage(),
    secureStorage: adaptToSecureStorage(createMemoryStorage()),
    cryptography: webCryptography,
    network,
    appState: createFakeAppState(),
    backgroundTasks,
    deviceInfo: createFakeDeviceInfo(systemStorage),
    display: createFakeDisplay(),
    geofencing: createFakeGeofencing(location, backgroundTasks, systemStorage),
    haptics: createFakeHaptics(),
    linking: createFakeLinking(),
    location,
    nfcReader: createFakeNfcReader(clock, systemStorage),
    notifications: createFakeNotifications({ clock, network, backgroundTasks, systemStorage }),
    photoCache: createFakePhotoCache(systemStorage),
    photoPicker: createFakePhotoPicker(),
    speech: createFakeSpeech(),
    splashScreen: createFakeSplashScreen(),
    toast: createFakeToast(),
    views: fakeViews,
    ...replacements,
  };
}
