import type {
  BackgroundTasks,
  WakeReason,
} from '@daily-routine/mobile/src/platform/background-tasks';
import { createDeferredHandler } from '@daily-routine/mobile/src/platform/deferred-handler';
import type { GeofenceEvent } from '@daily-routine/mobile/src/platform/geofencing';

/** Each control resolves when the app's handler has finished. */
export interface FakeBackgroundTasks extends BackgroundTasks {
  wakeApp(reason: WakeReason): Promise<void>;
  emitGeofenceEvent(event: GeofenceEvent): Promise<void>;
}

export function createFakeBackgroundTasks(): FakeBackgroundTasks {
  const wakeHandler = createDeferredHandler<WakeReason>();
  const geofenceHandler = createDeferredHandler<GeofenceEvent>();
  return {
    register: () => Promise.resolve(),
    setWakeHandler: wakeHandler.setHandler,
    setGeofenceHandler: geofenceHandler.setHandler,
    wakeApp: wakeHandler.handleEvent,
    emitGeofenceEvent: geofenceHandler.handleEvent,
  };
}
