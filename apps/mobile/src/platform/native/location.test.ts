import * as ExpoLocation from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { GEOFENCE_TASK_NAME, nativeBackgroundTasks } from './background-tasks';
import { nativeGeofencing } from './geofencing';
import { nativeLocation } from './location';

jest.mock('expo-location');
jest.mock('expo-task-manager', () => ({
  defineTask: jest.fn(),
  isTaskRegisteredAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));
jest.mock('expo-background-task', () => ({ BackgroundTaskResult: { Success: 1 } }));
jest.mock('expo-notifications', () => ({ BackgroundNotificationTaskResult: { NewData: 0 } }));

const expoLocation = jest.mocked(ExpoLocation);
const tasksDefinedAtImport = new Map(jest.mocked(TaskManager.defineTask).mock.calls);

const fix = {
  coords: { latitude: 51.5, longitude: -0.12, accuracy: 15 },
  timestamp: Date.parse('2027-01-11T15:13:00Z'),
};
const region = { id: 'home', lat: 51.5, lng: -0.12, radiusM: 200 };
const nativeRegion = { identifier: 'home', latitude: 51.5, longitude: -0.12, radius: 200 };

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers();
});

describe('nativeLocation', () => {
  test.each([
    ['switched_off', false, { granted: false, status: 'denied' }, false],
    ['not_asked', true, { granted: false, status: 'undetermined' }, false],
    ['denied', true, { granted: false, status: 'denied' }, false],
    ['approximate', true, { granted: true, ios: { accuracy: 'reduced' } }, true],
    ['approximate', true, { granted: true, android: { accuracy: 'coarse' } }, true],
    ['foreground_only', true, { granted: true }, false],
    ['always', true, { granted: true }, true],
  ])(
    'reports %s for services=%s and foreground=%j',
    async (expected, hasServices, foreground, hasBackground) => {
      expoLocation.hasServicesEnabledAsync.mockResolvedValue(hasServices);
      expoLocation.getForegroundPermissionsAsync.mockResolvedValue(foreground);
      expoLocation.getBackgroundPermissionsAsync.mockResolvedValue({ granted: hasBackground });

      expect(await nativeLocation.getStatus()).toBe(expected);
    },
  );

  test('gives the last known position its own timestamp', async () => {
    expoLocation.getLastKnownPositionAsync.mockResolvedValue(fix);

    expect(await nativeLocation.getLastKnownPosition()).toEqual({
      lat: 51.5,
      lng: -0.12,
      accuracyM: 15,
      recordedAt: '2027-01-11T15:13:00.000Z',
    });
  });

  test('returns null when a fresh fix does not arrive within the timeout', async () => {
    expoLocation.getCurrentPositionAsync.mockReturnValue(new Promise(() => undefined));

    const position = nativeLocation.getCurrentPosition(5000);
    jest.advanceTimersByTime(5000);

    expect(await position).toBeNull();
  });

  test('returns null when a fresh fix is refused', async () => {
    expoLocation.getCurrentPositionAsync.mockRejectedValue(new Error('Not authorized'));

    expect(await nativeLocation.getCurrentPosition(5000)).toBeNull();
  });

  test('falls back to the magnetic heading', () => {
    const listener = jest.fn();
    expoLocation.watchHeadingAsync.mockImplementation(async (callback) =>
      callback({ trueHeading: -1, magHeading: 80 }),
    );

    nativeLocation.watchHeading(listener);

    expect(listener).toHaveBeenCalledWith(80);
  });

  test('removes a watch that was unsubscribed before it started', async () => {
    const remove = jest.fn();
    expoLocation.watchPositionAsync.mockResolvedValue({ remove });

    nativeLocation.watchPosition(jest.fn())();
    await jest.runAllTimersAsync();

    expect(remove).toHaveBeenCalled();
  });
});

describe('nativeGeofencing', () => {
  test('registers both directions of each region', async () => {
    await nativeGeofencing.setRegions([region]);

    expect(expoLocation.startGeofencingAsync).toHaveBeenCalledWith(GEOFENCE_TASK_NAME, [
      { ...nativeRegion, notifyOnEnter: true, notifyOnExit: true },
    ]);
  });

  test('unregisters the task when there are no regions', async () => {
    jest.mocked(TaskManager.isTaskRegisteredAsync).mockResolvedValue(true);

    await nativeGeofencing.setRegions([]);

    expect(TaskManager.unregisterTaskAsync).toHaveBeenCalledWith(GEOFENCE_TASK_NAME);
  });
});

describe('nativeBackgroundTasks', () => {
  test('delivers a geofence event that arrived before its handler was set', async () => {
    const handler = jest.fn();
    const data = { eventType: ExpoLocation.GeofencingEventType.Exit, region: nativeRegion };

    const task = tasksDefinedAtImport.get(GEOFENCE_TASK_NAME)({ data, error: null });
    nativeBackgroundTasks.setGeofenceHandler(handler);
    await task;

    expect(handler).toHaveBeenCalledWith({ type: 'exit', region });
  });

  test.each([
    ['periodic', 'periodic-sync', null],
    ['push', 'push-sync', null],
    ['geofence_error', GEOFENCE_TASK_NAME, { message: 'Geofencing not available.' }],
  ])('wakes the app with reason %s', async (expected, taskName, error) => {
    const handler = jest.fn();
    nativeBackgroundTasks.setWakeHandler(handler);

    await tasksDefinedAtImport.get(taskName)({ data: null, error });

    expect(handler).toHaveBeenCalledWith(expected);
  });
});
