import path from 'node:path';
import configPlugins from 'expo/config-plugins';
import { compareSets, createResult, type CheckResult } from './check-result';

const { Manifest } = configPlugins.AndroidConfig;

/** Reads the app's own manifest. Gradle merges the libraries' manifests into it at build time. */
export async function checkAndroidProject(projectDirectory: string): Promise<CheckResult[]> {
  const manifestPath = path.join(projectDirectory, 'android/app/src/main/AndroidManifest.xml');
  const document = await Manifest.readAndroidManifestAsync(manifestPath);
  const application = Manifest.getMainApplicationOrThrow(document);
  const permissionNames = (document.manifest['uses-permission'] ?? [])
    .filter((permission) => permission.$['tools:node'] !== 'remove')
    .map((permission) => permission.$['android:name'].replace('android.permission.', ''));
  const metadataNames = (application['meta-data'] ?? []).map((item) => item.$['android:name']);

  return [
    compareSets('android permissions', permissionNames, [
      'ACCESS_BACKGROUND_LOCATION',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'INTERNET',
      'NFC',
      'SCHEDULE_EXACT_ALARM',
      'USE_EXACT_ALARM',
      'VIBRATE',
      // The camera requires it on Android 9 and earlier.
      'WRITE_EXTERNAL_STORAGE',
    ]),
    createResult(
      'android has a notification icon',
      metadataNames.includes('expo.modules.notifications.default_notification_icon'),
    ),
    createResult(
      'android backups exclude the keys and the encrypted storage',
      application.$['android:dataExtractionRules'] === '@xml/secure_store_data_extraction_rules',
    ),
  ];
}
