import * as ExpoLocation from 'expo-location';
import type { Location, LocationStatus, Position } from '../location';
import { runPermissionRequest, subscribeToPermissionChanges } from './permission-changes';

/** Android's "improve accuracy" dialog would interrupt a lost child, and cannot open in a task. */
const fixOptions = { accuracy: ExpoLocation.Accuracy.High, mayShowUserSettingsDialog: false };

const WATCH_DISTANCE_INTERVAL_M = 5;

function convertPosition({ coords, timestamp }: ExpoLocation.LocationObject): Position {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy,
    recordedAt: new Date(timestamp).toISOString(),
  };
}

async function getStatus(): Promise<LocationStatus> {
  // Checked first because iOS reports the permission as denied while location is switched off.
  if (!(await ExpoLocation.hasServicesEnabledAsync())) {
    return 'switched_off';
  }
  const foreground = await ExpoLocation.getForegroundPermissionsAsync();
  if (!foreground.granted) {
    return foreground.status === ExpoLocation.PermissionStatus.UNDETERMINED
      ? 'not_asked'
      : 'denied';
  }
  if (foreground.ios?.accuracy === 'reduced' || foreground.android?.accuracy === 'coarse') {
    return 'approximate';
  }
  const background = await ExpoLocation.getBackgroundPermissionsAsync();
  return background.granted ? 'always' : 'foreground_only';
}

/** `getCurrentPositionAsync` has no timeout of its own, and can wait for ever indoors. */
function getCurrentPosition(timeoutMs: number): Promise<Position | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), timeoutMs);
    ExpoLocation.getCurrentPositionAsync(fixOptions)
      .then((fix) => resolve(convertPosition(fix)))
      .catch(() => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}

/** A watch that fails to start, for lack of permission or of a sensor, reports nothing. */
function createUnsubscribe(pendingWatch: Promise<ExpoLocation.LocationSubscription>): () => void {
  const startedWatch = pendingWatch.catch(() => null);
  return () => void startedWatch.then((subscription) => subscription?.remove());
}

export const nativeLocation: Location = {
  getStatus,
  subscribeToStatus: subscribeToPermissionChanges,
  async requestForegroundPermission() {
    await runPermissionRequest(ExpoLocation.requestForegroundPermissionsAsync);
    return getStatus();
  },
  async requestBackgroundPermission() {
    await runPermissionRequest(ExpoLocation.requestBackgroundPermissionsAsync);
    return getStatus();
  },
  async getLastKnownPosition() {
    const fix = await ExpoLocation.getLastKnownPositionAsync().catch(() => null);
    return fix === null ? null : convertPosition(fix);
  },
  getCurrentPosition,
  watchPosition: (listener) =>
    createUnsubscribe(
      ExpoLocation.watchPositionAsync(
        { ...fixOptions, distanceInterval: WATCH_DISTANCE_INTERVAL_M },
        (fix) => listener(convertPosition(fix)),
      ),
    ),
  watchHeading: (listener) =>
    createUnsubscribe(
      ExpoLocation.watchHeadingAsync(({ trueHeading, magHeading }) =>
        listener(trueHeading >= 0 ? trueHeading : magHeading),
      ),
    ),
};
