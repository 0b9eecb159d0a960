import { getMillisecondsBetween, MINUTE_MS, SECOND_MS } from '@daily-routine/domain/common/dates';
import type { AppStatus } from '../../platform/app-state';
import type { Platform } from '../../platform/platform';

const IDLE_TIMEOUT_MS = 5 * MINUTE_MS;

interface AutoLock {
  /** The platform for parent mode's screens. Its photo picker and permission dialogs do not lock. */
  platform: Platform;
  recordActivity(): void;
  /** Returns the function that stops watching. */
  startWatching(): () => void;
}

/** Calls `onLock` after `IDLE_TIMEOUT_MS` without activity, and when the user leaves the app. */
export function createAutoLock(platform: Platform, onLock: () => void): AutoLock {
  const { appState, clock, location, notifications, photoPicker } = platform;
  let lastActivityAt = clock.getNow();
  let openDialogCount = 0;

  function lockIfIdle(): void {
    // The absolute value keeps a clock that was set back from extending the timeout.
    if (Math.abs(getMillisecondsBetween(lastActivityAt, clock.getNow())) >= IDLE_TIMEOUT_MS) {
      onLock();
    }
  }

  /** On iOS, a sheet that is unmounted under the photo picker stays on screen and blocks every touch. */
  function lockIfIdleWithoutDialog(): void {
    if (openDialogCount === 0) {
      lockIfIdle();
    }
  }

  function handleAppStatus(status: AppStatus): void {
    if (status === 'background' && openDialogCount === 0) {
      onLock();
    } else {
      lockIfIdleWithoutDialog();
    }
  }

  /** Android reports `background` behind a system dialog. Neither system does for an NFC read. */
  async function runSystemDialog<Result>(openDialog: () => Promise<Result>): Promise<Result> {
    openDialogCount += 1;
    try {
      return await openDialog();
    } finally {
      openDialogCount -= 1;
      lockIfIdle();
    }
  }

  return {
    platform: {
      ...platform,
      photoPicker: { pickPhoto: (source) => runSystemDialog(() => photoPicker.pickPhoto(source)) },
      location: {
        ...location,
        requestForegroundPermission: () =>
          runSystemDialog(() => location.requestForegroundPermission()),
        requestBackgroundPermission: () =>
          runSystemDialog(() => location.requestBackgroundPermission()),
      },
      notifications: {
        ...notifications,
        requestPermission: () => runSystemDialog(() => notifications.requestPermission()),
      },
    },
    recordActivity() {
      lockIfIdle();
      lastActivityAt = clock.getNow();
    },
    startWatching() {
      const timer = setInterval(lockIfIdleWithoutDialog, SECOND_MS);
      const unsubscribe = appState.subscribe(handleAppStatus);
      // The user can leave the app while the PIN is still being checked.
      handleAppStatus(appState.getStatus());
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    },
  };
}
