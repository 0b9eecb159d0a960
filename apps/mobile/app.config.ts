import type { ExpoConfig } from 'expo/config';

// Expo evaluates this file without a bundler, so it cannot import the design tokens.
const PRIMARY_COLOR = '#1D6560';
const LIGHT_BACKGROUND_COLOR = '#F8F6F1';
const DARK_BACKGROUND_COLOR = '#141A1E';

const DEVELOPMENT_API_URL = 'http://localhost:3000';
const RELEASE_PROFILES = ['preview', 'production'];

const environment: Record<string, string | undefined> = process.env;
const applicationId = environment.APPLICATION_ID ?? 'org.example.dailyroutine';
const profile = environment.EAS_BUILD_PROFILE ?? 'development';

/** The plugin adds a test runner and permits cleartext traffic, so no other profile may have it. */
const detoxPlugins = profile === 'detox' ? ['@config-plugins/detox'] : [];

function getApiUrl(): string {
  const { protocol, origin } = new URL(environment.API_URL ?? DEVELOPMENT_API_URL);
  if (RELEASE_PROFILES.includes(profile) && protocol !== 'https:') {
    throw new Error(`API_URL must be an https URL for profile=${profile}, received ${origin}`);
  }
  return origin;
}

const config: ExpoConfig = {
  name: 'Daily Routine',
  slug: 'daily-routine',
  scheme: 'dailyroutine',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  primaryColor: PRIMARY_COLOR,
  ios: {
    bundleIdentifier: applicationId,
    supportsTablet: true,
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
  },
  android: {
    package: applicationId,
    googleServicesFile: environment.GOOGLE_SERVICES_JSON,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: PRIMARY_COLOR,
    },
    // Without these, Android delivers reminders up to an hour late. Android 12 reads the second.
    permissions: ['android.permission.USE_EXACT_ALARM', 'android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
    ],
  },
  plugins: [
    ...detoxPlugins,
    '@maplibre/maplibre-react-native',
    '@react-native-community/datetimepicker',
    'expo-background-task',
    'expo-localization',
    'react-native-quick-crypto',
    [
      'expo-image-picker',
      {
        photosPermission:
          'A photo that you choose becomes the picture of a task, reward or contact.',
        cameraPermission: 'A photo that you take becomes the picture of a task, reward or contact.',
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'When you ask for help, the app tells your parents where you are and shows the way home.',
        locationAlwaysAndWhenInUsePermission:
          'The app tells your parents when you arrive at or leave places like home and school, even when it is closed. It does not record where else you go.',
        locationAlwaysPermission: false,
        motionUsagePermission: false,
        // On iOS, `startGeofencingAsync` rejects without the `location` background mode.
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: false,
      },
    ],
    [
      'expo-notifications',
      {
        icon: './assets/notification-icon.png',
        color: PRIMARY_COLOR,
        enableBackgroundRemoteNotifications: true,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 112,
        backgroundColor: LIGHT_BACKGROUND_COLOR,
        dark: { backgroundColor: DARK_BACKGROUND_COLOR },
      },
    ],
    [
      'react-native-nfc-manager',
      // App Store validation rejects the NDEF entitlement, and the app reads only a tag's ID.
      {
        nfcPermission: "The app reads a parent's card to check a finished task.",
        includeNdefEntitlement: false,
      },
    ],
  ],
  extra: { apiUrl: getApiUrl(), eas: { projectId: environment.EAS_PROJECT_ID } },
};

export default config;
