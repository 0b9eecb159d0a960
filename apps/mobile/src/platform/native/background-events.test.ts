import { GeofencingEventType, startGeofencingAsync } from 'expo-location';
import { defineTask, isTaskRegisteredAsync, unregisterTaskAsync } from 'expo-task-manager';
import { GEOFENCE_TASK_NAME, nativeBackgroundTasks } from './background-tasks';
import { nativeGeofencing } from './geofencing';

jest.mock('expo-background-task', () => ({ BackgroundTaskResult: { Success: 1 } }));
jest.mock('expo-notifications', () => ({ BackgroundNotificationTaskResult: { NewData: 0 } }));
jest.mock('expo-location', () => ({
  GeofencingEventType: { Enter: 1, Exit: 2 },
  startGeofencingAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({
  defineTask: jest.fn(),
  isTaskRegisteredAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));

const executorsByTaskName = Object.fromEntries(jest.mocked(defineTask).mock.calls);
const region = { id: 'home', lat: 51.5, lng: -0.12, radiusM: 200 };
const nativeRegion = { identifier: 'home', latitude: 51.5, longitude: -0.12, radius: 200 };

beforeEach(() => jest.resetAllMocks());

describe('background tasks', () => {
  test('importing the module defines the tasks under the names that phones have stored', () => {
    expect(Object.keys(executorsByTaskName)).toEqual([
      'periodic-sync',
      'push-sync',
      'geofence-event',
    ]);
  });

  test('an exit that launches the app is delivered once its handler is set', async () => {
    const handleEvent = jest.fn();
    const data = { eventType: GeofencingEventType.Exit, region: nativeRegion };
    const execution = executorsByTaskName[GEOFENCE_TASK_NAME]({ data, error: null });

    nativeBackgroundTasks.setGeofenceHandler(handleEvent);
    await execution;

    expect(handleEvent).toHaveBeenCalledWith({ type: 'exit', region });
  });

  test.each([
    ['periodic', 'periodic-sync', null],
    ['push', 'push-sync', null],
    ['geofence_error', GEOFENCE_TASK_NAME, { message: 'Geofencing not available' }],
  ])('the app wakes with reason %s', async (expectedReason, taskName, error) => {
    const handleWake = jest.fn();
    nativeBackgroundTasks.setWakeHandler(handleWake);

    await executorsByTaskName[taskName]({ data: null, error });

    expect(handleWake).toHaveBeenCalledWith(expectedReason);
  });
});

describe('geofencing', () => {
  test('a region is monitored in both directions', async () => {
    await nativeGeofencing.setRegions([region]);

    expect(startGeofencingAsync).toHaveBeenCalledWith(GEOFENCE_TASK_NAME, [
      { ...nativeRegion, notifyOnEnter: true, notifyOnExit: true },
    ]);
  });

  test('an empty list unregisters the task', async () => {
    jest.mocked(isTaskRegisteredAsync).mockResolvedValue(true);

    await nativeGeofencing.setRegions([]);

    expect(unregisterTaskAsync).toHaveBeenCalledWith(GEOFENCE_TASK_NAME);
  });

  test('a task that was never registered is not unregistered', async () => {
    jest.mocked(isTaskRegisteredAsync).mockResolvedValue(false);

    await nativeGeofencing.setRegions([]);

    expect(unregisterTaskAsync).not.toHaveBeenCalled();
  });
});
