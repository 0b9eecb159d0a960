import { createMemoryStorage } from '@daily-routine/client/storage/memory-storage';
import { createMemoryServer } from '@daily-routine/client/testing/memory-server';
import { createFakeClock } from '@daily-routine/dev/fakes/clock';
import { createFakePlatform } from '@daily-routine/dev/fakes/phone/platform';
import { addMilliseconds, MINUTE_MS } from '@daily-routine/domain/common/dates';
import { START_TIME } from '@daily-routine/domain/testing/household-fixture';
import type { Platform } from '../../platform/platform';
import { createAutoLock } from './auto-lock';

let stopWatching: () => void;

afterEach(() => stopWatching());

/** The system dialogs of the returned platform stay open. */
function startAutoLock() {
  const clock = createFakeClock(START_TIME);
  const transport = createMemoryServer({ clock }).network;
  const platform = createFakePlatform({ clock, transport, systemStorage: createMemoryStorage() });
  const keepDialogOpen = () => new Promise<never>(() => {});
  platform.photoPicker.pickPhoto = keepDialogOpen;
  platform.location.requestForegroundPermission = keepDialogOpen;
  platform.notifications.requestPermission = keepDialogOpen;

  const onLock = jest.fn();
  const autoLock = createAutoLock(platform, onLock);
  stopWatching = autoLock.startWatching();
  return { autoLock, onLock, clock, appState: platform.appState };
}

test.each<[string, (platform: Platform) => unknown]>([
  ['photo picker', (platform) => platform.photoPicker.pickPhoto('library')],
  ['location dialog', (platform) => platform.location.requestForegroundPermission()],
  ['notification dialog', (platform) => platform.notifications.requestPermission()],
])("going to the background behind the app's own %s does not lock", (_name, openDialog) => {
  const { autoLock, onLock, appState } = startAutoLock();

  openDialog(autoLock.platform);
  appState.setStatus('background');

  expect(onLock).not.toHaveBeenCalled();
});

test('going to the background after a dialog has closed locks', async () => {
  const { autoLock, onLock, appState } = startAutoLock();

  await autoLock.platform.location.requestBackgroundPermission();
  appState.setStatus('background');

  expect(onLock).toHaveBeenCalled();
});

test('the idle timeout does not lock under an open photo picker', () => {
  const { autoLock, onLock, clock, appState } = startAutoLock();
  void autoLock.platform.photoPicker.pickPhoto('library');
  appState.setStatus('background');

  clock.setNow(addMilliseconds(START_TIME, 5 * MINUTE_MS));
  appState.setStatus('foreground');

  expect(onLock).not.toHaveBeenCalled();
});

test('a dialog that closes after the idle timeout locks', async () => {
  const { autoLock, onLock, clock } = startAutoLock();
  const dialogResult = autoLock.platform.location.requestBackgroundPermission();

  clock.setNow(addMilliseconds(START_TIME, 5 * MINUTE_MS));
  await dialogResult;

  expect(onLock).toHaveBeenCalled();
});
