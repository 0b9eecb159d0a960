import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import type * as PlistModule from '@expo/plist';
import * as v from 'valibot';
import { compareSets, type CheckResult } from './check-result';

// An ES import would not unwrap the default export of this CommonJS package.
const plist = (createRequire(import.meta.url)('@expo/plist') as typeof PlistModule).default;

const NFC_ENTITLEMENT = 'com.apple.developer.nfc.readersession.formats';

const stringListSchema = v.optional(v.array(v.string()), []);

function readPropertyList(filePath: string): Record<string, unknown> {
  return v.parse(v.record(v.string(), v.unknown()), plist.parse(readFileSync(filePath, 'utf8')));
}

export function checkIosProject(projectDirectory: string): CheckResult[] {
  const targetDirectory = path.join(projectDirectory, 'ios/DailyRoutine');
  const info = readPropertyList(path.join(targetDirectory, 'Info.plist'));
  const entitlements = readPropertyList(path.join(targetDirectory, 'DailyRoutine.entitlements'));
  const usageKeys = Object.keys(info).filter((key) => key.endsWith('UsageDescription'));

  return [
    compareSets('ios permission texts', usageKeys, [
      'NFCReaderUsageDescription',
      'NSCameraUsageDescription',
      // Added by expo-dev-client, which also strips it from release builds.
      'NSLocalNetworkUsageDescription',
      'NSLocationAlwaysAndWhenInUseUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]),
    compareSets('ios background modes', v.parse(stringListSchema, info.UIBackgroundModes), [
      'fetch',
      'location',
      'processing',
      'remote-notification',
    ]),
    compareSets('ios entitlements', Object.keys(entitlements), [
      'aps-environment',
      NFC_ENTITLEMENT,
      'com.apple.developer.usernotifications.time-sensitive',
    ]),
    compareSets('ios NFC formats', v.parse(stringListSchema, entitlements[NFC_ENTITLEMENT]), [
      'TAG',
    ]),
  ];
}
