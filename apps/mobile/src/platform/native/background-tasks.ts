import * as BackgroundTask from 'expo-background-task';
import { GeofencingEventType, type LocationRegion } from 'expo-location';
import * as ExpoNotifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import type { BackgroundTasks, WakeReason } from '../background-tasks';
import { createDeferredHandler } from '../deferred-handler';
import type { GeofenceEvent } from '../geofencing';

// The operating system stores these names. Renaming one unregisters it on installed phones.
export const GEOFENCE_TASK_NAME = 'geofence-event';
const PERIODIC_TASK_NAME = 'periodic-sync';
const PUSH_TASK_NAME = 'push-sync';

const PERIODIC_INTERVAL_MINUTES = 15;

interface GeofenceTaskData {
  eventType: GeofencingEventType;
  region: LocationRegion & { identifier: string };
}

const wakeHandler = createDeferredHandler<WakeReason>();
const geofenceHandler = createDeferredHandler<GeofenceEvent>();

// Tasks are defined at module scope because an event for an undefined task unregisters that task.
defineTask(PERIODIC_TASK_NAME, async () => {
  await wakeHandler.handleEvent('periodic');
  return BackgroundTask.BackgroundTaskResult.Success;
});

defineTask(PUSH_TASK_NAME, async () => {
  await wakeHandler.handleEvent('push');
  return ExpoNotifications.BackgroundNotificationTaskResult.NewData;
});

defineTask<GeofenceTaskData>(GEOFENCE_TASK_NAME, async ({ data, error }) => {
  if (error) {
    // Android reports an error when location is switched off. A wake tells the parents of that.
    await wakeHandler.handleEvent('geofence_error');
    return;
  }
  const { identifier, latitude, longitude, radius } = data.region;
  await geofenceHandler.handleEvent({
    type: data.eventType === GeofencingEventType.Enter ? 'enter' : 'exit',
    region: { id: identifier, lat: latitude, lng: longitude, radiusM: radius },
  });
});

export const nativeBackgroundTasks: BackgroundTasks = {
  async register() {
    await Promise.all([
      BackgroundTask.registerTaskAsync(PERIODIC_TASK_NAME, {
        minimumInterval: PERIODIC_INTERVAL_MINUTES,
      }),
      ExpoNotifications.registerTaskAsync(PUSH_TASK_NAME),
    ]);
  },
  setWakeHandler: wakeHandler.setHandler,
  setGeofenceHandler: geofenceHandler.setHandler,
};
